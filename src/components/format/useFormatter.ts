import { useServices } from '../../state/AppStateContext';
import { useSettings } from '../../state/settings/useSettings';
import { createFormatter, type Formatter } from './createFormatter';

export function useFormatter(): Formatter {
  const localeSettings = useServices().system.getLocaleSettings();
  const temperatureUnit = useSettings().temperatureUnit ?? localeSettings.temperatureUnit;
  return createFormatter({ uses24HourClock: localeSettings.uses24HourClock, temperatureUnit });
}
