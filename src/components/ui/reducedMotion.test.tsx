import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';

import { openSkinCamera, pressButton } from '../../../test/helpers/accessActions';
import { renderApp } from '../../../test/helpers/renderApp';

describe.each([
  { isReduced: false, haptics: ['press'], sheetAnimation: 'fade', sweepCount: 1 },
  { isReduced: true, haptics: [], sheetAnimation: 'none', sweepCount: 0 },
])('with reduced motion $isReduced', ({ isReduced, haptics, sheetAnimation, sweepCount }) => {
  beforeEach(() => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isReduced);
  });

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

test('reduced motion applies when it is switched on after the launch', async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(false);
  const app = await renderApp({ route: '/passport' });
  const [, listener] = jest
    .mocked(AccessibilityInfo.addEventListener)
    .mock.calls.findLast(([eventName]) => eventName === 'reduceMotionChanged');

  listener(true);
  await app.waitForIdle();
  await pressButton(/^First Plan/);

  expect(app.services.cuePlayer.haptics).toEqual([]);
});
