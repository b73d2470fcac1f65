import { act, renderHook } from '@testing-library/react-native';

import { createFakeServices } from '../../test/helpers/createFakeServices';
import { MINUTE_MS, SECOND_MS } from '../engine/time';
import { AppStateContext } from './AppStateContext';
import { createAppState } from './createAppState';
import { useCurrentTime } from './useCurrentTime';

/** Renders the hook with an interval of a minute, 20 seconds into a minute. */
async function renderCurrentTime() {
  const services = createFakeServices({ now: 20 * SECOND_MS });
  const appState = await createAppState(services);
  const { result } = renderHook(() => useCurrentTime(MINUTE_MS), {
    wrapper: ({ children }) => <AppStateContext value={appState}>{children}</AppStateContext>,
  });
  return { ...services, result };
}

test('the time updates on the boundary of the interval', async () => {
  const { clock, result } = await renderCurrentTime();

  await act(() => clock.advanceTime(39 * SECOND_MS));
  expect(result.current).toBe(20 * SECOND_MS);
  await act(() => clock.advanceTime(2 * SECOND_MS));
  expect(result.current).toBe(MINUTE_MS);
});

test('the time updates on return to the foreground', async () => {
  const { clock, appLifecycle, result } = await renderCurrentTime();
  appLifecycle.setForeground(false);
  await clock.advanceTime(10 * SECOND_MS);

  act(() => appLifecycle.setForeground(true));

  expect(result.current).toBe(30 * SECOND_MS);
});
