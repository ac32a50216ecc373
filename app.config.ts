import type { ConfigContext } from 'expo/config';

function parseApiUrl(value: string): string {
  if (!URL.canParse(value) || new URL(value).protocol !== 'https:') {
    throw new Error(`API_URL must be an https address, but is "${value}"`);
  }
  return new URL(value).origin;
}

/** Adds the server address to app.json. The console uses its own origin and needs none. */
export default function buildAppConfig({ config }: ConfigContext): ConfigContext['config'] {
  const { API_URL } = process.env;
  return API_URL ? { ...config, extra: { apiUrl: parseApiUrl(API_URL) } } : config;
}
