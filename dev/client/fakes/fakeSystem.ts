import type { LocaleSettings, SystemAccess } from '../../../src/services/system/SystemAccess';

export interface FakeSystem extends SystemAccess {
  localeSettings: LocaleSettings;
  isKeepAwakeEnabled: boolean;
  appSettingsOpenCount: number;
  sharedFiles: { fileName: string; content: string }[];
}

export function createFakeSystem(localeSettings?: Partial<LocaleSettings>): FakeSystem {
  const system: FakeSystem = {
    localeSettings: {
      languageTag: 'en-GB',
      uses24HourClock: true,
      temperatureUnit: 'celsius',
      ...localeSettings,
    },
    isKeepAwakeEnabled: false,
    appSettingsOpenCount: 0,
    sharedFiles: [],
    getLocaleSettings: () => system.localeSettings,
    openAppSettings: async () => void system.appSettingsOpenCount++,
    setKeepAwake: async (isEnabled) => void (system.isKeepAwakeEnabled = isEnabled),
    shareJsonFile: async (fileName, content) => void system.sharedFiles.push({ fileName, content }),
  };
  return system;
}
