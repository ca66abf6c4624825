import type { Instrument } from '../../theory/types';
import type { Parts } from '../../widgets/chordDiagram/parts';
import { INSTRUMENT_LABELS } from '../../widgets/fields';
import { guitarParts } from '../../widgets/guitarChord';
import { pianoParts } from '../../widgets/pianoChord';

export const PARTS: Record<Instrument, Parts> = {
  guitar: guitarParts,
  piano: pianoParts,
};

export const optionsOf = <Value extends string>(
  labels: Record<Value, string>,
) =>
  (Object.keys(labels) as Value[]).map(value => ({
    value,
    label: labels[value],
  }));

export const INSTRUMENTS = optionsOf(INSTRUMENT_LABELS);

/** An address can hold any text. */
export const instrumentFrom = (text: string): Instrument =>
  text === 'piano' ? text : 'guitar';
