import { accountSettingsSchema, SETTINGS_ID, type AccountSettings } from '../../schemas/settings';
import type { RecordStore } from '../records/createRecordStore';

const INITIAL_SETTINGS = accountSettingsSchema.parse({ id: SETTINGS_ID });

export function getSettings(records: RecordStore): AccountSettings {
  return records.getRecords('settings').find(({ id }) => id === SETTINGS_ID) ?? INITIAL_SETTINGS;
}
