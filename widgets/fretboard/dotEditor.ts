import { circle, middleOf } from '../../drawing/paths';
import type { Drawing, Shape } from '../../drawing/types';
import { isAt, positionsIn, type Position } from '../../theory/neck';
import type { Action, Frame, Scene } from '../kind';
import { chartOf, patternMarks } from './chart';
import { inWindow, type Config } from './config';
import { dotsIn } from './dots';
import { draw } from './draw';

/** The same fretboard, on which a tap also places or hides a dot. */
export function drawDotEditor(
  config: Config,
  scene: Scene,
  frame: Frame,
): Drawing<Action> {
  const drawing = draw(config, scene, frame);
  const { marks } = chartOf(config, scene);
  const pattern = patternMarks(config, scene);
  const dots = dotsIn(config, scene.key);

  function toggle(position: Position): Action {
    const here = isAt(position);
    const hidden = marks.some(here);
    const others = dots.filter(dot => !here(dot));
    const next =
      hidden === pattern.some(here)
        ? [...others, { ...position, hidden }]
        : others;
    const own: Config['own'] =
      next.length > 0 ? { key: scene.key, dots: next } : null;
    return { type: 'configure', patch: { own } };
  }

  const places = positionsIn(config.frets)
    .map((position, index) => ({ position, spot: drawing.spots[index] }))
    .filter(({ position }) => inWindow(config, position));
  const ghosts = places
    .filter(
      ({ position }) =>
        dots.find(isAt(position))?.hidden && pattern.some(isAt(position)),
    )
    .map(({ spot }): Shape => {
      const { x, y } = middleOf(spot);
      return {
        d: circle(x, y, spot.height / 3),
        stroke: 'inkMuted',
        dashed: true,
      };
    });
  return {
    ...drawing,
    shapes: [...drawing.shapes, ...ghosts],
    spots: places.map(({ position, spot }) => ({
      ...spot,
      selected: marks.some(isAt(position)),
      actions: [...spot.actions, toggle(position)],
    })),
    // The neck must not scroll away from the finger as dots come and go.
    focusX: draw({ ...config, own: null }, scene, frame).focusX,
  };
}
