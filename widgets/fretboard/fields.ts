import { CAGED_SHAPES } from '../../theory/caged';
import { TUNINGS } from '../../theory/neck';
import { chordFields } from '../chordChoice';
import { fieldsOf, STROKE_LABELS, type Range } from '../fields';
import type { Field, Scene } from '../kind';
import { TONE_LABELS } from '../tones';
import { subjectOf } from './chart';
import {
  BOX_RANGE,
  CAPO_RANGE,
  FRET_RANGE,
  patternsFor,
  SHOW_LABELS,
  showsChord,
  STRING_RANGE,
  type Config,
} from './config';
import { drawDotEditor } from './dotEditor';
import { shapeName } from './words';

function patternFields(config: Config, scene: Scene): Field<Config>[] {
  const { pattern, triad } = subjectOf(config, scene);
  const { choice, numbered } = fieldsOf({ ...config, pattern });
  const offered = patternsFor(config);
  const shapes = Object.fromEntries(
    CAGED_SHAPES.map(shape => [shape, shapeName(shape, triad)]),
  );
  const further = {
    neck: [],
    caged: [choice('shape', 'Shape', shapes)],
    box: [numbered('box', 'Box', BOX_RANGE)],
  };
  return offered.caged
    ? [choice('pattern', 'Position', offered), ...further[pattern]]
    : [];
}

/** The two ends of a window. One that passes the other takes it along. */
function spanFields(
  config: Config,
  name: 'frets' | 'strings',
  noun: string,
  range: Range,
): Field<Config>[] {
  const [from, to] = config[name];
  return [
    {
      kind: 'number',
      label: `First ${noun}`,
      value: from,
      patch: value => ({ [name]: [value, Math.max(value, to)] }),
      ...range,
    },
    {
      kind: 'number',
      label: `Last ${noun}`,
      value: to,
      patch: value => ({ [name]: [Math.min(from, value), value] }),
      ...range,
    },
  ];
}

function dotFields(config: Config, scene: Scene): Field<Config>[] {
  const editor: Field<Config> = {
    kind: 'drawing',
    label: 'Your own dots',
    hint: 'Tap a fret to place a dot, or a dot to hide it. Scroll sideways for more frets. Your dots move with the key.',
    height: 240,
    draw: frame => drawDotEditor(config, scene, frame),
  };
  const reset: Field<Config> = {
    kind: 'actions',
    label: 'Start again',
    options: [
      {
        label: 'Reset dots',
        value: [{ type: 'configure', patch: { own: null } }],
      },
    ],
  };
  return config.own ? [editor, reset] : [editor];
}

export function fields(config: Config, scene: Scene): Field<Config>[] {
  const { choice, number } = fieldsOf(config);
  const tunings = Object.fromEntries(
    Object.entries(TUNINGS).map(([id, { name }]) => [id, name]),
  );
  return [
    choice('show', 'Show', SHOW_LABELS),
    ...(showsChord(config)
      ? [
          ...chordFields(config, scene),
          choice('stroke', 'Play as', STROKE_LABELS),
        ]
      : []),
    ...patternFields(config, scene),
    choice('labels', 'Labels', TONE_LABELS),
    ...dotFields(config, scene),
    ...spanFields(config, 'frets', 'fret', FRET_RANGE),
    ...spanFields(config, 'strings', 'string', STRING_RANGE),
    choice('tuning', 'Tuning', tunings),
    number('capo', 'Capo', CAPO_RANGE),
  ];
}
