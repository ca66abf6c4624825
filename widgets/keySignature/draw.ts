import { button, FINGERTIP, fitted } from '../../drawing/button';
import { glow } from '../../drawing/markers';
import { around, circle, line } from '../../drawing/paths';
import type { Drawing, Shape, Size, Spot } from '../../drawing/types';
import {
  choosable,
  keyName,
  keySignature,
  parentKey,
  relativeKey,
  signatureName,
} from '../../theory/keys';
import { spoken, withSigns } from '../../theory/notes';
import { writeScale, writeSignature, type Clef } from '../../theory/staff';
import type { Key } from '../../theory/types';
import type { Action, Frame, Scene } from '../kind';
import { playNote, sounds } from '../scaleSound';
import type { Config } from './config';
import { accidental, glyph, heightOf, notehead, rules } from './staff';

const MARGIN = 12;
const LINE = 26;
const CLEF_LINE = { treble: 2, bass: 6 };

/** In staff spaces. */
const ROOM = { clef: 4.4, sign: 1.25, note: 2.3, staff: 7.6, names: 2.4 };

/** In pixels. Under it the scale is left out, so that the signature stays readable. */
const SMALLEST_SPACE = 6.5;

/** Where each note stands and where the staff ends, in spaces. */
function columnsOf(key: Key, withScale: boolean) {
  let end = ROOM.clef + writeSignature(key, 'treble').length * ROOM.sign;
  const columns = (withScale ? writeScale(key, 'treble') : []).map(
    ({ sign }) => {
      const signs = sign === undefined ? 0 : Math.max(1, sign.length - 1);
      return (end += ROOM.note + signs * ROOM.sign);
    },
  );
  return { columns, length: Math.max(16, end + 1.8) };
}

function drawStaves(
  config: Config,
  key: Key,
  { width, height }: Size,
  blank: boolean,
) {
  const clefs: Clef[] =
    config.clefs === 'both' ? ['treble', 'bass'] : [config.clefs];
  const room = width - 2 * MARGIN;
  const withScale =
    config.showScale && room / columnsOf(key, true).length >= SMALLEST_SPACE;
  const { columns, length } = columnsOf(key, withScale);
  const depth = clefs.length * ROOM.staff + (withScale ? ROOM.names : 0);
  const space = Math.min(
    room / length,
    Math.max(SMALLEST_SPACE, height / depth),
  );
  const slack = Math.min(room - length * space, 10 * space);
  const left = (width - length * space - slack) / 2;
  const right = width - left;
  const xOf = (index: number) =>
    left + columns[index] * space + (slack * (index + 0.5)) / columns.length;
  const staves = clefs.map((clef, index) => ({
    clef,
    space,
    y: (6.5 + index * ROOM.staff) * space,
  }));
  const [top, bottom] = [heightOf(staves[0], 8), staves[staves.length - 1].y];
  const notes = (withScale && !blank ? staves : []).flatMap(staff =>
    writeScale(key, staff.clef).map((note, index) => ({
      ...note,
      staff,
      x: xOf(index),
    })),
  );
  const shapes: Shape[] = [
    ...[left, right].map((x): Shape => ({
      d: line(x, top, x, bottom),
      stroke: 'line',
    })),
    ...staves.flatMap(staff => [
      ...rules(staff, [0, 2, 4, 6, 8], left, right),
      glyph(staff, staff.clef, left + 2 * space, CLEF_LINE[staff.clef]),
      ...(blank ? [] : writeSignature(key, staff.clef)).flatMap(
        ({ sign, position }, index) =>
          accidental(
            staff,
            sign,
            left + (ROOM.clef + 0.2 + index * ROOM.sign) * space,
            position,
          ),
      ),
    ]),
    ...notes.flatMap(note => notehead(note.staff, note, note.x)),
    ...notes.slice(0, columns.length).map(({ note, x }) =>
      fitted(
        {
          x,
          y: bottom + 2.1 * space,
          text: withSigns(note),
          size: Math.max(12, space * 1.15),
        },
        ROOM.note * space + slack / columns.length - 1,
      ),
    ),
  ];
  return { shapes, notes, space, height: depth * space };
}

/** The line under the staves that leads to the other key with this signature. */
function kinOf(key: Key) {
  const parent = parentKey(key);
  const kin = parent.root === key.root ? relativeKey(key) : parent;
  return { kin, relation: kin === parent ? 'Parent key' : 'Relative key' };
}

export function drawSignature(
  config: Config,
  { key }: Scene,
  frame: Frame,
): Drawing<Action> {
  const { width, use } = frame;
  const asked = use === 'question';
  const footer = {
    screen: LINE + FINGERTIP + 6,
    thumbnail: 0,
    still: 2.5 * LINE,
    question: 2.5 * LINE,
  }[use];
  const room = { width, height: frame.height - footer };
  const { shapes, notes, space, height } = drawStaves(config, key, room, asked);

  const { fifths, accidentals } = keySignature(key.root, key.scale);
  const signs = fifths
    ? `${signatureName(fifths)}: ${accidentals.map(withSigns).join(' ')}`
    : 'No sharps or flats';
  const { kin, relation } = kinOf(key);
  const kinship = `${relation}: ${asked ? '____________' : keyName(kin)}`;
  const lineAt = (row: number, text: string) =>
    fitted(
      { x: width / 2, y: height + (row + 0.5) * LINE, text, size: 15 },
      width - 2 * MARGIN,
    );
  const toKin: Spot<Action> = {
    ...around(
      { x: width / 2, y: height + LINE + FINGERTIP / 2 },
      Math.min(220, width - MARGIN),
      FINGERTIP,
    ),
    name: `${relation}: ${spoken(kin.root)} ${kin.scale}`,
    actions: [{ type: 'setKey', key: choosable(kin) }],
  };
  const caption = [
    lineAt(0, asked ? 'Sharps or flats: ____________' : signs),
    ...(use === 'screen' ? button(toKin, kinship) : [lineAt(1, kinship)]),
  ];
  return {
    width,
    height: height + footer,
    shapes: footer ? [...shapes, ...caption] : shapes,
    spots: [
      ...notes.map(({ note, midi, staff, x }) => ({
        ...around(
          { x, y: heightOf(staff, 4) },
          (ROOM.note + 0.4) * space,
          ROOM.staff * space,
        ),
        name: `${spoken(note)}, ${staff.clef} staff`,
        actions: playNote('piano', midi),
      })),
      toKin,
    ],
    overlay: heard =>
      notes
        .filter(({ midi }) =>
          heard.cue ? heard.notes.includes(midi) : sounds(heard, midi),
        )
        .flatMap(({ staff, position, x }) =>
          glow(circle(x, heightOf(staff, position), space)),
        ),
  };
}
