import type { QueryExecutor } from '../database/connectDatabase';
import type { ServerClock } from '../ServerClock';

export interface AuthContext {
  database: QueryExecutor;
  clock: ServerClock;
  /** The HMAC key of stored codes, addresses and client IPs. All replicas share it. */
  authSecret: string;
}
