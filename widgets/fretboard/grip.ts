import { definingTones, inversionOf } from '../../theory/chords/tones';
import { isAt, STRINGS } from '../../theory/neck';
import { mod12, pitchClass } from '../../theory/notes';
import type { Chord } from '../../theory/types';
import { guitarVoicings } from '../../theory/voicings';
import { fingeringOf } from '../../theory/voicings/fingering';
import { MUTED } from '../../theory/voicings/frets';
import type { Mark } from './chart';
import { patternOf, type Config } from './config';

/** Frets between the index and the little finger of a hand at ease. */
const REACH = 3;

const COSTS = { lostTone: 40, otherBass: 20, gap: 3, idleString: 2, fret: 1 };

/** Whether a mark can be a grip's next note. One string in all may be skipped. */
const canJoin = (grip: Mark[], mark: Mark, capo: number) =>
  grip[0].string - mark.string <= grip.length + 1 &&
  mark.midi > grip[0].midi &&
  grip.every(
    ({ fret }) =>
      Math.min(fret, mark.fret) === capo || Math.abs(fret - mark.fret) <= REACH,
  );

/** The fullest and lowest shape of a chord that one hand can hold among some marks, in any tuning. */
function searchGrip(marks: Mark[], chord: Chord, capo: number) {
  let grips: Mark[][] = [];
  for (const string of STRINGS) {
    const own = marks.filter(mark => mark.string === string);
    const longer = own
      .filter(({ midi }) => inversionOf(chord, midi) >= 0)
      .flatMap(mark =>
        grips
          .filter(grip => canJoin(grip, mark, capo))
          .map(grip => [...grip, mark]),
      );
    grips = [...grips, ...own.map(mark => [mark]), ...longer];
  }

  const needs = definingTones(chord).map(tones =>
    tones.map(tone => tone.pitchClass),
  );
  const bass = pitchClass(chord.bass);
  function costOf(grip: Mark[]) {
    const [first, last] = [grip[0], grip[grip.length - 1]];
    const lost = needs.filter(
      pitches => !grip.some(({ midi }) => pitches.includes(mod12(midi))),
    );
    return (
      COSTS.lostTone * lost.length +
      COSTS.otherBass * Number(mod12(first.midi) !== bass) +
      COSTS.gap * (first.string - last.string + 1 - grip.length) +
      COSTS.idleString * (STRINGS.length - grip.length) +
      COSTS.fret * Math.max(...grip.map(({ fret }) => fret))
    );
  }
  const fretsOf = (grip: Mark[]) =>
    STRINGS.map(string => {
      const held = grip.find(mark => mark.string === string);
      return held ? held.fret - capo : MUTED;
    });
  return (
    grips
      .map(grip => ({ grip, cost: costOf(grip) }))
      .sort((a, b) => a.cost - b.cost)
      .find(({ grip }) => fingeringOf(fretsOf(grip)))?.grip ?? []
  );
}

/** The notes of a chord as a hand would hold it on some marks, in the order of a downstroke. */
export function gripNotes(marks: Mark[], chord: Chord, config: Config) {
  const { tuning, capo } = config;
  const isPlainNeck =
    tuning === 'standard' && !capo && patternOf(config) === 'neck';
  const usual = (isPlainNeck ? guitarVoicings(chord.symbol) : []).find(
    ({ frets }) =>
      frets.every(
        (fret, index) =>
          fret === MUTED || marks.some(isAt({ string: STRINGS[index], fret })),
      ),
  );
  return usual?.notes ?? searchGrip(marks, chord, capo).map(({ midi }) => midi);
}
