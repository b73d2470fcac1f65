import { z } from 'zod';

/** An ISO 8601 instant in UTC. */
export const instantSchema = z.iso.datetime();

/** A calendar date, `YYYY-MM-DD`, in the time zone of a forecast location. */
export const localDateSchema = z.iso.date();

/** A wall-clock time, `HH:MM`, in the time zone of a forecast location. */
export const localTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'expected HH:MM');

export const idSchema = z.string().regex(/^[\w.:-]{1,100}$/, 'expected 1 to 100 id characters');

export const utcOffsetMinutesSchema = z.int().min(-720).max(840);

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const citySchema = coordinatesSchema.extend({ label: z.string().min(1).max(200) });

export const apiErrorSchema = z.object({ code: z.string(), message: z.string() });

export type Coordinates = z.infer<typeof coordinatesSchema>;
export type City = z.infer<typeof citySchema>;
