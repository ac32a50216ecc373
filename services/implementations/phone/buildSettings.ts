import Constants from 'expo-constants';
import { z } from 'zod';

const buildSettingsSchema = z.object({
  appVersion: z.string(),
  apiUrl: z.string(),
  privacyPolicyUrl: z.string().optional(),
});
export type BuildSettings = z.infer<typeof buildSettingsSchema>;

/** What app.config.ts held when the app was built. */
export function getBuildSettings(): BuildSettings {
  const { version, extra } = Constants.expoConfig ?? {};
  return buildSettingsSchema.parse({ ...extra, appVersion: version });
}
