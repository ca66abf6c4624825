import * as z from 'zod/mini';
import { CHORD_NAME_LIMIT } from '../../theory/chords';
import { MOST_CHORDS } from '../../theory/progression/read';
import { oneOf, wholeNumber } from '../fields';
import { instrumentSchema, keySchema, tempoSchema } from '../schemas';

export const TYPED_LIMIT = 4000;

/** Another key can lengthen every chord's name. */
const STORED_LIMIT = TYPED_LIMIT + MOST_CHORDS * CHORD_NAME_LIMIT;

export const BEATS = { min: 1, max: 12 };
export const CHORD_LABELS = { triads: 'Triads', sevenths: 'Sevenths' };

export const NAME_LIMIT = 40;

export const schema = z.object({
  /** The card's title, such as a song's section. */
  name: z._default(z.string().check(z.maxLength(NAME_LIMIT)), ''),
  chords: z._default(oneOf(CHORD_LABELS), 'triads'),
  /** As typed. Other keys are derived from it, so going back restores it exactly. */
  progression: z._default(z.string().check(z.maxLength(STORED_LIMIT)), ''),
  /** Without it, the progression is read in whichever key is shown. */
  typedIn: z.optional(keySchema),
  /** While it is on, taps add chords to the progression and take them out. */
  editing: z._default(z.boolean(), false),
  tempo: z._default(tempoSchema, 84),
  beats: z._default(wholeNumber(BEATS), 4),
  loop: z._default(z.boolean(), false),
  instrument: z._default(instrumentSchema, 'piano'),
  voicing: z._default(z.enum(['open', 'smooth']), 'open'),
});

export type Config = z.output<typeof schema>;
