import { QUALITIES } from '../../theory/chords';
import { plainName, withSigns } from '../../theory/notes';
import type { Accidentals } from '../../theory/types';
import type { Filters } from '../../theory/voicings/library';
import { capitalised } from '../../widgets/fields';

/** What each filter is called while it is on. */
export function filterNames(
  filters: Filters,
  accidentals: Accidentals,
): Record<keyof Filters, string> {
  const {
    startingString,
    root = 0,
    topNote = 0,
    quality,
    family = '',
    form = '',
  } = filters;
  const noteName = (pitch: number) => withSigns(plainName(pitch, accidentals));
  return {
    open: 'Open',
    triads: 'Triads',
    startingString: `String ${startingString}`,
    root: `Root ${noteName(root)}`,
    quality: capitalised(
      QUALITIES.find(it => it.symbol === quality)?.name ?? '',
    ),
    family: `${capitalised(family)} chords`,
    form: `${capitalised(form)} voicings`,
    topNote: `${noteName(topNote)} on top`,
  };
}
