import { requireOptionalNativeModule } from 'expo';

interface ExactAlarmsModule {
  canScheduleExactAlarms: () => Promise<boolean>;
  openExactAlarmSettings: () => Promise<void>;
}

const androidModule = requireOptionalNativeModule<ExactAlarmsModule>('ExactAlarms');

/** False when Android would deliver scheduled notifications late. Always true on iOS. */
export async function canScheduleExactAlarms(): Promise<boolean> {
  return androidModule === null || androidModule.canScheduleExactAlarms();
}

/** Opens Android's "Alarms & reminders" setting for this app. Does nothing on iOS. */
export async function openExactAlarmSettings(): Promise<void> {
  await androidModule?.openExactAlarmSettings();
}
