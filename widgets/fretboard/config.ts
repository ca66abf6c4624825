import * as z from 'zod/mini';
import { CAGED_SHAPES } from '../../theory/caged';
import {
  LAST_FRET,
  STRINGS,
  TUNINGS,
  within,
  type Position,
} from '../../theory/neck';
import { chordChoiceShape } from '../chordChoice';
import { oneOf, STROKE_LABELS, wholeNumber, type Range } from '../fields';
import { keySchema } from '../schemas';
import { TONE_LABELS } from '../tones';

export const SHOW_LABELS = {
  scale: 'Scale',
  chord: 'Chord',
  both: 'Chord over scale',
  dots: 'Only my dots',
};

export const FRET_RANGE = { min: 0, max: LAST_FRET };
export const STRING_RANGE = { min: 1, max: STRINGS.length };
export const BOX_RANGE = { min: 1, max: 5 };
export const CAPO_RANGE = { min: 0, max: 9 };

const spanSchema = (range: Range) =>
  z._default(
    z
      .tuple([wholeNumber(range), wholeNumber(range)])
      .check(z.refine(([from, to]) => from <= to)),
    [range.min, range.max],
  );

const dotSchema = z.object({
  string: wholeNumber(STRING_RANGE),
  fret: wholeNumber(FRET_RANGE),
  /** It takes a marker away instead of adding one. */
  hidden: z._default(z.boolean(), false),
});

export const schema = z.object({
  show: z._default(oneOf(SHOW_LABELS), 'scale'),
  ...chordChoiceShape,
  stroke: z._default(oneOf(STROKE_LABELS), 'strum'),
  labels: z._default(oneOf(TONE_LABELS), 'note'),
  pattern: z._default(z.enum(['neck', 'caged', 'box']), 'neck'),
  shape: z._default(z.enum(CAGED_SHAPES), 'E'),
  box: z._default(wholeNumber(BOX_RANGE), 1),
  frets: spanSchema(FRET_RANGE),
  strings: spanSchema(STRING_RANGE),
  tuning: z._default(oneOf(TUNINGS), 'standard'),
  capo: z._default(wholeNumber(CAPO_RANGE), 0),
  /** Dots placed or hidden by hand, with the key they were made in. */
  own: z._default(
    z.nullable(
      z.object({
        key: keySchema,
        dots: z
          .array(dotSchema)
          .check(z.maxLength(STRINGS.length * (LAST_FRET + 1))),
      }),
    ),
    null,
  ),
});

export type Config = z.infer<typeof schema>;

export type Dot = z.infer<typeof dotSchema>;

export const showsChord = ({ show }: Config) =>
  show === 'chord' || show === 'both';

/** Shapes and boxes exist only in standard tuning, and a box needs a scale. */
export function patternsFor({ tuning, show }: Config) {
  const shaped = tuning === 'standard' && show !== 'dots';
  return {
    neck: 'Whole neck',
    ...(shaped && { caged: 'CAGED shape' }),
    ...(shaped && show !== 'chord' && { box: 'Pentatonic box' }),
  };
}

export const patternOf = (config: Config) =>
  config.pattern in patternsFor(config) ? config.pattern : 'neck';

/** Whether a marker here would be seen. */
export const inWindow = (config: Config, { string, fret }: Position) =>
  fret >= config.capo &&
  within(config.frets, fret) &&
  within(config.strings, string);
