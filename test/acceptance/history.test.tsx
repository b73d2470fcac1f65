import { screen } from '@testing-library/react-native';

import { pressButton } from '../helpers/accessActions';
import {
  buildDailySessions,
  CHECK_IN_PHOTO_ID,
  listStoredPhotoIds,
  PLAN_HISTORY_OPTIONS,
} from '../helpers/historySteps';
import { renderApp } from '../helpers/renderApp';

test('check 10: completed sessions on 7 consecutive days unlock 7-Day Streak with a date', async () => {
  await renderApp({
    route: '/passport',
    entitlement: 'active',
    records: { sessionLog: buildDailySessions(7, '2027-06-14') },
  });

  expect(
    await screen.findByRole('button', { name: '7-Day Streak, unlocked 14 Jun 2027' }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Current streak: 7 days')).toBeOnTheScreen();
});

test('check 12: deleting a check-in removes its photo from storage and updates the Tracker', async () => {
  const app = await renderApp({ ...PLAN_HISTORY_OPTIONS, route: '/tracker' });
  await pressButton(/^Monday 14 June.*check-in$/);
  expect(listStoredPhotoIds(app)).toContain(CHECK_IN_PHOTO_ID);

  await pressButton('Delete check-in of 14 Jun');
  await pressButton('Delete check-in');
  await screen.findByText('Check-in deleted');

  expect(listStoredPhotoIds(app)).not.toContain(CHECK_IN_PHOTO_ID);
  expect(screen.queryByLabelText(/^Check-in photo/)).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Monday 14 June, \d+ minutes$/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Check-ins: 0')).toBeOnTheScreen();
});
