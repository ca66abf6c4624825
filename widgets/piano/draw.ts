import { keyboard, whiteKeysIn } from '../../drawing/keyboard';
import { textWidth } from '../../drawing/measure';
import type { Drawing, Label, Point } from '../../drawing/types';
import { nameInKey } from '../../theory/keys';
import { within, type Span } from '../../theory/neck';
import { MIDDLE_C, mod12, octaveOf, spoken } from '../../theory/notes';
import { strike, upAndDown } from '../../theory/phrase';
import type { Action, Frame, Scene } from '../kind';
import { labelOf, markingOf } from '../tones';
import { chartOf, type KeyMark } from './chart';
import type { Config } from './config';

const MARGIN = 10;
/** Under the keys, for the name of each C. */
const FOOT = 26;
/** The least at which a black key still takes a fingertip, and about a real key. */
const KEY_WIDTH = { min: 38, max: 88 };
const SHORTEST_KEY = 96;

function fit(range: Span, { width, height, use }: Frame) {
  const count = whiteKeysIn(range).length;
  const room = Math.max(height - MARGIN - FOOT, SHORTEST_KEY);
  // Keys that nobody taps keep the proportions of a piano's.
  const widest = ['still', 'question'].includes(use) ? room / 3 : KEY_WIDTH.max;
  const keyWidth = Math.max(
    use === 'screen' ? KEY_WIDTH.min : 1,
    Math.min((width - 2 * MARGIN) / count, widest),
  );
  return {
    x: MARGIN,
    y: MARGIN,
    width: Math.floor(keyWidth * count),
    height: Math.floor(Math.min(room, keyWidth * 5)),
  };
}

function octaveLabel(
  midi: number,
  { x, y }: Point,
  width: number,
  roomy: boolean,
): Label {
  const middle = midi === MIDDLE_C;
  const text = middle && roomy ? 'Middle C' : `C${octaveOf('C', midi)}`;
  const weight = middle ? 'bold' : 'regular';
  const edge = textWidth(text, 12, weight) / 2 + 4;
  return {
    text,
    x: Math.min(Math.max(x, edge), width - edge),
    y,
    size: 12,
    weight,
    fill: middle ? 'accent' : 'inkMuted',
  };
}

/** "C 4, middle C, marked as root, finger 1" */
function spotName(midi: number, scene: Scene, mark?: KeyMark) {
  const note = mark?.tone.note ?? nameInKey(midi, scene.key, scene.accidentals);
  return [
    `${spoken(note)} ${octaveOf(note, midi)}`,
    midi === MIDDLE_C && 'middle C',
    markingOf(mark?.tone),
    mark?.finger && `finger ${mark.finger}`,
  ]
    .filter(Boolean)
    .join(', ');
}

export function draw(
  config: Config,
  scene: Scene,
  frame: Frame,
): Drawing<Action> {
  const { use, reversed } = frame;
  const asking = use === 'question';
  const { notes, ...chart } = chartOf(config, scene.key);
  const range: Span =
    use === 'thumbnail' ? [notes[0], notes[0] + 12] : chart.range;
  const marks = chart.marks.filter(
    ({ midi }) => (!asking || reversed) && within(range, midi),
  );
  const box = fit(range, frame);
  const piano = keyboard(range, box);
  const width = box.width + 2 * MARGIN;
  const height = box.height + MARGIN + (use === 'thumbnail' ? MARGIN : FOOT);
  const labels = config.labels === 'finger' ? 'note' : config.labels;
  const namesCs =
    use !== 'thumbnail' && !(asking && (reversed || config.show === 'keys'));
  const markerOf = ({ midi, tone, finger }: KeyMark) =>
    asking
      ? piano.mark(midi, 'other', '')
      : piano.mark(
          midi,
          tone.role,
          finger ? String(finger) : labelOf(tone, labels),
        );
  const [first, last] = [marks[0], marks.at(-1)].map(mark =>
    mark ? piano.keyAt(mark.midi).centre.x : 0,
  );
  return {
    width,
    height,
    shapes: [
      ...piano.shapes,
      ...marks.flatMap(markerOf),
      ...piano.keys
        .filter(({ midi }) => namesCs && mod12(midi) === 0)
        .map(({ midi, centre: { x } }) =>
          octaveLabel(
            midi,
            { x, y: height - FOOT / 2 },
            width,
            piano.radius > 4,
          ),
        ),
    ],
    spots: (use === 'screen' ? piano.keys : []).map(({ midi, area }) => {
      const mark = marks.find(one => one.midi === midi);
      return {
        ...area,
        name: spotName(midi, scene, mark),
        marked: Boolean(mark),
        actions: [{ type: 'play', phrase: strike('piano', [midi]) }],
      };
    }),
    overlay: piano.overlayUnder(midi =>
      marks.filter(mark => mark.midi === midi).flatMap(markerOf),
    ),
    cueBox: cue =>
      piano.keys.find(({ midi }) => midi === upAndDown(notes)[Number(cue)])
        ?.area,
    // All that is marked if it fits, and otherwise its beginning.
    focusX: Math.min(
      (first + last) / 2,
      first + frame.width / 2 - KEY_WIDTH.min,
    ),
  };
}
