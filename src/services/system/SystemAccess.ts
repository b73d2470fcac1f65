export interface LocaleSettings {
  languageTag: string;
  uses24HourClock: boolean;
  temperatureUnit: 'celsius' | 'fahrenheit';
}

export interface SystemAccess {
  getLocaleSettings: () => LocaleSettings;
  openAppSettings: () => Promise<void>;
  setKeepAwake: (isEnabled: boolean) => Promise<void>;
  /** Opens the share sheet for a JSON file. */
  shareJsonFile: (fileName: string, content: string) => Promise<void>;
}
