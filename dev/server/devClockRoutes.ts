import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { rateLimitWindows, tokens } from '../../server/src/auth/tables';
import { TOKEN_LIFETIME_MS } from '../../server/src/auth/tokens';
import { toInstant } from '../../src/engine/time';
import { instantSchema } from '../../src/schemas/common';
import type { DevClock } from './devClock';

const clockStateSchema = z.object({ now: instantSchema, rate: z.number() });

const clockChangeSchema = z.object({
  /** An ISO instant or epoch milliseconds. Null returns to the system's time. */
  now: z.union([z.iso.datetime({ offset: true }), z.number().min(0).max(1e13)]).nullable(),
  rate: z.number().min(0).max(10_000).default(1),
});

export const devClockRoutes: FastifyPluginAsyncZod<{ clock: DevClock }> = async (
  server,
  { clock },
) => {
  const getClockState = () => ({ now: toInstant(clock.getTime()), rate: clock.getRate() });

  server.get('/dev/clock', { schema: { response: { 200: clockStateSchema } } }, getClockState);

  server.put(
    '/dev/clock',
    { schema: { body: clockChangeSchema, response: { 200: clockStateSchema } } },
    async ({ body: { now, rate } }) => {
      const timeMs = new Date(now ?? Date.now()).getTime();
      // A jump forward would expire tokens, and a jump back would prolong rate limits.
      await server.database.update(tokens).set({ expiresAt: new Date(timeMs + TOKEN_LIFETIME_MS) });
      await server.database.delete(rateLimitWindows);
      clock.setTime(timeMs, rate);
      return getClockState();
    },
  );
};
