import { mkdir, readdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { basename, join } from 'node:path';
import { parseArgs } from 'node:util';

import { ROOT_DIRECTORY } from './expoCli';
import { launchChromium } from './preview/launchChromium';
import { servePreview } from './preview/servePreview';
import {
  ALL_VARIANTS,
  captureScenario,
  STANDARD_VARIANT,
  type CaptureSettings,
  type Screenshot,
} from './screenshots/captureScenario';
import type { Scenario } from './screenshots/Scenario';
import { writeContactSheet } from './screenshots/writeContactSheet';

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'artifacts/screenshots');
const SHEET_DIRECTORY = join(OUTPUT_DIRECTORY, 'sheets');
const SCENARIOS_PER_OVERVIEW = 5;

async function loadScreens(nameFilters: string[]) {
  const directory = new URL('scenarios/', import.meta.url);
  const isSelected = (name: string) =>
    nameFilters.length === 0 || nameFilters.some((filter) => name.includes(filter));

  const screens = [];
  for (const fileName of await readdir(directory)) {
    if (!fileName.endsWith('.ts')) continue;
    const screenName = basename(fileName, '.ts');
    const exports: { scenarios?: Scenario[] } = await import(new URL(fileName, directory).href);
    const scenarios = (exports.scenarios ?? []).filter(
      ({ name }) => isSelected(name) || nameFilters.includes(screenName),
    );
    if (scenarios.length > 0) screens.push({ screenName, scenarios });
  }
  return screens;
}

async function writeSheet(name: string, rows: Screenshot[][], image: 'path' | 'fullPath') {
  const path = join(SHEET_DIRECTORY, `${name}.png`);
  const images = rows.map((row) =>
    row.map((shot) => ({
      label: shot.label,
      path: shot[image],
      width: shot.variant.viewport.width,
    })),
  );
  await writeContactSheet(images, path);
  console.log(path);
}

/** Writes a sheet for each scenario, and overviews with the light theme above the dark. */
async function captureScreen(screenName: string, scenarios: Scenario[], settings: CaptureSettings) {
  const captured: Screenshot[][] = [];
  for (const scenario of scenarios) {
    try {
      const { screenshots, problems } = await captureScenario(scenario, settings);
      captured.push(screenshots);
      await writeSheet(scenario.name, [screenshots], 'fullPath');
      for (const problem of problems) console.log(`  ${scenario.name}: ${problem}`);
    } catch (error) {
      console.error(`FAILED ${scenario.name}: ${(error as Error).message}`);
      process.exitCode = 1;
    }
  }

  for (let index = 0; index * SCENARIOS_PER_OVERVIEW < captured.length; index++) {
    const start = index * SCENARIOS_PER_OVERVIEW;
    const columns = captured.slice(start, start + SCENARIOS_PER_OVERVIEW);
    const rows = [0, 1].map((row) => columns.flatMap((column) => column.slice(row, row + 1)));
    await writeSheet(`${screenName}.overview-${index + 1}`, rows, 'path');
  }
}

const { values, positionals } = parseArgs({
  options: { quick: { type: 'boolean' } },
  allowPositionals: true,
});
const screens = await loadScreens(positionals);
if (screens.length === 0) throw new Error(`no scenario matches ${positionals.join(', ')}`);

await mkdir(SHEET_DIRECTORY, { recursive: true });
const preview = await servePreview();
const browser = await launchChromium();
try {
  const settings = {
    browser,
    previewUrl: preview.url,
    outputDirectory: OUTPUT_DIRECTORY,
    variants: values.quick ? [STANDARD_VARIANT] : ALL_VARIANTS,
  };
  // The workers share one iterator, so each screen is captured once.
  const pendingScreens = screens.values();
  await Promise.all(
    Array.from({ length: availableParallelism() }, async () => {
      for (const { screenName, scenarios } of pendingScreens) {
        await captureScreen(screenName, scenarios, settings);
      }
    }),
  );
} finally {
  await Promise.all([browser.close(), preview.close()]);
}
