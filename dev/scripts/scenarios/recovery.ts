import type { Scenario } from '../screenshots/Scenario';

export const scenarios: Scenario[] = [
  { name: 'recovery-not-found', route: '/unknown-route' },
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
