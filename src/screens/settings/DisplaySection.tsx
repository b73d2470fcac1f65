import { AppText } from '../../components/ui/AppText';
import { FlexColumn } from '../../components/ui/Flex';
import { SectionBlock } from '../../components/ui/SectionBlock';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SurfaceCard } from '../../components/ui/SurfaceCard';
import { useAppState } from '../../state/AppStateContext';
import { ignoreError } from '../../state/createTaskQueue';
import { useDevicePreferences } from '../../state/preferences/useDevicePreferences';
import { updateSettings } from '../../state/settings/updateSettings';
import { useSettings } from '../../state/settings/useSettings';

const THEME_OPTIONS = [
  { value: 'system', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const UNIT_OPTIONS = [
  { value: 'celsius', label: 'Celsius' },
  { value: 'fahrenheit', label: 'Fahrenheit' },
] as const;

/** The tab bar's banner reports a failed write. */
export function DisplaySection() {
  const appState = useAppState();
  const { themeMode } = useDevicePreferences();
  const localeUnit = appState.services.system.getLocaleSettings().temperatureUnit;
  const temperatureUnit = useSettings().temperatureUnit ?? localeUnit;
  return (
    <SectionBlock title="Display">
      <SurfaceCard>
        <FlexColumn gap="small">
          <AppText variant="bodyStrong">Theme</AppText>
          <SegmentedControl
            accessibilityLabel="Theme"
            options={THEME_OPTIONS}
            value={themeMode}
            onChange={(mode) =>
              void appState.preferences.updatePreferences({ themeMode: mode }).catch(ignoreError)
            }
          />
        </FlexColumn>
        <FlexColumn gap="small">
          <AppText variant="bodyStrong">Units</AppText>
          <SegmentedControl
            accessibilityLabel="Units"
            options={UNIT_OPTIONS}
            value={temperatureUnit}
            onChange={(unit) =>
              void updateSettings(appState, { temperatureUnit: unit }).catch(ignoreError)
            }
          />
        </FlexColumn>
      </SurfaceCard>
    </SectionBlock>
  );
}
