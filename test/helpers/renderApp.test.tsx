import { screen } from '@testing-library/react-native';

import { FULL_HISTORY } from '../../dev/client/sampleHistory';
import { HOUR_MS } from '../../src/engine/time';
import { renderApp } from './renderApp';

describe('renderApp', () => {
  it('shows the forecast that the real API returns for the location', async () => {
    const app = await renderApp({ location: 'sydney' });

    expect(await screen.findByText(/Sydney/)).toBeOnTheScreen();
    expect(app.requests).toContainEqual(
      expect.objectContaining({ path: '/forecast', status: 200 }),
    );
  });

  it('opens the given route', async () => {
    const app = await renderApp({ route: '/city-search' });

    expect(app.getPathname()).toBe('/city-search');
  });

  it('keeps the account and its records across a restart while offline', async () => {
    const app = await renderApp({ entitlement: 'trial', history: FULL_HISTORY });
    const firstAppState = app.getAppState();

    await app.setOffline(true);
    await app.restartApp();

    const { entitlement, records } = app.getAppState();
    expect(app.getAppState()).not.toBe(firstAppState);
    expect(entitlement.store.getState().isEntitled).toBe(true);
    expect(records.getRecords('plan').map(({ status }) => status)).toEqual(['completed', 'active']);
  });

  it("moves the server's clock with the phone's", async () => {
    const app = await renderApp({ now: '2027-06-15T08:00:00.000Z' });

    await app.advanceTime(2 * HOUR_MS);

    const forecast = await app.getAppState().api.getForecast({ lat: 10, lon: 10 });
    expect(forecast.fetchedAt).toBe('2027-06-15T10:00:00.000Z');
  });
});
