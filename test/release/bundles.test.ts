import { beforeAll, describe, expect, it } from 'vitest';

import { exportRelease } from '../helpers/exportRelease';

const EXPORT_TIMEOUT_MS = 600_000;

describe.each(['ios', 'android'] as const)('the %s production bundle', (platform) => {
  let sourcePaths: string[];

  // The Hermes compiler does not run on every CPU architecture.
  beforeAll(async () => {
    ({ sourcePaths } = await exportRelease(platform, 'javascript'));
  }, EXPORT_TIMEOUT_MS);

  it('holds the routes and the device services', () => {
    expect(sourcePaths).toEqual(
      expect.arrayContaining([
        'index.tsx',
        'app/_layout.tsx',
        'src/services/createDeviceServices.ts',
      ]),
    );
  });

  it('holds nothing from dev/, test/ or bench/', () => {
    expect(sourcePaths.filter((path) => /^(dev|test|bench)\//.test(path))).toEqual([]);
  });

  it('holds no test file and no server code', () => {
    expect(sourcePaths.filter((path) => /^server\/|\.test\.tsx?$/.test(path))).toEqual([]);
  });
});
