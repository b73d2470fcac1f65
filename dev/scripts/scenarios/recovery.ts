import type { Scenario } from '../screenshots/Scenario';

export const scenarios: Scenario[] = [
  { name: 'recovery-not-found', route: '/unknown-route' },
  {
    name: 'recovery-crashed-screen',
    route: '/',
    async prepare(page, controls) {
      // The Passport's stamps call this while they render.
      await page.evaluate(() => {
        Math.cos = () => {
          throw new Error('simulated render error');
        };
      });
      await controls.openRoute('/passport');
    },
  },
  {
    name: 'recovery-unreadable-storage',
    route: '/',
    async prepare(page, controls) {
      await page.evaluate(() => {
        Storage.prototype.getItem = () => {
          throw new Error('simulated read error');
        };
      });
      await controls.restartApp();
    },
  },
];
