import type { ExpoConfig } from 'expo/config';

import rootConfig from '../app.json' with { type: 'json' };

const { name, slug, version, scheme, icon, web } = rootConfig.expo;

// This project runs in a browser or in Expo Go, so the root's native build settings do not apply.
export default {
  name,
  slug,
  version,
  scheme,
  icon: `../${icon}`,
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: `../${web.favicon}` },
  plugins: [['expo-router', { sitemap: false }]],
  extra: { apiUrl: process.env.API_URL, privacyPolicyUrl: process.env.PRIVACY_POLICY_URL },
} satisfies ExpoConfig;
