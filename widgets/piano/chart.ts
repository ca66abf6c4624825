import { toneIn } from '../../theory/chords';
import { everyIn, type Span } from '../../theory/neck';
import { midiOf, mod12, pitchClass } from '../../theory/notes';
import { hasFingering, scaleFingers } from '../../theory/scaleFingers';
import { scaleRun, scaleTones } from '../../theory/scales';
import type { Key, Tone } from '../../theory/types';
import { pianoVoicing, pianoVoicings } from '../../theory/voicings';
import { chosenChord } from '../chordChoice';
import { toneAt } from '../tones';
import { REGISTER_RANGE, type Config } from './config';

const TOP_KEY = 108;

export interface KeyMark {
  midi: number;
  tone: Tone;
  finger?: number;
}

export const canFinger = ({ show }: Config, key: Key) =>
  show === 'chord' || (show === 'scale' && hasFingering(key.scale));

export const isFingered = (config: Config, key: Key) =>
  config.labels === 'finger' && canFinger(config, key);

/** The chosen voicing, with the others of its form. A chord too big for any is stacked as it is spelled. */
export function voicingOf(config: Config, key: Key) {
  const chord = chosenChord(config, key);
  const listed = pianoVoicings(chord.symbol);
  const stacked = chord.tones.map(
    ({ semitones }) => midiOf(chord.root, 4) + semitones,
  );
  const all = listed.length > 0 ? listed : [pianoVoicing(chord, stacked)];
  const { form } = all.find(it => it.form === config.form) ?? all[0];
  const alike = all.filter(it => it.form === form);
  return { chord, all, alike, voicing: alike[config.inversion] ?? alike[0] };
}

/** Moves notes into the register. The keyboard grows to hold them, but never past a piano's top key. */
function inRegister(notes: number[], register: number, octaves: number) {
  const aboveC = notes.map(note => note - notes[0] + mod12(notes[0]));
  const reach = Math.max(12 * octaves, ...aboveC);
  const low = Math.min(
    midiOf('C', register),
    TOP_KEY - 12 * Math.ceil(reach / 12),
  );
  const range: Span = [low, low + reach];
  return { range, notes: aboveC.map(note => low + note) };
}

function chordChart(config: Config, key: Key) {
  const { chord, voicing } = voicingOf(config, key);
  // A left hand plays below the register.
  const register = Math.max(
    config.register - Math.sign(voicing.left),
    REGISTER_RANGE.min,
  );
  const { range, notes } = inRegister(voicing.notes, register, config.octaves);
  const fingers = isFingered(config, key) ? voicing.fingers : [];
  const marks = notes.map((midi, index): KeyMark => ({
    midi,
    tone: toneIn(chord, midi),
    finger: fingers[index],
  }));
  return { range, notes, marks };
}

/** Fingers go from root to root. Other labels cover the keyboard, and the whole octaves on it are played. */
function scaleChart(config: Config, key: Key) {
  const root = pitchClass(key.root);
  const fingered = isFingered(config, key);
  const octaves =
    fingered || root === 0 ? config.octaves : Math.max(1, config.octaves - 1);
  const { range, notes } = inRegister(
    scaleRun(key, root, octaves),
    config.register,
    config.octaves,
  );
  const fingers = fingered ? scaleFingers(key, config.hand, octaves) : [];
  const tones = config.show === 'scale' ? scaleTones(key) : [];
  const marks = (fingered ? notes : everyIn(range)).flatMap(
    (midi, index): KeyMark[] => {
      const tone = toneAt(tones, midi);
      return tone ? [{ midi, tone, finger: fingers[index] }] : [];
    },
  );
  return { range, notes, marks };
}

/** The keys that are drawn, those that are marked, and the rising notes that are played. */
export const chartOf = (config: Config, key: Key) =>
  config.show === 'chord' ? chordChart(config, key) : scaleChart(config, key);
