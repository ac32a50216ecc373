import type { ConfigContext } from 'expo/config';

function parseAddress(name: string, value: string | undefined): URL | undefined {
  if (!value) {
    return undefined;
  }
  if (!URL.canParse(value) || new URL(value).protocol !== 'https:') {
    throw new Error(`${name} must be an https address, but is "${value}"`);
  }
  return new URL(value);
}

/** 2.1.3 becomes 2001003, so that each version's number is above the last, as the stores require. */
function computeBuildNumber(version: string): number {
  return version.split('.').reduce((total, part) => total * 1000 + Number(part), 0);
}

/** Adds the operator's addresses and the build numbers to app.json. */
export default function buildAppConfig({ config }: ConfigContext): ConfigContext['config'] {
  const buildNumber = computeBuildNumber(config.version ?? '');
  return {
    ...config,
    ios: { ...config.ios, buildNumber: String(buildNumber) },
    android: { ...config.android, versionCode: buildNumber },
    // Expo loads `.env` before it evaluates this file, in native builds too.
    extra: {
      apiUrl: parseAddress('API_URL', process.env.API_URL)?.origin,
      privacyPolicyUrl: parseAddress('PRIVACY_POLICY_URL', process.env.PRIVACY_POLICY_URL)?.href,
    },
  };
}
