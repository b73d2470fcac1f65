import type { Scenario } from '../screenshots/Scenario';

export const scenarios: Scenario[] = [
  {
    name: 'launch-cached-forecast',
    route: '/',
    async prepare(page, controls) {
      // The navigator mounts in the next animation frame, so dropping that one keeps the launch screen.
      await page.evaluate(() => {
        const requestFrame = window.requestAnimationFrame;
        window.requestAnimationFrame = () => {
          window.requestAnimationFrame = requestFrame;
          return 0;
        };
      });
      await controls.restartApp();
    },
  },
];
