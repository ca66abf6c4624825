import { glow, marker } from '../../drawing/markers';
import { sizeToFit } from '../../drawing/measure';
import { circle, line, rect } from '../../drawing/paths';
import type { Point, Shape, Size } from '../../drawing/types';
import { toneIn } from '../../theory/chords';
import { everyIn, STANDARD_TUNING, type Span } from '../../theory/neck';
import { withSigns } from '../../theory/notes';
import type { GuitarVoicing } from '../../theory/voicings';
import { heldRange, MUTED } from '../../theory/voicings/frets';
import { markOf, type Figure, type Subject } from '../chordDiagram/parts';

/** By the number that is stored: 5 is the thumb. */
export const FINGER_NAMES = ['', '1', '2', '3', '4', 'T'];

/** In gaps between strings: the room above the nut, under the last fret, and across the whole box. */
const [HEAD, FOOT, BREADTH] = [1.25, 0.95, 7.5];
const LEAST_FRETS = 4;

/** Where things stand in a chord box. Strings count from 0, the thickest. */
export function layOut(
  frets: Span,
  { width, height, from = 0 }: Size & { from?: number },
  leftHanded: boolean,
  squat = 1.1,
) {
  const rows = frets[1] - frets[0] + 1;
  const gap = Math.min(width / BREADTH, height / (rows * squat + HEAD + FOOT));
  const step = Math.min(gap * 1.3, (height - gap * (HEAD + FOOT)) / rows);
  const top = (height - rows * step + gap * (HEAD - FOOT)) / 2;
  const at = (string: number, fret: number): Point => ({
    x: from + width / 2 + (string - 2.5) * (leftHanded ? -gap : gap),
    y: fret > 0 ? top + (fret - frets[0] + 0.5) * step : top - gap * 0.66,
  });
  const radius = Math.min(gap, step) * 0.44;
  return {
    frets,
    width,
    height,
    gap,
    step,
    top,
    bottom: top + rows * step,
    radius,
    at,
  };
}

type Layout = ReturnType<typeof layOut>;

const letterSize = (gap: number) =>
  Math.round(Math.max(gap * 0.36, Math.min(gap * 0.56, 14)));

function grid({ frets, gap, step, top, bottom, at }: Layout): Shape[] {
  const left = Math.min(at(0, 0).x, at(5, 0).x);
  const wires = everyIn([0, frets[1] - frets[0] + 1]).map(row =>
    line(left, top + row * step, left + 5 * gap, top + row * step),
  );
  const strings = everyIn([0, 5]).map(string =>
    line(at(string, 0).x, top, at(string, 0).x, bottom),
  );
  const nut = {
    x: left - 0.5,
    y: top - gap * 0.16,
    width: 5 * gap + 1,
    height: gap * 0.18,
  };
  return [
    {
      d: [...wires, ...strings].join(''),
      stroke: 'line',
      width: gap > 50 ? 2 : 1,
    },
    ...(frets[0] === 1 ? [{ d: rect(nut), fill: 'ink' as const }] : []),
  ];
}

/** A fret's number, beside the thickest string. */
export function fretNumber({ gap, at }: Layout, fret: number): Shape {
  const text = String(fret);
  return {
    ...at(-0.86, fret),
    text,
    size: sizeToFit(text, letterSize(gap), gap * 0.7),
  };
}

function barres({ frets, fingers }: GuitarVoicing, { at, radius }: Layout) {
  return everyIn([1, 4]).flatMap((finger): Shape[] => {
    const [first, last] = [
      fingers.indexOf(finger),
      fingers.lastIndexOf(finger),
    ];
    if (first === last || frets[first] !== frets[last] || frets[first] < 1) {
      return [];
    }
    const [a, b] = [first, last].map(string => at(string, frets[first]));
    const bar = {
      x: Math.min(a.x, b.x),
      y: a.y - radius * 0.6,
      width: Math.abs(a.x - b.x),
      height: radius * 1.2,
    };
    return [{ d: rect(bar), fill: 'ink' }];
  });
}

/** A string's cross, ring or marker, and under the box its note, or its finger if the marker has the name. */
function stringMarks(
  subject: Subject<GuitarVoicing>,
  layout: Layout,
  string: number,
): Shape[] {
  const { chord, voicing, labels } = subject;
  const { gap, radius, bottom } = layout;
  const fret = voicing.frets[string];
  const { x, y } = layout.at(string, fret);
  const pen = { stroke: 'ink', width: Math.max(1.5, gap / 24) } as const;
  if (fret === MUTED) {
    const arm = gap * 0.16;
    const d =
      line(x - arm, y - arm, x + arm, y + arm) +
      line(x - arm, y + arm, x + arm, y - arm);
    return [{ ...pen, d }];
  }
  const midi = STANDARD_TUNING[string] + fret;
  const finger = FINGER_NAMES[voicing.fingers[string]];
  const isNamed = labels === 'note' || labels === 'degree';
  const note = labels === 'finger' ? withSigns(toneIn(chord, midi).note) : '';
  const text = isNamed ? finger : note;
  const size = sizeToFit(text, letterSize(gap), gap * 0.95);
  return [
    ...(fret > 0 || isNamed
      ? marker({ x, y }, radius, ...markOf(subject, midi, finger))
      : [{ ...pen, d: circle(x, y, gap * 0.22) }]),
    { x, y: bottom + gap * 0.52, text, size, fill: 'inkMuted' },
  ];
}

export function drawBox(
  subject: Subject<GuitarVoicing>,
  layout: Layout,
): Figure {
  const { frets } = subject.voicing;
  const marks = [
    ...barres(subject.voicing, layout),
    ...frets.flatMap((_, string) => stringMarks(subject, layout, string)),
  ];
  return {
    width: layout.width,
    height: layout.height,
    shapes: [
      ...grid(layout),
      ...(subject.blank ? [] : marks),
      ...(layout.frets[0] > 1 ? [fretNumber(layout, layout.frets[0])] : []),
    ],
    overlay: ({ notes }) =>
      frets.flatMap((fret, string) => {
        const { x, y } = layout.at(string, fret);
        const sounds =
          fret !== MUTED && notes.includes(STANDARD_TUNING[string] + fret);
        return sounds
          ? glow(circle(x, y, layout.radius * (fret ? 1.25 : 1)))
          : [];
      }),
  };
}

/** Four frets or as many as the shape needs, from the nut if it lies there. */
export function chordBox(
  subject: Subject<GuitarVoicing>,
  room: Size,
  from = 0,
) {
  const { low, high } = heldRange(subject.voicing.frets);
  const first = high <= LEAST_FRETS ? 1 : low;
  const last = Math.max(high, first + LEAST_FRETS - 1);
  const squat = (1.1 * LEAST_FRETS) / Math.min(last - first + 1, 6);
  return drawBox(
    subject,
    layOut([first, last], { ...room, from }, subject.leftHanded, squat),
  );
}
