import { queryVisibleElements } from './elements';
import { createFontScaler } from './fontScale';
import { findLayoutProblems } from './layoutProblems';

function getScrollOverflow(): number {
  const overflows = queryVisibleElements('div')
    .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

/** Exposes the page measurements that the screenshot script uses. */
export function installInspector(): void {
  globalThis.sunpaceInspector = {
    applyFontScale: createFontScaler(),
    findLayoutProblems,
    getScrollOverflow,
  };
}
