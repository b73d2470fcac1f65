import type { DevControls } from '../DevControls';
import type { LaunchOptions } from '../launchOptions';

export interface PageLaunch {
  apiUrl: string;
  options: LaunchOptions;
}

export interface Inspector {
  /** Scales the text now on the page, as a phone's text size setting would. */
  applyFontScale: (fontScale: number) => void;
  /** One line for each small touch target, unnamed control and clipped text. */
  findLayoutProblems: () => string[];
  /** The height in points that is out of view in the tallest visible scroll view. */
  getScrollOverflow: () => number;
}

declare global {
  /** Set by a script before the page loads. */
  var sunpaceLaunch: PageLaunch | undefined;
  /** Set once the app has launched. */
  var sunpaceDev: DevControls;
  var sunpaceInspector: Inspector;
}
