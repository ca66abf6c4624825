import { fitted } from '../../drawing/button';
import { glow, INK_ON } from '../../drawing/markers';
import { around, onClock, polygon } from '../../drawing/paths';
import type { Point, Shape, Spot } from '../../drawing/types';
import {
  chordKey,
  diatonicChords,
  type DiatonicChord,
} from '../../theory/diatonic';
import { choosable, keySignature, signatureName } from '../../theory/keys';
import { spoken, withSigns } from '../../theory/notes';
import { homeRoot, scaleTones } from '../../theory/scales';
import type { Instrument, Key, Role } from '../../theory/types';
import type { Action, Scene } from '../kind';
import { playChord } from './music';
import { shortSymbol, type Part } from './part';
import { heardWedges, wedgesOf, type Wedge } from './wedges';

/** Points along a wedge's edge, in hours from its middle. */
const ARC = [-3, -2, -1, 0, 1, 2, 3].map(sixth => sixth / 6);

function hub(key: Key, centre: Point, radius: number, blank: boolean): Shape[] {
  const { fifths } = keySignature(key.root, key.scale);
  const [{ quality }] = diatonicChords(key.root, key.scale, 3);
  const name = withSigns(key.root) + (quality === 'm' ? 'm' : '');
  const signs = fifths ? signatureName(fifths) : 'no ♯ or ♭';
  return [
    { ...centre, y: centre.y - radius * 0.05, text: name, size: radius * 0.16 },
    {
      ...centre,
      y: centre.y + radius * 0.11,
      text: blank ? '' : signs,
      size: Math.max(10, radius * 0.07),
      fill: 'inkMuted' as const,
    },
  ].map(label => fitted(label, radius * 0.44));
}

/** The circle itself. A blank one names only the key's own chord. */
export function drawRings(
  scene: Scene,
  instrument: Instrument,
  centre: Point,
  radius: number,
  blank: boolean,
): Part {
  const wedges = wedgesOf(scene);
  const tones = scaleTones(chordKey(scene.key));
  const roleOf = (chord?: DiatonicChord): Role | undefined =>
    tones.find(({ note }) => note === chord?.notes[0])?.role;
  const at = (share: number, hour: number) =>
    onClock(centre, radius * share, hour / 12);
  const middleOf = ({ ring, hour }: Wedge) =>
    at((ring.outer + ring.inner) / 2 + 0.005, hour);
  const cornersOf = ({ ring, hour }: Wedge) => [
    ...ARC.map(part => at(ring.outer, hour + part)),
    ...ARC.map(part => at(ring.inner, hour - part)),
  ];

  function shapesOf(wedge: Wedge): Shape[] {
    const { ring, root, chord } = wedge;
    const d = polygon(cornersOf(wedge));
    const role = roleOf(chord);
    const { x, y } = middleOf(wedge);
    const size = Math.max(10, radius * ring.size);
    const room = radius * (ring.outer - ring.inner) - 3;
    if (blank && role !== 'root') {
      return ring.scale ? [{ d, stroke: 'line' }] : [];
    }
    if (!chord || !role) {
      const text = ring.scale ? withSigns(root) + ring.suffix : '';
      return [
        { d, fill: 'well', stroke: 'page', width: 2 },
        fitted({ x, y, text, size, fill: 'inkMuted' }, room),
      ];
    }
    const fill = role === 'other' ? 'ink' : INK_ON[role];
    return [
      { d, fill: role === 'other' ? 'raised' : role, stroke: 'page', width: 2 },
      fitted(
        {
          x,
          y: y - size * 0.48,
          text: withSigns(shortSymbol(chord)),
          size,
          fill,
        },
        room,
      ),
      fitted(
        {
          x,
          y: y + size * 0.58,
          text: withSigns(chord.numeral),
          size: size * 0.84,
          fill,
        },
        room,
      ),
    ];
  }

  function spotOf(wedge: Wedge): Spot<Action> {
    const {
      ring: { scale, triad },
      root,
      chord,
    } = wedge;
    const bass = homeRoot(root, 'guitar') + 12;
    const play = playChord(
      instrument,
      triad.map(semitones => bass + semitones),
    );
    return {
      ...around(middleOf(wedge), radius * (scale ? 0.16 : 0.12)),
      polygon: cornersOf(wedge),
      name: scale
        ? `Key of ${spoken(root)} ${scale}`
        : `${spoken(root)} diminished`,
      selected: roleOf(chord) === 'root',
      actions: scale
        ? [play, { type: 'setKey', key: choosable({ root, scale }) }]
        : [play],
    };
  }

  return {
    height: 2 * radius,
    shapes: [
      ...wedges.flatMap(shapesOf),
      ...hub(scene.key, centre, radius, blank),
    ],
    spots: wedges
      .filter(it => it.ring.scale || it.chord?.quality === 'dim')
      .map(spotOf),
    overlay: heard =>
      heardWedges(wedges, heard).flatMap(wedge =>
        glow(polygon(cornersOf(wedge))),
      ),
  };
}
