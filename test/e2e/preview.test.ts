import { describe, expect, it } from 'vitest';

import { FULL_HISTORY } from '../../dev/client/sampleHistory';
import { HOUR_MS } from '../../src/engine/time';
import { openApp } from './openApp';

describe('the browser preview', () => {
  it('keeps its data across a reload while offline', async () => {
    const { page, controls, reloadPage } = await openApp({
      location: 'sydney',
      entitlement: 'active',
      history: FULL_HISTORY,
    });
    await page
      .getByText(/Sydney/)
      .first()
      .waitFor();

    await controls.setOffline(true);
    await reloadPage();

    await page
      .getByText(/Sydney/)
      .first()
      .waitFor();
    expect(await controls.getRequests()).toEqual([]);
  });

  it("moves the server's clock with the app's", async () => {
    const { controls, server } = await openApp({ now: '2027-06-15T08:00:00.000Z' });

    await controls.advanceTime(3 * HOUR_MS);

    expect(new Date(server.clock.getTime()).getUTCHours()).toBe(11);
  });

  it('does not time out a slow request under a fast clock', async () => {
    const { page, controls } = await openApp();
    await page.route('**/forecast?*', async (route) => {
      await page.waitForTimeout(1000);
      await route.continue();
    });

    await controls.setClockRate(60);
    await controls.setLocation('quito');

    await page.getByText(/Quito/).first().waitFor();
    expect((await controls.getRequests()).filter(({ status }) => status !== 200)).toEqual([]);
  });
});

describe('the layout inspector', () => {
  it('reports a small unnamed control and clipped text', async () => {
    const { page } = await openApp();

    const problems = await page.evaluate(() => {
      document.body.innerHTML = `
        <button style="width: 30px; height: 44px"></button>
        <div style="width: 40px; overflow: hidden"><div dir="auto">Photosensitivity</div></div>`;
      return sunpaceInspector.findLayoutProblems();
    });

    expect(problems).toEqual([
      'touch target of 30×44: button ""',
      'no accessible name: button "" of 30×44',
      'clipped text: "Photosensitivity"',
    ]);
  });
});
