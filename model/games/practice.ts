import {
  LAST_FRET,
  midiAt,
  positionsIn,
  STRINGS,
  type Position,
  type Span,
} from '../../theory/neck';
import { plainName } from '../../theory/notes';
import { placeOf } from '../../theory/places';
import type { Drill } from '../../widgets/drill';

export interface Practice {
  strings: number[];
  frets: Span;
  naturalsOnly: boolean;
}

export const WHOLE_NECK: Practice = {
  strings: STRINGS,
  frets: [0, LAST_FRET],
  naturalsOnly: false,
};

const isNatural = (position: Position) =>
  plainName(midiAt(position), 'sharps').length === 1;

export const drillFor = ({
  strings,
  frets,
  naturalsOnly,
}: Practice): Drill => ({
  title: '',
  frets,
  tuning: 'standard',
  capo: 0,
  notes: [],
  places: positionsIn(frets)
    .filter(({ string }) => strings.includes(string))
    .filter(position => !naturalsOnly || isNatural(position))
    .map(placeOf),
});

export const isWholeNeck = ({ tuning, places }: Drill) =>
  tuning === 'standard' && places.length === STRINGS.length * (LAST_FRET + 1);
