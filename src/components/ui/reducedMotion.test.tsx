import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { openSkinCamera, pressButton } from '../../../test/helpers/accessActions';
import { renderApp } from '../../../test/helpers/renderApp';

// Reanimated reads the system setting once, when it loads.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

describe.each([
  { isReduced: false, haptics: ['press'], sheetAnimation: 'fade', sweepCount: 1 },
  { isReduced: true, haptics: [], sheetAnimation: 'none', sweepCount: 0 },
])('with reduced motion $isReduced', ({ isReduced, haptics, sheetAnimation, sweepCount }) => {
  beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(isReduced));

  test(`a press plays ${haptics.length} haptics`, async () => {
    const app = await renderApp({ route: '/passport' });

    await pressButton(/^First Plan/);

    expect(app.services.cuePlayer.haptics).toEqual(haptics);
  });

  test(`a sheet opens with the animation "${sheetAnimation}"`, async () => {
    await renderApp({ route: '/passport' });

    await pressButton(/^First Plan/);
    await screen.findByRole('button', { name: 'Done' });

    expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe(sheetAnimation);
  });

  test(`a photo under analysis has ${sweepCount} moving bands`, async () => {
    await renderApp({
      route: '/skin-analysis',
      entitlement: 'active',
      apiFaults: { '/skin/analyze': 'noResponse' },
    });
    await openSkinCamera();

    await pressButton('Take photo');
    await screen.findByLabelText('Analysing your photo');

    expect(screen.queryAllByTestId('sweep-band')).toHaveLength(sweepCount);
  });
});
