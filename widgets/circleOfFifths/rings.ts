import { fitted } from '../../drawing/button';
import { glow, INK_ON } from '../../drawing/markers';
import { around, onClock, polygon } from '../../drawing/paths';
import type { Label, Point, Shape, Spot } from '../../drawing/types';
import { chordKey, isBlues, type DiatonicChord } from '../../theory/diatonic';
import {
  choosable,
  keySignature,
  parentKey,
  signatureName,
} from '../../theory/keys';
import { spoken, withSigns } from '../../theory/notes';
import { homeRoot, scaleTones } from '../../theory/scales';
import type { Instrument, Key, Role } from '../../theory/types';
import type { Action, Scene } from '../kind';
import { playChord } from './music';
import { shortSymbol, type Part } from './part';
import { heardWedges, wedgesOf, type Wedge } from './wedges';

/** Points along a wedge's edge, in hours from its middle. */
const ARC = [-3, -2, -1, 0, 1, 2, 3].map(sixth => sixth / 6);

/** A wedge has no room for a rare scale's `Csus2b5`, which is spelled out under the circle. */
const namesOf = (chord: DiatonicChord) =>
  chord.quality.length > 3
    ? [`${chord.root}…`, chord.numeral.replace(/([IV]+).*/i, '$1')]
    : [shortSymbol(chord), chord.numeral];

/** The key and the size of its signature, or a mode or blues by its name. */
function hubText(key: Key, blank: boolean) {
  const root = withSigns(key.root);
  const parent = parentKey(key);
  if (parent.root !== key.root || isBlues(key.scale)) {
    return [root, key.scale];
  }
  const { fifths } = keySignature(key.root, key.scale);
  const signs = fifths ? signatureName(fifths) : 'no ♯ or ♭';
  return [parent.scale === 'minor' ? `${root}m` : root, blank ? '' : signs];
}

function hub([name, detail]: string[], { x, y }: Point, radius: number) {
  const labels: Label[] = [
    { x, y: y - radius * 0.05, text: name, size: radius * 0.16 },
    {
      x,
      y: y + radius * 0.11,
      text: detail,
      size: Math.max(10, radius * 0.07),
      fill: 'inkMuted',
    },
  ];
  return labels.map(label => fitted(label, radius * 0.44));
}

/** The circle itself. A blank one names only the key's own place. */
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
    if (blank) {
      const text = role === 'root' ? withSigns(root) + ring.suffix : '';
      return ring.scale || text
        ? [{ d, stroke: 'line' }, fitted({ x, y, text, size }, room)]
        : [];
    }
    if (!chord || !role) {
      const text = ring.scale ? withSigns(root) + ring.suffix : '';
      return [
        { d, fill: 'well', stroke: 'page', width: 2 },
        fitted({ x, y, text, size, fill: 'inkMuted' }, room),
      ];
    }
    const fill = role === 'other' ? 'ink' : INK_ON[role];
    const [symbol, numeral] = namesOf(chord).map(withSigns);
    return [
      { d, fill: role === 'other' ? 'raised' : role, stroke: 'page', width: 2 },
      fitted({ x, y: y - size * 0.48, text: symbol, size, fill }, room),
      fitted(
        { x, y: y + size * 0.58, text: numeral, size: size * 0.84, fill },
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
    shapes: [
      ...wedges.flatMap(shapesOf),
      ...hub(hubText(scene.key, blank), centre, radius),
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
