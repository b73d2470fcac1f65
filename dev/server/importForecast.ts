// The forecast import, with the dev database as the default of DATABASE_URL.
import { getDevDatabaseUrl } from './devDatabase';

process.env.DATABASE_URL = getDevDatabaseUrl();
await import('../../server/src/forecast/import/main');
