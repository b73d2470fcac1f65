import type { Locator } from 'playwright-core';
import { vi } from 'vitest';

import { DEFAULT_NOW } from '../../dev/client/launchOptions';
import type { PreviewOptions } from '../../dev/scripts/preview/openPreview';
import { openApp } from './openApp';

const POLLING_TIMEOUT_MS = 20_000;

/** A string must match a whole name or text. */
type TextPattern = string | RegExp;

export type Phone = Awaited<ReturnType<typeof openPhone>>;

/** Opens the app with its clock stopped at `options.now`, and returns what a user can do with it. */
export async function openPhone(options: PreviewOptions) {
  const { page, controls } = await openApp(options);
  await controls.setClockRate(0);
  await controls.setTime(options.now ?? DEFAULT_NOW);

  // Inactive tabs and covered screens stay in the document, under aria-hidden.
  const frontElements = page.locator(':not([aria-hidden="true"] *):visible');
  const findText = (text: TextPattern) => page.getByText(text, { exact: true }).and(frontElements);
  const findLabel = (label: TextPattern) =>
    page.getByLabel(label, { exact: true }).and(frontElements);

  async function tapElement(element: Locator) {
    await element.tap();
    await controls.waitForIdle();
  }

  const createTapAction = (role: 'button' | 'radio' | 'tab') => (name: TextPattern) =>
    tapElement(page.getByRole(role, { name, exact: true }));

  return {
    controls,
    tapButton: createTapAction('button'),
    selectOption: createTapAction('radio'),
    openTab: createTapAction('tab'),
    typeText: (label: string, text: string) => findLabel(label).fill(text),

    hasText: (text: TextPattern) => findText(text).isVisible(),
    expectText: (text: TextPattern) => findText(text).first().waitFor(),
    expectNoText: (text: TextPattern) => findText(text).waitFor({ state: 'detached' }),
    /** Waits for an element with this screen-reader label. */
    expectLabel: (label: TextPattern) => findLabel(label).first().waitFor(),

    waitUntil: <Value>(getValue: () => Promise<Value>) =>
      vi.waitUntil(getValue, POLLING_TIMEOUT_MS),

    /** Adds `name` and the screen's accessibility tree to a failure of `step`. */
    async runStep(name: string, step: () => Promise<void>) {
      try {
        await step();
      } catch (cause) {
        const screenTree = await page.locator('body').ariaSnapshot();
        throw new Error(`step "${name}" failed on this screen:\n${screenTree}`, { cause });
      }
    },
  };
}
