import { join } from 'node:path';

import type { Browser, Page } from 'playwright-core';

import { openPreview, PHONE_VIEWPORT } from '../preview/openPreview';
import type { Scenario } from './Scenario';

export interface Variant {
  name: string;
  viewport: { width: number; height: number };
  fontScale: number;
}

export const STANDARD_VARIANT: Variant = {
  name: 'standard',
  viewport: PHONE_VIEWPORT,
  fontScale: 1,
};
export const ALL_VARIANTS: Variant[] = [
  STANDARD_VARIANT,
  { name: 'small', viewport: { width: 320, height: 568 }, fontScale: 1 },
  { name: 'large-text', viewport: PHONE_VIEWPORT, fontScale: 2 },
];

const THEMES = ['light', 'dark'] as const;
const MAX_FULL_HEIGHT_PT = 6000;
/** Longer than the longest entrance animation. */
const ANIMATION_WAIT_MS = 700;
const LAYOUT_WAIT_MS = 150;

export interface Screenshot {
  label: string;
  variant: Variant;
  path: string;
  /** The whole scroll height; the same as `path` when nothing scrolls. */
  fullPath: string;
}

export interface CaptureSettings {
  browser: Browser;
  previewUrl: string;
  outputDirectory: string;
  variants: Variant[];
}

/** A layout change can mount new text, which is then scaled too. */
async function waitForLayout(page: Page, fontScale: number) {
  for (let pass = 0; pass < (fontScale === 1 ? 1 : 2); pass++) {
    await page.waitForTimeout(LAYOUT_WAIT_MS);
    await page.evaluate((scale) => sunpaceInspector.applyFontScale(scale), fontScale);
  }
}

async function captureVariant(page: Page, variant: Variant, name: string, directory: string) {
  const { viewport, fontScale } = variant;
  const getLabel = (theme: string) => `${name}.${variant.name}.${theme}`;

  async function captureThemes(suffix: string) {
    for (const colorScheme of THEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForLayout(page, fontScale);
      await page.screenshot({ path: join(directory, getLabel(colorScheme) + suffix) });
    }
  }

  await page.setViewportSize(viewport);
  await waitForLayout(page, fontScale);
  await captureThemes('.png');
  const problems = await page.evaluate(() => sunpaceInspector.findLayoutProblems());

  const overflow = await page.evaluate(() => sunpaceInspector.getScrollOverflow());
  const fullSuffix = overflow > 1 ? '.full.png' : '.png';
  if (overflow > 1) {
    const height = Math.min(viewport.height + overflow, MAX_FULL_HEIGHT_PT);
    await page.setViewportSize({ ...viewport, height });
    await captureThemes(fullSuffix);
  }

  const screenshots = THEMES.map(getLabel).map((label) => ({
    label,
    variant,
    path: join(directory, `${label}.png`),
    fullPath: join(directory, label + fullSuffix),
  }));
  return { screenshots, problems };
}

/** Returns the screenshots, and one line for each layout problem with the variants that have it. */
export async function captureScenario(scenario: Scenario, settings: CaptureSettings) {
  const { browser, previewUrl, outputDirectory, variants } = settings;
  const { name, route, options, prepare } = scenario;
  const { page, controls, errors, close } = await openPreview(
    browser,
    previewUrl,
    { ...options, route },
    { deviceScaleFactor: 2, colorScheme: 'light' },
  );
  const screenshots: Screenshot[] = [];
  const problemVariants = new Map<string, string[]>();

  try {
    await prepare?.(page, controls);
    await controls.waitForIdle();
    await page.waitForTimeout(ANIMATION_WAIT_MS);
    for (const variant of variants) {
      const result = await captureVariant(page, variant, name, outputDirectory);
      screenshots.push(...result.screenshots);
      for (const problem of new Set(result.problems)) {
        problemVariants.set(problem, [...(problemVariants.get(problem) ?? []), variant.name]);
      }
    }
    if (errors.length > 0) throw new Error('the page reported errors');
  } catch (error) {
    const path = join(outputDirectory, `${name}.failed.png`);
    await page.screenshot({ path });
    throw new Error([error, ...errors, `see ${path}`].join('\n'));
  } finally {
    await close();
  }
  const problems = [...problemVariants].map(([text, names]) => `${text} (${names.join(', ')})`);
  return { screenshots, problems };
}
