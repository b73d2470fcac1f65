import { SETTINGS_ID, type AccountSettings } from '../../schemas/settings';
import type { AppState } from '../createAppState';

export function updateSettings(
  { records }: AppState,
  patch: Partial<Omit<AccountSettings, 'id'>>,
): Promise<void> {
  return records.updateRecord('settings', SETTINGS_ID, patch);
}
