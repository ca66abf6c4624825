import { chordFields } from '../chordChoice';
import { capitalised, fieldsOf, STROKE_LABELS } from '../fields';
import type { Field, Scene } from '../kind';
import { TONE_LABELS } from '../tones';
import { canFinger, isFingered, voicingOf } from './chart';
import {
  HAND_LABELS,
  KEY_LABELS,
  OCTAVES_RANGE,
  REGISTER_RANGE,
  SHOW_LABELS,
  type Config,
} from './config';
import { turnName } from './words';

function voicingFields(config: Config, { key }: Scene) {
  const { chord, all, alike, voicing } = voicingOf(config, key);
  const { form = config.form } = voicing;
  const { choice, numbered } = fieldsOf({
    ...config,
    form,
    inversion: alike.indexOf(voicing),
  });
  const forms = Object.fromEntries(
    all.flatMap(it => it.form ?? []).map(name => [name, capitalised(name)]),
  );
  return [
    alike.length < all.length && choice('form', 'Voicing', forms),
    alike.length > 1 &&
      numbered(
        'inversion',
        'Inversion',
        { min: 0, max: alike.length - 1 },
        index => capitalised(turnName(chord, alike[index])),
      ),
    choice('stroke', 'Play as', STROKE_LABELS),
  ];
}

export function fields(config: Config, scene: Scene): Field<Config>[] {
  const { show } = config;
  const offered = canFinger(config, scene.key) ? KEY_LABELS : TONE_LABELS;
  const labels = config.labels in offered ? config.labels : 'note';
  const { choice, numbered } = fieldsOf({ ...config, labels });
  return [
    choice('show', 'Show', SHOW_LABELS),
    ...(show === 'chord'
      ? [...chordFields(config, scene), ...voicingFields(config, scene)]
      : []),
    show !== 'keys' && choice('labels', 'Labels', offered),
    show === 'scale' &&
      isFingered(config, scene.key) &&
      choice('hand', 'Hand', HAND_LABELS),
    numbered('register', 'Register', REGISTER_RANGE, octave => `C${octave}`),
    numbered('octaves', 'Octaves', OCTAVES_RANGE),
  ].filter(field => field !== false);
}
