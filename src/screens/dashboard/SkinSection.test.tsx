import { screen } from '@testing-library/react-native';

import { buildExposureLog, buildRednessReport } from '../../../test/helpers/buildHistoryRecords';
import { renderApp, type RenderAppOptions } from '../../../test/helpers/renderApp';
import { renderRunningSession } from '../../../test/helpers/sessionSteps';

/** Type III in London, where it is 13:00. */
const OPTIONS: RenderAppOptions = { now: '2027-06-15T12:00:00Z', entitlement: 'none', history: {} };

test('has a time to burn before sunrise', async () => {
  await renderApp({ ...OPTIONS, now: '2027-06-15T03:00:00Z' });
  expect(await screen.findByLabelText(/^Time to burn: \d/)).toBeOnTheScreen();
});

test('has no time to burn after sunset', async () => {
  await renderApp({ ...OPTIONS, now: '2027-06-15T21:30:00Z' });
  expect(await screen.findByLabelText('Time to burn: Not today')).toBeOnTheScreen();
});

test('warns beside the verdict once the daily limit is reached', async () => {
  await renderApp({ ...OPTIONS, records: { exposureLog: [buildExposureLog('2027-06-15', 240)] } });
  expect(await screen.findByText('You’ve had today’s sun')).toBeOnTheScreen();
});

test.each([
  ['the daily limit', { exposureLog: [buildExposureLog('2027-06-15', 240)] }],
  ['a burn', { skinReport: [buildRednessReport('2027-06-15', 2, '11:00')] }],
])('the verdict does not lead with yes after %s', async (_cause, records) => {
  await renderApp({ ...OPTIONS, records });

  expect(await screen.findByText('Not for you')).toBeOnTheScreen();
  expect(screen.getByText('By the UV alone: Yes, with sunscreen.')).toBeOnTheScreen();
});

test('says that the dose excludes a running session', async () => {
  const app = await renderRunningSession();

  await app.openRoute('/');

  expect(await screen.findByText('Today’s dose, before this session')).toBeOnTheScreen();
});

test('says that earlier sun shortens the time to burn', async () => {
  await renderApp({ ...OPTIONS, records: { exposureLog: [buildExposureLog('2027-06-15', 90)] } });
  expect(await screen.findByText(/so you can burn sooner\.$/)).toBeOnTheScreen();
});

test('warns of a burn that is dated tomorrow at a plan’s destination', async () => {
  const report = { ...buildRednessReport('2027-06-15', 2, '11:00'), date: '2027-06-16' };
  await renderApp({ ...OPTIONS, records: { skinReport: [report] } });
  expect(await screen.findByText('Your skin needs rest')).toBeOnTheScreen();
});
