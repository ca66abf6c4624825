import { sizeToFit, textWidth } from '../../drawing/measure';
import { line, polyline } from '../../drawing/paths';
import type { Drawing, Label, Shape, Size } from '../../drawing/types';
import { spoken, withSigns } from '../../theory/notes';
import { strike } from '../../theory/phrase';
import type { Chord } from '../../theory/types';
import { soundingSymbol, spokenShape, traitsOf } from '../../theory/voicings';
import type { Action, Frame, Scene } from '../kind';
import { placeOf, shownBy, withVoicing, type ChordConfig } from './config';
import type { Parts } from './parts';

const ARROW_SPOT = 48;

/** The line under the figure, which grows a little with the card. */
const footerOf = ({ width, height }: Size) =>
  Math.min(48, Math.max(28, Math.min(width, height) / 10));

function caption(
  wordings: string[],
  x: number,
  y: number,
  size: number,
  room: number,
): Label {
  const text =
    wordings.find(it => textWidth(it, size - 2) <= room) ??
    wordings[wordings.length - 1];
  return { x, y, text, size: sizeToFit(text, size, room), fill: 'inkMuted' };
}

const arrow = (x: number, y: number, reach: number): Shape => ({
  d: polyline([
    { x: x - reach / 2, y: y - reach },
    { x: x + reach / 2, y },
    { x: x - reach / 2, y: y + reach },
  ]),
  stroke: 'accent',
  width: 2,
});

function outOfReach(
  { notes }: Chord,
  { width, height }: Size,
): Drawing<Action> {
  const lines = [
    notes.map(withSigns).join(' '),
    'Too many notes to hold.',
    'Try a simpler chord.',
  ];
  const shapes = lines.map((text, row) =>
    caption([text], width / 2, height / 2 + (row - 1) * 22, 14, width - 16),
  );
  return { width, height, shapes, spots: [] };
}

/** The figure, over a line that says which voicing it is and leads to the others. */
export function drawDiagram(
  parts: Parts,
  config: ChordConfig,
  scene: Scene,
  frame: Frame,
): Drawing<Action> {
  const { width, height, use } = frame;
  const { chord, voicing } = shownBy(parts.instrument, config, scene.key);
  if (!voicing) {
    return outOfReach(chord, frame);
  }
  const footer = use === 'thumbnail' ? 0 : footerOf(frame);
  const blank = use === 'question' && frame.reversed;
  const labels = use === 'question' ? use : config.labels;
  const figure = parts.figure(
    { chord, voicing, labels, blank, leftHanded: scene.leftHanded },
    { width, height: height - footer },
  );
  if (!footer || blank) {
    return { ...figure, spots: [] };
  }
  if (use === 'question') {
    const d = line(width * 0.2, height - 4, width * 0.8, height - 4);
    const shapes: Shape[] = [...figure.shapes, { d, stroke: 'ink' }];
    return { width, height, shapes, spots: [] };
  }

  const { offered, index } = placeOf(voicing, config.all);
  const [x, y] = [width / 2, height - footer * 0.6];
  const size = Math.round(7 + footer / 4);
  const traits = index < 0 ? ['own shape'] : traitsOf(voicing);
  const wordings = [
    traits.join(', '),
    traits.join(', ').replace(/ersion| position/, ''),
    traits[0],
  ];
  const whole = { x: 0, y: 0, width, height };
  const name = `Play ${spoken(soundingSymbol(chord, voicing) ?? 'notes')}, ${spokenShape(voicing)}`;
  const phrase = strike(parts.instrument, voicing.notes, config.stroke);
  const play = { ...whole, name, actions: [{ type: 'play' as const, phrase }] };
  // A stray swipe must not replace the user's own shape.
  if (use === 'still' || index < 0 || offered.length < 2) {
    const shapes = [...figure.shapes, caption(wordings, x, y, size, width - 8)];
    return { ...figure, height, shapes, spots: use === 'still' ? [] : [play] };
  }

  const place = `${index + 1} of ${offered.length}`;
  const reach = Math.min(x - 12, size * 10);
  const turn = (way: number): Action[] => {
    const next = offered[(index + way + offered.length) % offered.length];
    return [{ type: 'configure', patch: withVoicing(next, scene.key) }];
  };
  const arrows = [-1, 1].map(way => ({
    name: way < 0 ? 'Previous voicing' : 'Next voicing',
    x: x + way * Math.min(reach, x - ARROW_SPOT / 2) - ARROW_SPOT / 2,
    y: height - ARROW_SPOT,
    width: ARROW_SPOT,
    height: ARROW_SPOT,
    actions: turn(way),
  }));
  return {
    ...figure,
    height,
    shapes: [
      ...figure.shapes,
      caption(
        [...wordings.map(it => `${it} · ${place}`), place],
        x,
        y,
        size,
        reach * 2 - 16,
      ),
      ...[-1, 1].map(way => arrow(x + way * reach, y, way * size * 0.4)),
    ],
    spots: [play, ...arrows],
    swipe: { previous: turn(-1), next: turn(1) },
  };
}
