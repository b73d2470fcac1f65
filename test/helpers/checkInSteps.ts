import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { RenderAppOptions } from './renderApp';

/** 07:45 on day 2 of a five-day plan in Cancún for type III, with day 1 done. */
export const SECOND_PLAN_DAY: RenderAppOptions = {
  location: 'cancun',
  now: '2027-01-19T12:45:00Z',
  entitlement: 'active',
  history: { plans: [{ days: 5, elapsedDays: 1 }] },
};

export async function submitCheckInPhoto(sorenessAnswer = /^No\./) {
  fireEvent.press(await screen.findByRole('radio', { name: sorenessAnswer }));
  fireEvent.press(
    await screen.findByRole('button', { name: 'Take today’s photo', disabled: false }),
  );
  const shutter = await screen.findByRole('button', { name: 'Take photo' });
  await waitFor(() => expect(shutter).toBeEnabled());
  fireEvent.press(shutter);
}
