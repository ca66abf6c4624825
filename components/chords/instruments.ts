import type { Instrument } from '../../theory/types';
import type { Parts } from '../../widgets/chordDiagram/parts';
import { INSTRUMENT_LABELS } from '../../widgets/fields';
import { guitarParts } from '../../widgets/guitarChord';
import { pianoParts } from '../../widgets/pianoChord';

export const PARTS: Record<Instrument, Parts> = {
  guitar: guitarParts,
  piano: pianoParts,
};

export const INSTRUMENTS = Object.values(PARTS).map(({ instrument }) => ({
  value: instrument,
  label: INSTRUMENT_LABELS[instrument],
}));

/** An address can hold any text. */
export const instrumentFrom = (text: string): Instrument =>
  text === 'piano' ? text : 'guitar';
