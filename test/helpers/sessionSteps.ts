import { fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/engine/time';
import { renderApp, type RenderAppOptions, type RenderedApp } from './renderApp';

const START_TIME = '2027-06-15T09:30:00.000Z';

/** Type III without a plan, in London at 10:30. */
export const SESSION_OPTIONS: RenderAppOptions = {
  route: '/session',
  now: START_TIME,
  entitlement: 'active',
  history: {},
};

export function getSessionMinuteTime(minute: number): number {
  return Date.parse(START_TIME) + minute * MINUTE_MS;
}

export async function pressButton(app: RenderedApp, name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await app.waitForIdle();
}

/** Starts a session at minute 0 and confirms sunscreen. */
export async function renderRunningSession(options: RenderAppOptions = {}) {
  const app = await renderApp({ ...SESSION_OPTIONS, ...options });
  await pressButton(app, 'Start session');
  await pressButton(app, 'Sunscreen is on');
  return app;
}

export function findPendingAlert({ services }: RenderedApp, title: string) {
  return services.notifier.getPendingNotifications().find((alert) => alert.title === title)!;
}
