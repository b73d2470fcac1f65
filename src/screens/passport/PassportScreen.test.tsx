import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/helpers/accessActions';
import { buildSessionLog } from '../../../test/helpers/buildHistoryRecords';
import {
  buildDailySessions,
  signInDirectly,
  switchToNewPhone,
} from '../../../test/helpers/historySteps';
import { renderApp } from '../../../test/helpers/renderApp';

function renderSixDayStreak() {
  const sessionLog = [
    buildSessionLog('2027-06-01', { spfApplied: false }),
    ...buildDailySessions(6),
  ];
  return renderApp({ route: '/passport', entitlement: 'expired', records: { sessionLog } });
}

test('shows a visitor all 12 badges locked', async () => {
  await renderApp({ route: '/passport' });
  expect(await screen.findAllByRole('button', { name: /, locked, / })).toHaveLength(12);
});

test('shows the totals and the closest badge without a subscription', async () => {
  await renderSixDayStreak();

  expect(await screen.findByLabelText('Best streak: 6 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total minutes: 140')).toBeOnTheScreen();
  expect(screen.getByLabelText('SPF use: 86%')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Closest to unlock: 7-Day Streak, 6 of 7 days' }),
  ).toBeOnTheScreen();
});

test('shows a failed first sync instead of a fresh passport', async () => {
  const app = await renderSixDayStreak();
  await switchToNewPhone(app, '/passport');
  app.setApiFault('/sync', 'networkError');
  await signInDirectly(app);
  expect(await screen.findByText('Your history hasn’t loaded yet')).toBeOnTheScreen();
  expect(screen.queryByText('A fresh passport')).toBeNull();
});

test('a locked badge opens a sheet that says what it is for', async () => {
  await renderSixDayStreak();
  await pressButton('SPF Hero, locked, 6 of 10 sessions');
  expect(await screen.findByText('For wearing sunscreen in ten sessions.')).toBeOnTheScreen();
});

test('a badge keeps its date after its sessions are deleted', async () => {
  const app = await renderSixDayStreak();
  const { records } = app.getAppState();

  await records.deleteRecords({ sessionLog: records.getRecords('sessionLog').map(({ id }) => id) });
  await app.restartApp('/passport');

  expect(
    await screen.findByRole('button', { name: 'First Session, unlocked 1 Jun 2027' }),
  ).toBeOnTheScreen();
});
