import * as z from 'zod/mini';
import { tempoSchema } from '../schemas';

export const TAB_LIMIT = 20_000;

export const schema = z.object({
  text: z._default(z.string().check(z.maxLength(TAB_LIMIT)), ''),
  tempo: z._default(tempoSchema, 90),
  loop: z._default(z.boolean(), false),
});

export type TabConfig = z.infer<typeof schema>;
