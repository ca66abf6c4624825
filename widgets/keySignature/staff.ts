import outlines from '../../assets/fonts/staffSigns.json';
import { line, round } from '../../drawing/paths';
import type { Point, Shape } from '../../drawing/types';
import type { WrittenNote } from '../../theory/staff';

type Glyph = keyof typeof outlines;

/** Between two staff lines, in the font's units. */
const FONT_SPACE = 250;

/** Each glyph's middle, and the height at which its line runs through it. */
const ANCHORS: Record<Glyph, Point> = {
  treble: { x: 355, y: -256 },
  bass: { x: 370, y: -644 },
  natural: { x: 178, y: -96 },
  '#': { x: 276, y: -178 },
  '##': { x: 180, y: -131 },
  b: { x: 173, y: -125 },
  bb: { x: 233, y: -125 },
};

/** The font's sharp is drawn for text, and is wider than a staff has room for. */
const SHARP_SCALE = { x: 0.62, y: 0.85 };

interface Staff {
  /** Of its bottom line. */
  y: number;
  /** Between two lines. */
  space: number;
}

export const heightOf = ({ y, space }: Staff, position: number) =>
  y - (position * space) / 2;

export function glyph(
  staff: Staff,
  name: Glyph,
  x: number,
  position: number,
): Shape {
  const unit = staff.space / FONT_SPACE;
  const scale = name === '#' ? SHARP_SCALE : { x: 1, y: 1 };
  const to = { x, y: heightOf(staff, position) };
  const place = (axis: 'x' | 'y', value: string) =>
    round(
      to[axis] + (Number(value) - ANCHORS[name][axis]) * unit * scale[axis],
    );
  const d = outlines[name].replace(
    /(-?[\d.]+) (-?[\d.]+)/g,
    (_, across, down) => `${place('x', across)} ${place('y', down)}`,
  );
  return { d, fill: 'ink', layer: 1 };
}

/** Sharps or flats that end at `x`. None is a natural. */
export const accidental = (
  staff: Staff,
  sign: string,
  x: number,
  position: number,
) =>
  (sign.match(/##?|bb?/g) ?? ['natural']).map((name, index) =>
    glyph(staff, name as Glyph, x - index * staff.space * 1.2, position),
  );

export const rules = (
  staff: Staff,
  positions: number[],
  from: number,
  to: number,
) =>
  positions
    .map(position => heightOf(staff, position))
    .map((y): Shape => ({ d: line(from, y, to, y), stroke: 'line' }));

/** A note's head in the colour of its role, with its ledger lines and sign. */
export function notehead(
  staff: Staff,
  { position, role, sign }: WrittenNote,
  x: number,
): Shape[] {
  const { space } = staff;
  const ledgers = [-4, -2, 10, 12].filter(it =>
    it < 0 ? position <= it : position >= it,
  );
  const [dx, dy] = [round(space * 0.62), round(space * -0.23)];
  const half = `a${round(space * 0.66)} ${round(space * 0.46)} -20 1 1 `;
  const start = `M${round(x - dx)} ${round(heightOf(staff, position) - dy)}`;
  const d = `${start}${half}${2 * dx} ${2 * dy}${half}${-2 * dx} ${-2 * dy}Z`;
  return [
    ...rules(staff, ledgers, x - space * 0.95, x + space * 0.95),
    ...(sign === undefined
      ? []
      : accidental(staff, sign, x - space * 1.55, position)),
    { d, fill: role === 'other' ? 'ink' : role, stroke: 'ink', layer: 1 },
  ];
}
