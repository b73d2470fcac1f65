import { screen } from '@testing-library/react-native';

import { buildDailySessions } from '../../test/helpers/historySteps';
import { renderApp } from '../../test/helpers/renderApp';

const TAB_ROUTES = ['/', '/plan', '/tracker', '/passport', '/settings'];

test('no tab mounts more components with 2,000 sessions than with 200', async () => {
  const app = await renderApp({ entitlement: 'active', history: {} });

  async function countComponentsByTab(sessionCount: number) {
    const { records, sync } = app.getAppState();
    await records.saveRecords({ sessionLog: buildDailySessions(sessionCount) });
    await sync.syncRecords();
    const counts: number[] = [];
    for (const route of TAB_ROUTES) {
      await app.restartApp(route);
      counts.push(screen.UNSAFE_root.findAll(() => true).length);
    }
    return counts;
  }

  const smallHistoryCounts = await countComponentsByTab(200);
  const largeHistoryCounts = await countComponentsByTab(2000);
  expect(largeHistoryCounts).toEqual(smallHistoryCounts);
});
