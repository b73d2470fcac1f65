import { expect, inject, onTestFinished } from 'vitest';

import { launchChromium } from '../../dev/scripts/preview/launchChromium';
import { openPreview, type PreviewOptions } from '../../dev/scripts/preview/openPreview';

/**
 * Opens the app in Chromium with an API and a database of its own, all closed when the test ends.
 * An uncaught exception in the page, or a request to another host, fails the test.
 */
export async function openApp(options: PreviewOptions = {}) {
  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const { close, errors, ...app } = await openPreview(browser, inject('previewUrl'), options);
  onTestFinished(() => {
    expect(errors).toEqual([]);
  });
  onTestFinished(close);
  return app;
}
