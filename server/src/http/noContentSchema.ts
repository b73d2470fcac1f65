import { z } from 'zod';

/** The response schema of a 204. */
export const noContentSchema = z.undefined().describe('No content');
