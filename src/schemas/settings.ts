import { z } from 'zod';

import { citySchema, idSchema, instantSchema } from './common';

/** Settings that follow the account to every phone. */
export const accountSettingsSchema = z.object({
  id: idSchema,
  manualLocation: citySchema.nullable(),
  voiceOn: z.boolean(),
  notifyMorning: z.boolean(),
  notifySession: z.boolean(),
  /** Null follows the phone's locale. */
  temperatureUnit: z.enum(['celsius', 'fahrenheit']).nullable(),
  /** When the user confirmed being 18 or older and saw the risk notice. */
  adultConfirmedAt: instantSchema.nullable(),
});

/** Preferences of one phone, whoever is signed in. */
export const devicePreferencesSchema = z.object({
  hasCompletedOnboarding: z.boolean(),
  themeMode: z.enum(['system', 'light', 'dark']),
});

export type AccountSettings = z.infer<typeof accountSettingsSchema>;
export type DevicePreferences = z.infer<typeof devicePreferencesSchema>;
