import type { ConfigContext } from 'expo/config';

function parseApiUrl(value: string): string {
  if (!URL.canParse(value) || new URL(value).protocol !== 'https:') {
    throw new Error(`API_URL must be an https address, but is "${value}"`);
  }
  return new URL(value).origin;
}

/** Adds the server address to app.json. The console uses its own origin and needs none. */
export default function buildAppConfig({ config }: ConfigContext): ConfigContext['config'] {
  const apiUrl = process.env.API_URL;
  return apiUrl ? { ...config, extra: { apiUrl: parseApiUrl(apiUrl) } } : config;
}
