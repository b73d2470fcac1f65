import { defineConfig } from 'vitest/config';

// `*.test.ts` runs here, on Node. `*.test.tsx` runs in Jest under the iOS and Android presets.
export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{src,server,dev,test,bench,modules}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'test/e2e/**', 'test/release/**'],
        },
      },
      {
        extends: true,
        test: { name: 'release', include: ['test/release/**/*.test.ts'], testTimeout: 600_000 },
      },
      {
        extends: true,
        test: {
          name: 'e2e',
          include: ['test/e2e/**/*.test.ts'],
          globalSetup: ['test/e2e/globalSetup.ts'],
          testTimeout: 300_000,
        },
      },
    ],
  },
});
