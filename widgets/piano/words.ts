import { toneIn } from '../../theory/chords';
import { keyName } from '../../theory/keys';
import { withSigns } from '../../theory/notes';
import type { Chord } from '../../theory/types';
import type { PianoVoicing } from '../../theory/voicings';
import { inversionName } from '../../theory/voicings/words';
import type { Scene } from '../kind';
import { isFingered, voicingOf } from './chart';
import type { Config } from './config';

const OCTAVES = ['one octave', 'two octaves', 'three octaves', 'four octaves'];

/** What tells a voicing from the others of its form. */
export const turnName = (
  chord: Chord,
  { form, inversion, notes }: PianoVoicing,
) =>
  form === 'close'
    ? inversionName(inversion)
    : notes.map(midi => withSigns(toneIn(chord, midi).degree)).join('–');

export function heading(config: Config, { key }: Scene) {
  if (config.show === 'chord') {
    const { chord, voicing } = voicingOf(config, key);
    return {
      title: `${withSigns(chord.symbol)} chord`,
      detail: turnName(chord, voicing),
    };
  }
  const hand = isFingered(config, key) ? `${config.hand} hand · ` : '';
  return {
    title: config.show === 'scale' ? keyName(key) : 'Piano keyboard',
    detail: hand + OCTAVES[config.octaves - 1],
  };
}

export function task(config: Config, scene: Scene) {
  const { title, detail } = heading(config, scene);
  const verb = isFingered(config, scene.key)
    ? 'Write the finger numbers for'
    : 'Mark the notes of';
  return {
    scale: `${verb} ${title} (${detail})`,
    chord: `${verb} the ${title} (${detail})`,
    keys: 'Mark every C',
  }[config.show];
}

/** Asks for what the markers say, since that is what the answer key shows. */
export function reverseTask(config: Config, scene: Scene) {
  const { show, labels } = config;
  if (show === 'keys' || labels === 'none') {
    return undefined;
  }
  const { title, detail } = heading(config, scene);
  return isFingered(config, scene.key)
    ? `Write a finger number on each marked key (${title}, ${detail})`
    : `Name the marked ${labels === 'degree' ? 'degrees' : 'notes'} (${title})`;
}
