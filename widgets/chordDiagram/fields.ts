import { nameChord } from '../../theory/chords';
import { withSigns } from '../../theory/notes';
import type { Chord } from '../../theory/types';
import {
  isPlayable,
  shapeOf,
  traitsOf,
  voicingsOf,
  type Voicing,
} from '../../theory/voicings';
import { writeFrets } from '../../theory/voicings/frets';
import { chordFields } from '../chordChoice';
import { fieldsOf, STROKE_LABELS } from '../fields';
import type { Field, Scene } from '../kind';
import {
  BEST_COUNT,
  LABELS,
  placeOf,
  shownBy,
  withOwnShape,
  withVoicing,
  type ChordConfig,
} from './config';
import type { Parts, Reshape } from './parts';

const NAMES_SHOWN = 4;

const only = <T>(wanted: boolean, item: T) => (wanted ? [item] : []);

function voicingFields(
  shown: Voicing,
  config: ChordConfig,
  { key }: Scene,
): Field<ChordConfig>[] {
  const { offered, index, total } = placeOf(shown, config.all);
  const options = offered.map((voicing, place) => {
    const frets =
      voicing.instrument === 'guitar' ? [writeFrets(voicing.frets)] : [];
    return {
      value: String(place),
      label: `${place + 1}. ${[...traitsOf(voicing), ...frets].join(', ')}`,
    };
  });
  return [
    {
      kind: 'choice',
      label: 'Voicing',
      options: [
        ...only(index < 0, { value: '-1', label: 'Own shape' }),
        ...options,
      ],
      value: String(index),
      patch: place => withVoicing(offered[Number(place)] ?? shown, key),
    },
    ...only(
      total > BEST_COUNT,
      fieldsOf(config).toggle('all', `Offer all ${total} voicings`),
    ),
  ];
}

export function ownShapeFields(
  parts: Parts,
  chord: Chord,
  voicing: Voicing,
  scene: Scene,
): Field<ChordConfig>[] {
  const { key, accidentals, leftHanded } = scene;
  const reshape: Reshape = shape => withOwnShape(shape, chord, scene);
  const names = nameChord(voicing.notes, accidentals, key).slice(
    0,
    NAMES_SHOWN,
  );
  return [
    {
      ...parts.editor,
      kind: 'drawing',
      label: 'Shape',
      draw: frame =>
        parts.editor.draw(
          { chord, voicing, labels: 'note', leftHanded },
          frame,
          reshape,
        ),
    },
    ...(parts.fields?.(voicing, reshape) ?? []),
    ...only<Field<ChordConfig>>(!isPlayable(voicing), {
      kind: 'problems',
      label: 'Hard to play',
      lines: ['No usual fingering reaches all these notes.'],
    }),
    ...only<Field<ChordConfig>>(names.length > 1, {
      kind: 'actions',
      label: 'Call this shape',
      options: names.map(name => ({
        label: withSigns(name),
        value: [
          { type: 'configure', patch: withVoicing({ ...voicing, name }, key) },
        ],
      })),
    }),
  ];
}

export function displayFields(config: ChordConfig) {
  const { choice } = fieldsOf(config);
  return [
    choice('labels', 'Labels', LABELS),
    choice('stroke', 'Play as', STROKE_LABELS),
  ];
}

export function diagramFields(
  parts: Parts,
  config: ChordConfig,
  scene: Scene,
): Field<ChordConfig>[] {
  const { chord, voicing } = shownBy(parts.instrument, config, scene.key);
  const withUsualShape = ({ symbol }: Chord) => {
    const [usual] = voicingsOf(parts.instrument, symbol);
    return { shape: usual && shapeOf(usual) };
  };
  return [
    ...chordFields(config, scene, withUsualShape),
    ...(voicing ? voicingFields(voicing, config, scene) : []),
    ...displayFields(config),
    ...(voicing ? ownShapeFields(parts, chord, voicing, scene) : []),
  ];
}
