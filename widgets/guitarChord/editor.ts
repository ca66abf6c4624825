import { around } from '../../drawing/paths';
import type { Spot } from '../../drawing/types';
import {
  everyIn,
  LAST_FRET,
  STANDARD_TUNING,
  STRINGS,
} from '../../theory/neck';
import { strike } from '../../theory/phrase';
import type { GuitarVoicing } from '../../theory/voicings';
import {
  fretsRefusal,
  MUTED,
  readFrets,
  writeFrets,
} from '../../theory/voicings/frets';
import type { ChordConfig } from '../chordDiagram/config';
import type { Parts, Reshape } from '../chordDiagram/parts';
import type { Action, Field } from '../kind';
import { drawBox, FINGER_NAMES, fretNumber, layOut } from './box';

/** The whole neck as one tall chord box. */
export const neckEditor: Parts<GuitarVoicing>['editor'] = {
  hint: 'Tap a fret, or above the nut for an open string. Tap it again to mute the string.',
  height: 520,
  draw(subject, room, reshape) {
    const { frets } = subject.voicing;
    const layout = layOut([1, LAST_FRET], room, subject.leftHanded, 0.8);
    const box = drawBox(subject, layout);
    const spotAt = (string: number, fret: number): Spot<Action> => {
      const selected = frets[string] === fret;
      const next = frets.map((held, other) =>
        other !== string ? held : selected ? MUTED : fret,
      );
      const change: Action = {
        type: 'configure',
        patch: reshape({ frets: next }),
      };
      const phrase = strike('guitar', [STANDARD_TUNING[string] + fret]);
      return {
        ...around(
          layout.at(string, fret),
          layout.gap,
          fret ? layout.step : layout.gap,
        ),
        name: `String ${STRINGS[string]}, ${fret ? `fret ${fret}` : 'open'}`,
        selected,
        actions: selected ? [change] : [{ type: 'play', phrase }, change],
      };
    };
    return {
      ...box,
      shapes: [
        ...box.shapes,
        ...everyIn(layout.frets).map(fret => fretNumber(layout, fret)),
      ],
      spots: everyIn([0, LAST_FRET]).flatMap(fret =>
        frets.map((_, string) => spotAt(string, fret)),
      ),
    };
  },
};

const readFingers = (text: string) =>
  [...text.toUpperCase().replace(/[\s,]/g, '')].map(sign =>
    /[0XO-]/.test(sign) ? 0 : FINGER_NAMES.indexOf(sign),
  );

function fingersRefusal(text: string, { frets }: GuitarVoicing) {
  const fingers = readFingers(text);
  if (fingers.length !== frets.length || fingers.includes(-1)) {
    return 'Give six strings: 1 to 4, T for the thumb, or 0 for no finger.';
  }
  if (frets.some((fret, string) => fret > 0 !== fingers[string] > 0)) {
    return 'Each fretted string needs a finger, and the others a 0.';
  }
  return fingers.some(
    (finger, string) =>
      finger > 0 && frets[fingers.indexOf(finger)] !== frets[string],
  )
    ? 'One finger can’t hold two different frets.'
    : undefined;
}

export const typedFields = (
  voicing: GuitarVoicing,
  reshape: Reshape,
): Field<ChordConfig>[] => [
  {
    kind: 'text',
    format: 'line',
    label: 'Frets',
    hint: 'From the thickest string, with x for a muted one.',
    placeholder: 'x32010',
    value: writeFrets(voicing.frets),
    refusal: fretsRefusal,
    patch: text => reshape({ frets: readFrets(text) }),
  },
  {
    kind: 'text',
    format: 'line',
    label: 'Fingering',
    hint: '1 is the index finger, T the thumb and 0 none.',
    placeholder: '032010',
    value: voicing.fingers.map(finger => FINGER_NAMES[finger] || '0').join(''),
    refusal: text => fingersRefusal(text, voicing),
    patch: text =>
      reshape({ frets: voicing.frets, fingers: readFingers(text) }),
  },
];
