import { button, buttonOutline, FINGERTIP, fitted } from '../../drawing/button';
import { middleOf } from '../../drawing/paths';
import type { Spot } from '../../drawing/types';
import type { Paint } from '../../Palette';
import { chordKey, isBlues } from '../../theory/diatonic';
import { keyName } from '../../theory/keys';
import { spoken } from '../../theory/notes';
import { MOST_CHORDS } from '../../theory/progression/read';
import type { Action, Frame, Scene } from '../kind';
import { TEMPO_RANGE } from '../schemas';
import { keyRows, progressionRows } from './chordRows';
import type { Config } from './config';
import { configure, progressionOf, rehear } from './music';
import type { Row } from './part';
import { TILE_HEIGHT, tileRow, type Group } from './tiles';

const TEMPO_STEP = 6;

type Control = Pick<Spot<Action>, 'name' | 'actions' | 'selected'> & {
  text?: string;
};

const caption = (text: string, fill: Paint = 'inkMuted'): Row => ({
  height: 26,
  draw: ({ x, y, width }) => ({
    shapes: [
      fitted(
        { x: x + 3, y: y + 15, text, size: 13, fill, anchor: 'start' },
        width - 6,
      ),
    ],
  }),
});

const buttons = (...controls: Control[]): Row => ({
  height: FINGERTIP + 4,
  draw({ x, y, width }) {
    const size = { width: width / controls.length, height: FINGERTIP };
    const spots = controls.map((control, index) => ({
      ...control,
      ...size,
      x: x + index * size.width,
      y: y + 4,
    }));
    return {
      shapes: spots.flatMap(spot => button(spot, spot.text ?? spot.name)),
      spots,
    };
  },
});

const setTempo = (tempo: number) =>
  configure({
    tempo: Math.max(TEMPO_RANGE.min, Math.min(tempo, TEMPO_RANGE.max)),
  });

function controlRows(config: Config, scene: Scene, editable = false): Row[] {
  const { editing, loop, tempo } = config;
  const { text, chords, unread, likelier } = progressionOf(config, scene);
  const edit = {
    selected: editing,
    actions: [configure({ editing: !editing })],
  };
  const rows = [
    unread.length > 0 &&
      caption(
        `Some chords can’t be read.${editable ? ' Open Settings.' : ''}`,
        'danger',
      ),
    editing &&
      chords.length >= MOST_CHORDS &&
      caption(`A progression can have ${MOST_CHORDS} chords.`, 'danger'),
    chords.length === 0
      ? buttons({ ...edit, name: editing ? 'Done' : 'Tap in a progression' })
      : buttons(
          { ...edit, name: editing ? 'Done' : 'Edit' },
          {
            name: 'Loop',
            selected: loop,
            actions: [configure({ loop: !loop })],
          },
          { name: 'Slower', actions: [setTempo(tempo - TEMPO_STEP)] },
          { name: 'Faster', actions: [setTempo(tempo + TEMPO_STEP)] },
        ),
    likelier &&
      !editing &&
      buttons({
        name: `Sounds like ${spoken(likelier.root)} ${likelier.scale}: use that key`,
        text: `Sounds like ${keyName(likelier)}: use that key`,
        actions: rehear(text, scene.key, likelier),
      }),
  ];
  return rows.filter(row => !!row);
}

/** Holds the place of the first bars, so that nothing moves under the finger that adds them. */
const emptyBars = (editable = false): Row => ({
  height: TILE_HEIGHT,
  draw(slot) {
    const box = { ...slot, height: TILE_HEIGHT };
    const text = `Tap the chords above${editable ? ', or type in Settings' : ''}`;
    return {
      shapes: [
        { d: buttonOutline(box), stroke: 'line', dashed: true },
        fitted(
          { ...middleOf(box), text, size: 14, fill: 'inkMuted' },
          box.width - 24,
        ),
      ],
    };
  },
});

/** What stands under or beside the circle, from the top down. */
export function panelRows(
  config: Config,
  scene: Scene,
  { width, use, editable }: Omit<Frame, 'height'>,
): Row[] {
  const { key } = scene;
  const { editing } = config;
  const toRow = (groups: Group[]) => tileRow(groups, use === 'question');
  const source = isBlues(key.scale) ? key : chordKey(key);
  const bars = progressionRows(config, scene, width).map(toRow);
  const detail =
    editing && bars.length > 0 ? 'tap one to remove it' : `${config.tempo} bpm`;
  const progression = [
    caption(`Progression · ${detail}`.toUpperCase()),
    ...(bars.length > 0 ? bars : [emptyBars(editable)]),
  ];
  return [
    caption(
      `Chords ${source === key ? 'in' : 'from'} ${keyName(source)}`.toUpperCase(),
    ),
    ...keyRows(config, scene, width).map(toRow),
    ...(editing || bars.length > 0 ? progression : []),
    ...(use === 'screen' ? controlRows(config, scene, editable) : []),
  ];
}
