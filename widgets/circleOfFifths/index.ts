import { keyName } from '../../theory/keys';
import { MOST_CHORDS, readProgression } from '../../theory/progression/read';
import { wordRefusal } from '../../theory/progression/refusal';
import { fieldsOf, INSTRUMENT_LABELS } from '../fields';
import type { Field, Scene, WidgetKind } from '../kind';
import { TEMPO_RANGE } from '../schemas';
import {
  BEATS,
  CHORD_LABELS,
  NAME_LIMIT,
  schema,
  TYPED_LIMIT,
  type Config,
} from './config';
import { drawCircle } from './draw';
import { phraseOf, progressionOf, rehear, retype, seedsOf } from './music';

const PROBLEMS_SHOWN = 3;

function progressionFields(config: Config, scene: Scene) {
  const { key } = scene;
  const { text, unread, numbered, likelier } = progressionOf(config, scene);
  const fields: Field<Config>[] = [
    {
      kind: 'text',
      format: 'chart',
      label: 'Progression',
      hint: 'Chords, numerals or Nashville numbers, a bar each. Chords between | marks share a bar, % repeats a bar and x2 a line.',
      placeholder: 'C Am F G, or ii7 V7 Imaj7',
      limit: TYPED_LIMIT,
      value: text,
      patch: progression => ({ progression, typedIn: key }),
      refusal: typed =>
        readProgression(typed, key).tooLong
          ? `A progression can have ${MOST_CHORDS} chords, repeats included. This one has more.`
          : undefined,
    },
  ];
  if (unread.length > 0) {
    const lines = [...new Set(unread)]
      .slice(0, PROBLEMS_SHOWN)
      .flatMap(word => wordRefusal(word, numbered) ?? []);
    fields.push({
      kind: 'problems',
      label: 'Left out of the progression',
      lines,
    });
  }
  if (likelier) {
    const option = {
      label: `Use ${keyName(likelier)}`,
      value: rehear(text, key, likelier),
    };
    fields.push({ kind: 'actions', label: 'Likeliest key', options: [option] });
  }
  return fields;
}

export const circleOfFifths: WidgetKind<Config> = {
  name: 'Circle of fifths',
  summary: 'A key’s chords, numerals and progressions',
  help: 'Each step clockwise goes up a fifth and adds a sharp, so neighbouring keys share most of their chords. Major keys are outside, each with its relative minor inside. Tap a key to see its chords: capital numerals are major, small ones minor, and ° is diminished. Tap or type chords into a progression, and it moves with the key.',
  keyed: true,
  size: { w: 4, h: 16, minW: 3, minH: 9 },
  schema,
  heading: ({ name }) => ({ title: name.trim() || 'Circle of fifths' }),
  fields(config, scene) {
    const { choice, number, toggle } = fieldsOf(config);
    return [
      choice('chords', 'Chords', CHORD_LABELS),
      ...progressionFields(config, scene),
      {
        kind: 'text',
        format: 'line',
        label: 'Name',
        placeholder: 'Verse, Bridge or a song',
        limit: NAME_LIMIT,
        value: config.name,
        patch: name => ({ name }),
      },
      number('tempo', 'Tempo', TEMPO_RANGE),
      number('beats', 'Beats per bar', BEATS),
      toggle('loop', 'Loop'),
      choice('instrument', 'Sound', INSTRUMENT_LABELS),
      choice('voicing', 'Voicing', {
        open: config.instrument === 'guitar' ? 'Open shapes' : 'Root position',
        smooth: 'Smoothest',
      }),
    ];
  },
  draw: drawCircle,
  phrase: phraseOf,
  task: () => 'Complete the circle, then name the chord for each numeral',
  commands: (config, scene) => [
    {
      label: 'Lay out as chord widgets',
      value: [{ type: 'addWidgets', seeds: seedsOf(config, scene) }],
    },
    ...(config.progression
      ? [{ label: 'Clear the progression', value: [retype('', scene.key)] }]
      : []),
  ],
};
