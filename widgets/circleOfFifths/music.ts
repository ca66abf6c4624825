import { cached } from '../../theory/cached';
import { diatonicChords } from '../../theory/diatonic';
import { SPREADS, type Phrase } from '../../theory/phrase';
import { likeliestKey } from '../../theory/progression/likeliestKey';
import { chordsIn, readProgression } from '../../theory/progression/read';
import { voiceChords } from '../../theory/progression/voiceLeading';
import { restate, transposeText } from '../../theory/progression/write';
import type { Accidentals, Chord, Instrument, Key } from '../../theory/types';
import { chordSeed } from '../chordSeed';
import type { Action, Scene } from '../kind';
import type { Config } from './config';

const follow = cached(
  (
    typed: string,
    fromRoot: string,
    fromScale: string,
    root: string,
    scale: string,
    accidentals: Accidentals,
  ) => {
    const key = { root, scale };
    const text = transposeText(
      typed,
      { root: fromRoot, scale: fromScale },
      key,
    );
    const read = readProgression(text, key);
    const chords = chordsIn(read.bars.flat());
    return {
      ...read,
      text,
      chords,
      likelier: likeliestKey(chords, key, accidentals),
    };
  },
);

/** The progression as it stands in the key that is shown. */
export function progressionOf(config: Config, { key, accidentals }: Scene) {
  const { progression, typedIn = key } = config;
  return follow(
    progression,
    typedIn.root,
    typedIn.scale,
    key.root,
    key.scale,
    accidentals,
  );
}

export const keyChords = ({ chords }: Config, { root, scale }: Key) =>
  diatonicChords(root, scale, chords === 'triads' ? 3 : 4);

export const configure = (patch: Partial<Config>): Action => ({
  type: 'configure',
  patch,
});

export const retype = (progression: string, typedIn: Key) =>
  configure({ progression, typedIn });

/** Changes the key and leaves the chords where they are. */
export const rehear = (text: string, from: Key, to: Key): Action[] => [
  { type: 'setKey', key: to },
  retype(restate(text, from, to), to),
];

export const voice = ({ instrument, voicing }: Config, chords: Chord[]) =>
  voiceChords(
    chords.map(({ symbol }) => symbol),
    instrument,
    voicing === 'smooth',
  );

const spreadOn = (instrument: Instrument) =>
  instrument === 'guitar' ? SPREADS.strum : SPREADS.block;

export const playChord = (
  instrument: Instrument,
  notes: number[] = [],
): Action => ({
  type: 'play',
  phrase: {
    instrument,
    steps: [{ at: 0, notes, spread: spreadOn(instrument) }],
  },
});

/** The progression, or without one the key's chords, two beats each. A step's cue is its index. */
export function phraseOf(config: Config, scene: Scene): Phrase {
  const { instrument, tempo, beats, loop } = config;
  const typed = progressionOf(config, scene).bars.map(bar =>
    bar.map(({ chord }) => chord),
  );
  const bars: (Chord | null)[][] =
    typed.length > 0 ? typed : keyChords(config, scene.key).map(it => [it]);
  const seconds = ((bars === typed ? beats : 2) * 60) / tempo;
  const voicings = voice(
    config,
    bars.flat().filter(chord => !!chord),
  );
  const steps = bars
    .flatMap((bar, number) =>
      bar.flatMap((chord, place) =>
        chord
          ? {
              at: (number + place / bar.length) * seconds,
              length: seconds / bar.length,
            }
          : [],
      ),
    )
    .map((timing, index) => ({
      ...timing,
      notes: voicings[index]?.notes ?? [],
      spread: spreadOn(instrument),
      cue: String(index),
    }));
  return {
    instrument,
    steps,
    loop: loop && bars === typed ? bars.length * seconds : undefined,
  };
}

/** A chord widget for each different chord, in the voicing that is first played. */
export function seedsOf(config: Config, scene: Scene) {
  const { instrument } = config;
  const { chords } = progressionOf(config, scene);
  const wanted = chords.length > 0 ? chords : keyChords(config, scene.key);
  const symbols = wanted.map(({ symbol }) => symbol);
  const voicings = voice(config, wanted);
  return [...new Set(symbols)].map(symbol => {
    const voicing = voicings[symbols.indexOf(symbol)];
    return chordSeed(
      voicing?.instrument ?? instrument,
      symbol,
      scene.key,
      voicing,
    );
  });
}
