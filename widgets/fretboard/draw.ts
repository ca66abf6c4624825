import { rect } from '../../drawing/paths';
import type { Drawing, Shape } from '../../drawing/types';
import { LAST_FRET, spanOf, type Position, type Span } from '../../theory/neck';
import type { Action, Frame, Scene } from '../kind';
import { annotate } from './annotate';
import { boardOf, type Board } from './board';
import { chartOf, type Mark } from './chart';
import { patternOf, type Config } from './config';

const NOTICE_HEIGHT = 16;
const THUMBNAIL_FRETS = 6;

/** A few frets from where the marks begin. */
function closeUp([from, to]: Span, marks: Mark[]): Span {
  const first = Math.min(
    ...marks.map(({ fret }) => fret - 1),
    to - THUMBNAIL_FRETS + 1,
  );
  const start = marks.length > 0 ? Math.max(from, first) : from;
  return [start, Math.min(to, start + THUMBNAIL_FRETS - 1)];
}

/** The stretch of neck that some positions take up. */
function regionOf(board: Board, positions: Position[]) {
  const [low, high] = spanOf(positions.map(({ fret }) => fret));
  return board.between([0.45, 6.55], [low - 0.5, high + 0.5]);
}

/** A tint under a shape or box. */
function tintOf(board: Board, marks: Mark[]): Shape[] {
  const inShape = marks.filter(({ own }) => !own);
  return inShape.length > 0
    ? [{ d: rect(regionOf(board, inShape), 8), fill: 'accent', opacity: 0.2 }]
    : [];
}

/** The middle of the marks if they all fit the card, and otherwise their end at the nut. */
function focusOf(
  board: Board,
  marks: Mark[],
  room: number,
  leftHanded: boolean,
) {
  const { x, width } = regionOf(board, marks.length > 0 ? marks : board.cells);
  const inset = Math.min(width, room) / 2;
  return leftHanded ? x + width - inset : x + inset;
}

const uncoloured = (mark: Mark): Mark => ({
  ...mark,
  tone: { ...mark.tone, role: 'other' },
});

function noticeOf(
  { show, own }: Config,
  chart: ReturnType<typeof chartOf>,
  { editable }: Frame,
) {
  if (chart.partial) {
    return `partial: goes on past fret ${LAST_FRET}`;
  }
  if (chart.marks.length > 0) {
    return '';
  }
  return editable && show === 'dots' && !own
    ? 'Place your dots in Settings'
    : 'No notes on these frets and strings';
}

export function draw(
  config: Config,
  scene: Scene,
  frame: Frame,
): Drawing<Action> {
  const { strings, tuning, capo, own } = config;
  const { leftHanded } = scene;
  const { use } = frame;
  const chart = chartOf(config, scene);
  const asking = use === 'question';
  // Nobody could guess a teacher's own dots, so those are given, to be named.
  const given = own || frame.reversed ? chart.marks : [];
  const marks = asking ? given.map(uncoloured) : chart.marks;
  const shown = frame.answers && own ? 'note' : config.labels;
  const labels = asking ? 'none' : shown;
  const notice =
    asking || use === 'thumbnail' ? '' : noticeOf(config, chart, frame);
  const foot = notice ? NOTICE_HEIGHT : 0;
  const frets =
    use === 'thumbnail' ? closeUp(config.frets, marks) : config.frets;
  const room = { width: frame.width, height: frame.height - foot, use };
  const board = boardOf({ frets, strings, tuning, capo, leftHanded, ...room });
  const { width, height } = board.size;
  const { shapes, spots } = annotate(board, marks, { labels, capo }, scene);
  const noticeAtRight = chart.partial !== leftHanded;
  return {
    width,
    height: height + foot,
    traced: true,
    shapes: [
      ...board.shapes,
      ...(patternOf(config) === 'neck' ? [] : tintOf(board, marks)),
      ...shapes,
      {
        text: notice,
        x: noticeAtRight ? width - 16 : 16,
        y: height + 4,
        anchor: noticeAtRight ? 'end' : 'start',
        size: 12,
        fill: 'caution',
      },
    ],
    spots: use === 'screen' ? spots : [],
    overlay: board.overlay,
    focusX: focusOf(board, marks, frame.width, leftHanded),
  };
}
