import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const DEV_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Keeps the Expo CLI from contacting Expo's servers. */
export const EXPO_OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs `expo export` unattended. It rejects with the command's output. */
export async function runExpoExport(
  projectDirectory: string,
  exportArguments: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, 'export', ...exportArguments], {
    cwd: projectDirectory,
    maxBuffer: Infinity,
    env: {
      ...process.env,
      ...EXPO_OFFLINE_ENVIRONMENT,
      EXPO_UNSTABLE_HEADLESS: '1',
      NODE_ENV: 'production',
      ...environment,
    },
  });
}
