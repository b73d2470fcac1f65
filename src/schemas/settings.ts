import { z } from 'zod';

import { citySchema, idSchema, instantSchema } from './common';

/** The id of an account's only settings record. */
export const SETTINGS_ID = 'settings';

/** Settings that follow the account to every phone. Only the ones that the user set are stored. */
export const accountSettingsSchema = z.object({
  id: idSchema,
  manualLocation: citySchema.nullable().default(null),
  voiceOn: z.boolean().default(true),
  notifyMorning: z.boolean().default(true),
  notifySession: z.boolean().default(true),
  /** Null follows the phone's locale. */
  temperatureUnit: z.enum(['celsius', 'fahrenheit']).nullable().default(null),
  /** When the user confirmed being 18 or older and saw the risk notice. */
  adultConfirmedAt: instantSchema.nullable().default(null),
});

/** Preferences of one phone, whoever is signed in. */
export const devicePreferencesSchema = z.object({
  hasCompletedOnboarding: z.boolean().default(false),
  themeMode: z.enum(['system', 'light', 'dark']).default('system'),
});

export type AccountSettings = z.infer<typeof accountSettingsSchema>;
export type DevicePreferences = z.infer<typeof devicePreferencesSchema>;
