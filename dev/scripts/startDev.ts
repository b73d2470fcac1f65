import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { createDevClock } from '../server/devClock';
import { getDevDatabaseUrl } from '../server/devDatabase';
import { describeStartupError } from '../server/describeStartupError';
import { startDevServer } from '../server/startDevServer';
import { DEV_DIRECTORY, EXPO_CLI_PATH, EXPO_OFFLINE_ENVIRONMENT } from './expoCli';

const databaseUrl = getDevDatabaseUrl();
const apiPort = process.env.PORT || '3000';
const metroPort = process.env.METRO_PORT || '8081';

const devServer = await startDevServer({
  databaseUrl,
  // A phone reaches the API over the local network.
  host: process.env.HOST || '0.0.0.0',
  port: Number(apiPort),
  clock: createDevClock(),
}).catch((error: unknown) => {
  console.error(describeStartupError(error, databaseUrl) ?? error);
  process.exit(1);
});

console.log(`
Sunpace
  Browser  http://localhost:${metroPort}, in a phone-sized window
  Phone    install the development build once (in dev/: npx expo run:ios --device, or
           run:android), then scan Metro's QR code on the same network
  API      http://localhost:${apiPort}
  Mail     sign-in codes are in the dev panel, behind the handle at the app's right edge

Ctrl-C stops everything.
`);

const metro = spawn(
  process.execPath,
  [EXPO_CLI_PATH, 'start', '--dev-client', '--port', metroPort, ...process.argv.slice(2)],
  {
    cwd: DEV_DIRECTORY,
    env: { ...EXPO_OFFLINE_ENVIRONMENT, ...process.env, EXPO_PUBLIC_DEV_API_PORT: apiPort },
    stdio: 'inherit',
  },
);
// Metro's own interface reads Ctrl-C as a key, so its exit is what stops the API.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
  process.on(signal, () => metro.kill('SIGINT'));

const [exitCode] = await once(metro, 'exit');
await devServer.close();
process.exitCode = exitCode ?? 0;
