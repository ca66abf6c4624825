import * as z from 'zod/mini';

export const schema = z.object({
  clefs: z._default(z.enum(['both', 'treble', 'bass']), 'both'),
  showScale: z._default(z.boolean(), true),
});

export type Config = z.output<typeof schema>;
