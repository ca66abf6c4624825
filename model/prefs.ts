import * as z from 'zod/mini';

/** A setting that is missing or cannot be read takes its default. */
export const prefsSchema = z.object({
  accidentals: z.catch(z.enum(['sharps', 'flats']), 'sharps'),
  leftHanded: z.catch(z.boolean(), false),
  volume: z.catch(z.number().check(z.gte(0), z.lte(1)), 0.8),
  theme: z.catch(z.enum(['dark', 'light']), 'dark'),
});

export type Prefs = z.infer<typeof prefsSchema>;

export const DEFAULT_PREFS = prefsSchema.parse({});
