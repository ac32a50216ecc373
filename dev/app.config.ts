import type { ExpoConfig } from 'expo/config';

import rootConfig from '../app.json' with { type: 'json' };

export default {
  ...rootConfig.expo,
  plugins: [['expo-router', { sitemap: false }]],
  experiments: {},
} as ExpoConfig;
