import { marker } from '../../drawing/markers';
import { sizeToFit } from '../../drawing/measure';
import { circle, middleOf, rect } from '../../drawing/paths';
import type { Drawing, Point, Shape } from '../../drawing/types';
import { nameInKey } from '../../theory/keys';
import { everyIn, isAt, LAST_FRET, spanOf, type Span } from '../../theory/neck';
import { mod12, spoken, withSigns } from '../../theory/notes';
import type { Action, Frame, Scene } from '../kind';
import { labelOf, markingOf } from '../tones';
import { boardOf, type Board } from './board';
import { chartOf, type Mark } from './chart';
import { patternOf, type Config } from './config';

const NOTICE_HEIGHT = 16;
const THUMBNAIL_FRETS = 6;

const faintMarker = (
  { x, y }: Point,
  radius: number,
  text: string,
): Shape[] => [
  { d: circle(x, y, radius * 0.82), fill: 'page', stroke: 'line', layer: 1 },
  {
    x,
    y,
    text,
    size: sizeToFit(text, Math.round(radius * 0.85), radius * 1.4),
    fill: 'inkMuted',
    layer: 1,
  },
];

/** A few frets from where the marks begin. */
function closeUp([from, to]: Span, marks: Mark[]): Span {
  const first = Math.min(
    ...marks.map(({ fret }) => fret - 1),
    to - THUMBNAIL_FRETS + 1,
  );
  const start = marks.length > 0 ? Math.max(from, first) : from;
  return [start, Math.min(to, start + THUMBNAIL_FRETS - 1)];
}

/** The stretch of neck that some marks take up. */
function regionOf(board: Board, marks: Mark[]) {
  const [low, high] = spanOf(marks.map(({ fret }) => fret));
  return board.between([0.45, 6.55], [low - 0.5, high + 0.5]);
}

function noticeOf(config: Config, chart: ReturnType<typeof chartOf>) {
  if (chart.marks.length === 0) {
    return config.show === 'dots' && !config.own
      ? 'Place your dots in Settings'
      : 'No notes on these frets and strings';
  }
  return chart.partial ? `partial: goes on past fret ${LAST_FRET}` : '';
}

/** A marker, or an open string's name, and a spot for every position. */
function annotate(board: Board, marks: Mark[], config: Config, scene: Scene) {
  const { radius } = board;
  const names = everyIn([0, 11]).map(pitch =>
    nameInKey(pitch, scene.key, scene.accidentals),
  );
  const shapes: Shape[] = [];
  const spots = board.cells.map(cell => {
    const { string, fret, centre, box, actions } = cell;
    const mark = marks.find(isAt(cell));
    const note = mark?.tone.note ?? names[mod12(cell.midi)];
    if (mark) {
      const text = labelOf(mark.tone, config.labels);
      shapes.push(
        ...(mark.faint
          ? faintMarker(centre, radius, text)
          : marker(centre, radius, mark.tone.role, text)),
      );
    } else if (fret === 0) {
      const text = withSigns(names[mod12(cell.midi - config.capo)]);
      shapes.push({ ...centre, text, size: 12, fill: 'inkMuted' });
    }
    const marking =
      fret < config.capo ? 'behind the capo' : markingOf(mark?.tone);
    const name = `String ${string}, fret ${fret}, ${spoken(note)}, ${mark?.faint ? 'faintly ' : ''}${marking}`;
    return { name, actions, ...box };
  });
  return { shapes, spots };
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
  const marks = asking && !own ? [] : chart.marks;
  const notice = asking || use === 'thumbnail' ? '' : noticeOf(config, chart);
  const foot = notice ? NOTICE_HEIGHT : 0;
  const frets =
    use === 'thumbnail' ? closeUp(config.frets, marks) : config.frets;
  const room = { width: frame.width, height: frame.height - foot, use };
  const board = boardOf({ frets, strings, tuning, capo, leftHanded, ...room });
  const { width, height } = board.size;
  const region = marks.length > 0 ? regionOf(board, marks) : undefined;
  const notes = annotate(
    board,
    marks,
    asking ? { ...config, labels: 'none' } : config,
    scene,
  );
  const shapes = [...board.shapes, ...notes.shapes];
  if (region && patternOf(config) !== 'neck') {
    shapes.push({ d: rect(region, 8), fill: 'accent', opacity: 0.2 });
  }
  if (notice) {
    const atRight = marks.length > 0 !== leftHanded;
    shapes.push({
      text: notice,
      x: atRight ? width - 8 : 8,
      y: height + 4,
      anchor: atRight ? 'end' : 'start',
      size: 12,
      fill: 'caution',
    });
  }
  const nutX = leftHanded ? width : 0;
  return {
    width,
    height: height + foot,
    shapes,
    spots: use === 'screen' ? notes.spots : [],
    overlay: board.overlay,
    focusX: region && region.width <= frame.width ? middleOf(region).x : nutX,
  };
}
