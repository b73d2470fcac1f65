import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

import { createTestServer } from '../../../test/helpers/createTestServer';
import type { PageLaunch } from '../../client/browser/pageGlobals';
import type { DevControls } from '../../client/DevControls';
import { DEFAULT_NOW, type LaunchOptions } from '../../client/launchOptions';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost'];
const ACTION_TIMEOUT_MS = 20_000;
/** Long enough for a running Metro server to build its first bundle. */
const LAUNCH_TIMEOUT_MS = 180_000;

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export interface PreviewOptions extends LaunchOptions {
  route?: string;
}

/** Calls the page's `sunpaceDev`. */
function createRemoteControls(page: Page): DevControls {
  const callControl = (name: string, parameters: unknown[]) =>
    page.evaluate((call) => Reflect.get(sunpaceDev, call.name)(...call.parameters), {
      name,
      parameters,
    });
  return new Proxy({} as DevControls, {
    get:
      (_target, name: string) =>
      (...parameters: unknown[]) =>
        callControl(name, parameters),
  });
}

/**
 * Opens the app at `previewUrl` in a phone-sized page with an API and a database of its own.
 * `errors` collects uncaught exceptions and requests that would leave this computer.
 */
export async function openPreview(
  browser: Browser,
  previewUrl: string,
  { route = '/', ...options }: PreviewOptions,
  contextOptions?: BrowserContextOptions,
) {
  const now = options.now ?? DEFAULT_NOW;
  const server = await createTestServer({ now });
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    locale: 'en-GB',
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);

  const errors: string[] = [];
  await context.route(
    ({ protocol, hostname }) => /^http/.test(protocol) && !LOOPBACK_HOSTNAMES.includes(hostname),
    (externalRoute) => {
      errors.push(`request to another host: ${externalRoute.request().url()}`);
      return externalRoute.abort();
    },
  );
  // A running Metro server must not hot-reload the page in the middle of a script.
  await context.routeWebSocket(/\/(hot|message)/, () => {});
  function addLaunchScript(launchOptions: LaunchOptions) {
    const launch: PageLaunch = { apiUrl: server.url, options: { ...launchOptions, now } };
    return context.addInitScript((value) => (globalThis.sunpaceLaunch = value), launch);
  }
  const firstLaunchScript = await addLaunchScript(options);

  const page = await context.newPage();
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  const controls = createRemoteControls(page);

  /** Loads `url`, or the current page again, and waits until the app is idle. */
  async function loadPage(url = page.url()) {
    const pageError = new Promise<never>((_, reject) => page.once('pageerror', reject));
    // Every screen has a control, except the launch screen.
    const firstControl = page.locator('[role=button], [role=tab]').first();
    const launched = page
      .goto(url, { timeout: LAUNCH_TIMEOUT_MS })
      .then(() => firstControl.waitFor({ state: 'attached', timeout: 60_000 }));
    await Promise.race([launched, pageError]);
    await controls.waitForIdle();
  }

  async function close() {
    await context.close();
    await server.close();
  }

  try {
    await loadPage(new URL(route, previewUrl).href);
  } catch (error) {
    const pageText = await page.innerText('body');
    await close();
    throw new Error(`the app did not launch: ${error}\n${pageText.slice(0, 1000)}`);
  }
  // The records are now stored. Every later page would spend time parsing megabytes of them again.
  await firstLaunchScript.dispose();
  await addLaunchScript({ ...options, records: undefined });
  return { page, controls, server, errors, reloadPage: () => loadPage(), close };
}
