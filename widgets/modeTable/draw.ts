import { buttonOutline, fitted } from '../../drawing/button';
import { glow } from '../../drawing/markers';
import { textWidth } from '../../drawing/measure';
import { line, middleOf } from '../../drawing/paths';
import type { Drawing, Label, Shape, Spot } from '../../drawing/types';
import { modeIndex } from '../../theory/keys';
import type { Mode } from '../../theory/modes';
import { spoken, withSigns } from '../../theory/notes';
import { homeRoot, scaleTones } from '../../theory/scales';
import { capitalised } from '../fields';
import type { Action, Frame, Scene } from '../kind';
import { playNote, sounds } from '../scaleSound';
import { cueOf, playModes, rowsOf, type Config } from './config';

const MARGIN = 10;
const NARROWEST = 280;
const WITH_MOODS = 560;
const SHORTEST_ROW = 27;

const nameOf = (mode: Mode, { sharing }: Config) =>
  (sharing === 'notes' ? `${withSigns(mode.root)} ` : '') +
  capitalised(mode.scale);

/** The table's measures: a row of degree numbers, then a name, seven cells and, given room, a mood. */
function gridIn(frame: Frame, names: string[]) {
  const width =
    frame.use === 'screen' ? Math.max(NARROWEST, frame.width) : frame.width;
  const row = Math.max(
    SHORTEST_ROW,
    Math.min(Math.floor(frame.height / 7.8), width / 6),
  );
  const size = Math.round(Math.max(13, Math.min(row * 0.41, width / 29, 24)));
  const left =
    MARGIN +
    Math.max(...names.map(it => textWidth(it, size, 'bold'))) +
    size / 2;
  const moods = width >= WITH_MOODS ? size * 9 : 0;
  const column = (width - MARGIN - left - moods) / 7;
  return {
    width,
    height: row * 7.8,
    top: row * 0.7,
    row,
    size,
    left,
    column,
    moods,
  };
}

export function drawTable(
  config: Config,
  { key }: Scene,
  frame: Frame,
): Drawing<Action> {
  const { instrument, labels } = config;
  const modes = rowsOf(config, key);
  const { width, height, top, row, size, left, column, moods } = gridIn(
    frame,
    modes.map(mode => nameOf(mode, config)),
  );
  const rows = modes.map((mode, index) => ({
    mode,
    y: top + index * row,
    height: row,
  }));
  const cells = rows.flatMap(({ mode, ...band }) =>
    scaleTones(mode).map((tone, index) => ({
      mode,
      tone,
      cue: cueOf(mode, index),
      box: { ...band, x: left + index * column, width: column },
    })),
  );
  const quiet = { size: Math.round(size * 0.85), fill: 'inkMuted' } as const;

  function rowShapes({ mode, y }: (typeof rows)[number]): Shape[] {
    const isKey =
      mode.root === key.root && modeIndex(mode.scale) === modeIndex(key.scale);
    const name: Label = {
      x: MARGIN,
      y: y + row / 2,
      text: nameOf(mode, config),
      size,
      anchor: 'start',
    };
    return [
      { d: line(MARGIN, y, width - MARGIN, y), stroke: 'rule' },
      isKey ? { ...name, fill: 'accent', weight: 'bold' } : name,
      {
        ...name,
        ...quiet,
        x: left + 7 * column + size,
        text: moods ? mode.mood : '',
      },
    ];
  }

  function cellShapes({ mode, tone, box }: (typeof cells)[number]): Shape[] {
    const d = buttonOutline(box);
    const label = fitted(
      { ...middleOf(box), text: withSigns(tone[labels]), size },
      column - 7,
    );
    if (frame.use === 'question') {
      return [tone.role === 'root' ? label : { d, stroke: 'line' }];
    }
    return tone.degree === mode.colour
      ? [
          { d, fill: 'caution' },
          { ...label, fill: 'page' },
        ]
      : [label];
  }

  return {
    width,
    height,
    shapes: [
      ...cells.slice(0, 7).map(({ box }, index) => ({
        ...quiet,
        x: middleOf(box).x,
        y: top * 0.55,
        text: String(index + 1),
      })),
      ...rows.flatMap(rowShapes),
      ...cells.flatMap(cellShapes),
    ],
    spots: [
      ...rows.map(({ mode, ...band }): Spot<Action> => ({
        ...band,
        x: 0,
        width: left,
        name: `Play ${spoken(mode.root)} ${capitalised(mode.scale)}`,
        actions: [{ type: 'play', phrase: playModes(config, [mode]) }],
      })),
      ...cells.map(({ mode, tone, box }) => ({
        ...box,
        name: `${capitalised(mode.scale)}, ${spoken(tone.degree)}, ${spoken(tone.note)}${tone.degree === mode.colour ? ', colour note' : ''}`,
        actions: playNote(
          instrument,
          homeRoot(mode.root, instrument) + tone.semitones,
        ),
      })),
    ],
    overlay: heard =>
      cells
        .filter(({ cue, tone }) =>
          heard.cue ? cue === heard.cue : sounds(heard, tone.pitchClass),
        )
        .flatMap(({ box }) => glow(buttonOutline(box))),
    cueBox: cue => cells.find(cell => cell.cue === cue)?.box,
  };
}
