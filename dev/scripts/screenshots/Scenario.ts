import type { Page } from 'playwright-core';

import type { DevControls } from '../../client/DevControls';
import type { LaunchOptions } from '../../client/launchOptions';

/** One state of one screen. Each file in ../scenarios exports an array of them as `scenarios`. */
export interface Scenario {
  /** Unique among all files, such as "dashboard-offline". It names the images. */
  name: string;
  route: string;
  options?: LaunchOptions;
  /** Brings the screen into its state. It runs once, at 390×844 in the light theme. */
  prepare?: (page: Page, controls: DevControls) => Promise<unknown>;
}
