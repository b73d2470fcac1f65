import closeWithGrace from 'close-with-grace';

import { preloadCityIndexes } from '../../server/src/cities/preloadCityIndexes';
import { createDevClock } from './devClock';
import { getDevDatabaseUrl } from './devDatabase';
import { describeStartupError } from './describeStartupError';
import { startDevServer } from './startDevServer';

const databaseUrl = getDevDatabaseUrl();

try {
  const devServer = await startDevServer({
    databaseUrl,
    host: process.env.HOST || '127.0.0.1',
    port: Number(process.env.PORT || 3000),
    clock: createDevClock(),
  });
  // Ctrl-C reaches this process twice: from the terminal, and forwarded by its parent.
  closeWithGrace({ logger: false }, async ({ err }) => {
    if (err) console.error(err);
    await devServer.close();
  });
  preloadCityIndexes();
  console.log(`Sunpace dev API listening on ${devServer.url}`);
} catch (error) {
  console.error(describeStartupError(error, databaseUrl) ?? error);
  process.exit(1);
}
