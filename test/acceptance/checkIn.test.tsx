import { screen } from '@testing-library/react-native';

import { getActivePlan } from '../../src/state/plan/getActivePlan';
import { SECOND_PLAN_DAY, submitCheckInPhoto } from '../helpers/checkInSteps';
import { renderApp } from '../helpers/renderApp';

test('check 7: a check-in with redness 2 makes the next day rest and reduces later days to 80%', async () => {
  const app = await renderApp({ ...SECOND_PLAN_DAY, route: '/check-in', photo: 'portrait-burned' });

  await submitCheckInPhoto();

  expect(await screen.findByLabelText(/^Redness: [23] of 3/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Tomorrow: was 18\s\+\s18\smin, now Rest\./)).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/was 20\s\+\s20\smin, now 16\s\+\s16\smin\./)).toHaveLength(2);
  const { planDays } = getActivePlan(app.getAppState().records, app.services.clock.getTime())!;
  expect(planDays.map(({ status }) => status)).toEqual([
    'done',
    'rest',
    'rest',
    'pending',
    'pending',
  ]);
  expect(planDays.slice(3).map(({ exposurePercent }) => exposurePercent)).toEqual([80, 80]);
});
