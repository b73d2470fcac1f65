import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import type { DevEnvironment } from '../createDevEnvironment';
import type { DevSettings } from '../devSettings';
import { FAKE_BILLING_STATES } from '../fakes/fakeBilling';
import { PHOTO_FIXTURES } from '../launchOptions';
import { LOCATION_PRESETS, type LocationPreset } from '../locationPresets';
import { FULL_HISTORY } from '../sampleHistory';
import type { PanelAction } from './PanelSection';

const LARGE_SESSION_COUNT = 2000;

/** "failingPurchase" and "no-face" become "failing purchase" and "no face". */
const toLabel = (name: string) => name.replace(/-|(?=[A-Z])/g, ' ').toLowerCase();

/** The panel's buttons, by section title. */
export function getPanelActions(
  { controls, billing, services }: DevEnvironment,
  { location, photo, isOffline, isLocked }: DevSettings,
): Record<string, PanelAction[]> {
  const isPhone = Platform.OS !== 'web';
  const createLocationAction = (label: string, position: DevSettings['location']) => ({
    label,
    isSelected: location === position,
    run: () => controls.setLocation(position),
  });
  const createPhotoAction = (label: string, source: DevSettings['photo']) => ({
    label,
    isSelected: photo === source,
    run: () => controls.setPhoto(source),
  });
  const loadHistory = (sessionCount?: number) =>
    controls.restartApp({
      entitlement: 'active',
      history: {
        ...FULL_HISTORY,
        ...(sessionCount && { sessionCount }),
        idPrefix: services.createId(),
      },
    });

  async function pickPhoto() {
    const [file] = (await getDocumentAsync({ type: 'image/*', base64: true })).assets ?? [];
    if (file) await controls.setPhoto({ uri: file.base64 ?? file.uri });
  }

  return {
    Account: [
      { label: 'Test sign-in', run: () => controls.restartApp({ entitlement: 'active' }) },
      { label: 'Sample history', run: () => loadHistory() },
      { label: '2,000 sessions', run: () => loadHistory(LARGE_SESSION_COUNT) },
    ],
    Billing: FAKE_BILLING_STATES.map((state) => ({
      label: toLabel(state),
      isSelected: billing.getState() === state,
      run: () => controls.setBillingState(state),
    })),
    Phone: [
      { label: 'Offline', isSelected: isOffline, run: () => controls.setOffline(!isOffline) },
      {
        label: 'Locked',
        isSelected: isLocked,
        run: isLocked ? controls.unlockPhone : controls.lockPhone,
      },
      { label: 'Restart app', run: () => controls.restartApp() },
      { label: 'Erase app data', run: controls.eraseAppData },
    ],
    Location: [
      createLocationAction(isPhone ? 'This phone' : 'Default', null),
      ...Object.entries(LOCATION_PRESETS).map(([preset, { label }]) =>
        createLocationAction(label, preset as LocationPreset),
      ),
      createLocationAction('Denied', 'denied'),
    ],
    Forecast: [
      { label: 'Load synthetic run', run: () => controls.setForecastRun(true) },
      { label: 'Remove run', run: () => controls.setForecastRun(false) },
    ],
    Camera: [
      ...(isPhone ? [createPhotoAction('This phone', null)] : []),
      ...PHOTO_FIXTURES.map((fixture) => createPhotoAction(toLabel(fixture), fixture)),
      { label: 'Pick a file…', isSelected: photo instanceof Object, run: pickPhoto },
    ],
  };
}
