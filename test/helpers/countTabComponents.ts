import { screen } from '@testing-library/react-native';

import { buildDailySessions } from './historySteps';
import { renderApp, type RenderedApp } from './renderApp';

const TAB_ROUTES = ['/', '/plan', '/tracker', '/passport', '/settings'];

async function countComponentsByRoute(app: RenderedApp, sessionCount: number) {
  const { records, sync } = app.getAppState();
  await records.saveRecords({ sessionLog: buildDailySessions(sessionCount) });
  await sync.syncRecords();
  const counts: Record<string, number> = {};
  for (const route of TAB_ROUTES) {
    await app.restartApp(route);
    counts[route] = screen.UNSAFE_root.findAll(() => true).length;
  }
  return counts;
}

/** The components that the app mounts when it opens each tab, with 200 and with 2,000 sessions. */
export async function countTabComponents() {
  const app = await renderApp({ entitlement: 'active', history: {} });
  return {
    smallHistoryCounts: await countComponentsByRoute(app, 200),
    largeHistoryCounts: await countComponentsByRoute(app, 2000),
  };
}
