import { glow } from '../../drawing/markers';
import { neck, NECK_MARGINS, type NeckCell } from '../../drawing/neck';
import { circle } from '../../drawing/paths';
import { pin, type PinLook } from '../../drawing/pins';
import type { Drawing, Shape, Size } from '../../drawing/types';
import type { Viewpoint } from '../../model/content';
import { STRINGS, type Span } from '../../theory/neck';
import { spoken, withSigns } from '../../theory/notes';
import { placeOf, positionOf, type Place } from '../../theory/places';
import { midiIn, nameIn, type Drill } from '../../widgets/drill';
import { PIN_WORDS, placeName } from './words';

const LARGEST_GAP = { fret: 92, string: 60 };

export type Pins = ReadonlyMap<Place, PinLook>;

export const pinned = (places: Place[], look: PinLook) =>
  places.map(place => [place, look] as const);

export interface NeckTouch {
  /** `play` comes as the finger lands, and `tap` only if it has not scrolled. */
  type: 'play' | 'tap';
  place: Place;
}

/** The whole neck inside the room, lying whichever way gives a finger more. */
function fitNeck([from, to]: Span, room: Size) {
  const { along, across } = NECK_MARGINS;
  const count = to - from + 1;
  function lay(length: number, breadth: number) {
    const fret = Math.min((length - along) / count, LARGEST_GAP.fret);
    const string = Math.min(
      (breadth - across) / STRINGS.length,
      fret * 1.3,
      LARGEST_GAP.string,
    );
    return {
      ease: Math.min(fret, string),
      length: Math.floor(along + count * fret),
      breadth: Math.floor(across + STRINGS.length * string),
    };
  }
  const flat = lay(room.width, room.height);
  const tall = lay(room.height, room.width);
  return tall.ease > flat.ease * 1.2
    ? { upright: true, width: tall.breadth, height: tall.length }
    : { upright: false, width: flat.length, height: flat.breadth };
}

/** An open string has no fret to aim at, so it has a chord box's ring. */
const openRing = ({ fret, centre }: NeckCell, radius: number): Shape[] =>
  fret === 0
    ? [
        {
          d: circle(centre.x, centre.y, radius / 2),
          stroke: 'line',
          width: 1.5,
        },
      ]
    : [];

/** A note is named, to the eye and to a screen reader, only where a pin has revealed it. */
export function drawNeck(
  drill: Drill,
  pins: Pins,
  { accidentals, leftHanded }: Viewpoint,
  room: Size,
  type: NeckTouch['type'] = 'tap',
): Drawing<NeckTouch> {
  const { upright, ...size } = fitNeck(drill.frets, room);
  const strings = drill.places.map(place => positionOf(place).string);
  const bare = neck({ ...drill, strings, leftHanded, upright }, size);
  const cells = bare.cells.map(cell => {
    const place = placeOf(cell);
    const midi = midiIn(drill, place);
    const look = pins.get(place);
    const note = look && look !== 'asked' && nameIn(drill, midi, accidentals);
    const shapes = look
      ? pin(cell.centre, bare.radius, look, withSigns(note || '?'))
      : openRing(cell, bare.radius);
    return { ...cell, place, midi, look, note, shapes };
  });
  // While a round is played, a mint ring around a wrong answer would read as praise.
  const lit = cells.filter(({ look }) =>
    type === 'play' ? look === 'asked' : look,
  );
  return {
    ...size,
    shapes: [...bare.shapes, ...cells.flatMap(({ shapes }) => shapes)],
    spots: cells.map(({ box, place, look, note }) => ({
      ...box,
      name: [
        placeName(place),
        note && spoken(note),
        look && PIN_WORDS[look].toLowerCase(),
      ]
        .filter(Boolean)
        .join(', '),
      actions: [{ type, place }],
    })),
    overlay: ({ notes }) =>
      lit
        .filter(({ midi }) => notes.includes(midi))
        .flatMap(({ centre, shapes }) => [
          ...glow(circle(centre.x, centre.y, bare.radius + 4)),
          ...shapes,
        ]),
  };
}
