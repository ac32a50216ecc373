import { z } from 'zod';

import { MAP_APPS } from '@/services/phone/externalApps';

export const REMINDER_LEAD_MINUTES = [15, 30, 60] as const;

export const settingsSchema = z.object({
  reminderLeadMinutes: z.literal(REMINDER_LEAD_MINUTES).default(30),
  remindersEnabled: z.boolean().default(true),
  alertsEnabled: z.boolean().default(true),
  preferredMapApp: z.enum(MAP_APPS).nullable().default(null),
});
export type Settings = z.infer<typeof settingsSchema>;
