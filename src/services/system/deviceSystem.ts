import { File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { shareAsync } from 'expo-sharing';

import { SHARE_DIRECTORY_NAME } from '../temporaryFiles';
import type { SystemAccess } from './SystemAccess';

const KEEP_AWAKE_TAG = 'session';

export const deviceSystem: SystemAccess = {
  getLocaleSettings() {
    const [locale] = getLocales();
    const [calendar] = getCalendars();
    return {
      languageTag: locale.languageTag,
      uses24HourClock: calendar.uses24hourClock ?? true,
      temperatureUnit: locale.temperatureUnit ?? 'celsius',
    };
  },
  openAppSettings: openSettings,
  setKeepAwake: (isEnabled) =>
    isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
  async shareJsonFile(fileName, content) {
    const file = new File(Paths.cache, SHARE_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
