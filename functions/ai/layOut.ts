import type { Content } from '../../model/content';
import { placeSeeds } from '../../model/grid';
import { LIMITS } from '../../model/limits';
import { notes } from '../../model/starters/starter';
import { pentatonicBox } from '../../theory/caged';
import { isMinor, keyName } from '../../theory/keys';
import { LAST_FRET } from '../../theory/neck';
import type { Key } from '../../theory/types';
import { NAME_LIMIT } from '../../widgets/circleOfFifths/config';
import type { Seed } from '../../widgets/kind';
import { band, bands } from './bands';
import { diagramsOf } from './diagrams';
import { plain } from './prose';
import { chordsOf, type Brief } from './tasks';

const TIPS = { most: 5, longest: 240 };
const DIAGRAMS_ABREAST = { guitar: 6, piano: 4 };
const SECTIONS_ABREAST = 3;
/** The scales that a pentatonic box can stand for. */
const BOXED = /^(major|minor|blues)/;

const CAVEAT =
  "*These chords are a suggestion from AI. A song's own may differ, so check them by ear.*";

function progressionsOf(brief: Brief): Seed[] {
  const { key, tempo, beats, instrument, level, sections } = brief;
  const rich = chordsOf(brief).every(chord => chord.notes.length > 3);
  return sections.map(({ name, bars }, index) => ({
    type: 'circleOfFifths',
    config: {
      name: plain(name, NAME_LIMIT) || `Part ${index + 1}`,
      chords: rich ? 'sevenths' : 'triads',
      progression: `| ${bars.map(bar => bar.join(' ')).join(' | ')} |`,
      typedIn: key,
      tempo,
      beats,
      loop: true,
      instrument,
      voicing: level === 'advanced' ? 'smooth' : 'open',
    },
  }));
}

/** Box 1, or box 4 in a key where box 1 runs off the neck. */
function firstBox({ root, scale }: Key) {
  const quality = isMinor(scale) ? 'minor' : 'major';
  const places = pentatonicBox(1, { root, quality });
  return places.every(({ fret }) => fret <= LAST_FRET) ? 1 : 4;
}

function soloOf({ key, instrument, level }: Brief): Seed {
  const boxed =
    instrument === 'guitar' && level === 'beginner' && BOXED.test(key.scale);
  return {
    type: instrument === 'guitar' ? 'fretboard' : 'piano',
    caption: 'A scale to solo with',
    config: {
      labels: level === 'advanced' ? 'degree' : 'note',
      ...(boxed && { pattern: 'box', box: firstBox(key) }),
    },
  };
}

function notesOf({ tips, tempo, level, instrument }: Brief) {
  const kept = tips.map(tip => plain(tip, TIPS.longest)).filter(Boolean);
  return notes('Practice', 4, 7, [
    `**${tempo} bpm**, for ${level} ${instrument}.`,
    '',
    ...kept.slice(0, TIPS.most).map(tip => `- ${tip}`),
    '',
    CAVEAT,
  ]);
}

function seedsOf(brief: Brief) {
  const { key, instrument } = brief;
  const progressions = progressionsOf(brief);
  const practice = notesOf(brief);
  const solo = { ...soloOf(brief), w: 8 };
  return [
    bands(diagramsOf(brief), DIAGRAMS_ABREAST[instrument], key),
    progressions.length === 1
      ? band([{ ...progressions[0], w: 8, h: 12 }, practice], key)
      : bands(progressions, SECTIONS_ABREAST, key),
    band([solo, { type: 'keySignature', w: 4 }], key),
    progressions.length === 1 ? [] : bands([practice], 1, key),
  ].flat();
}

/** A dashboard of full-width bands: chords, progressions, then the scale and its signature. */
export const layOut = (brief: Brief, newId: () => string): Content => ({
  title: plain(brief.title, LIMITS.title) || `Song in ${keyName(brief.key)}`,
  key: brief.key,
  widgets: placeSeeds([], seedsOf(brief), newId),
});
