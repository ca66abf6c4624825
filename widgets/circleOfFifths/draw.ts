import type { Drawing } from '../../drawing/types';
import type { Action, Frame, Scene } from '../kind';
import type { Config } from './config';
import { panelRows } from './panel';
import type { Row, Slot } from './part';
import { drawRings } from './rings';

const MARGIN = 8;
const SMALLEST_CIRCLE = 270;
const PANEL = { narrowest: 270, widest: 620 };

/** A page never ends before the first row of bars. */
const PARTS_KEPT_TOGETHER = 5;

/** While chords are tapped in, the panel counts as this high, so that new bars never move it. */
const EDITING_PANEL = 220;

function stack(rows: Row[], slot: Slot) {
  let { y } = slot;
  return rows.map(row => {
    const part = row.draw({ ...slot, y });
    y += row.height;
    return { ...part, bottom: y };
  });
}

/** The circle above the panel, or beside it in a wide frame. */
function arrange(
  frame: Frame,
  rowsFor: (width: number) => Row[],
  editing: boolean,
) {
  const { height, use } = frame;
  const width = Math.max(frame.width, use === 'screen' ? SMALLEST_CIRCLE : 0);
  const room = width - 2 * MARGIN;
  const within = (across: number, down: number) =>
    Math.min(across, Math.max(SMALLEST_CIRCLE, down - 2 * MARGIN));
  const beside = within(Math.min(room * 0.58, room - PANEL.narrowest), height);
  const isWide =
    use !== 'thumbnail' && beside >= within(room, height - EDITING_PANEL);
  const panel = Math.min(isWide ? room - beside - MARGIN : room, PANEL.widest);
  const rows = rowsFor(panel);
  const depth = editing
    ? EDITING_PANEL
    : rows.reduce((sum, row) => sum + row.height, 0);
  const diameter = isWide ? beside : within(room, height - depth);
  const left = (width - diameter - (isWide ? MARGIN + panel : 0)) / 2;
  const corner = isWide
    ? { x: left + diameter + MARGIN, y: Math.max(0, (diameter - depth) / 2) }
    : { x: (width - panel) / 2, y: MARGIN + diameter };
  return {
    width,
    diameter,
    left,
    panel: stack(rows, { ...corner, width: panel }),
  };
}

export function drawCircle(
  config: Config,
  scene: Scene,
  frame: Frame,
): Drawing<Action> {
  const { use } = frame;
  const editing = config.editing && use === 'screen';
  const rowsFor = (width: number) =>
    use === 'thumbnail'
      ? []
      : panelRows({ ...config, editing }, scene, { ...frame, width });
  const { width, diameter, left, panel } = arrange(frame, rowsFor, editing);
  const radius = diameter / 2;
  const centre = { x: left + radius, y: MARGIN + radius };
  const rings = drawRings(
    scene,
    config.instrument,
    centre,
    radius,
    use === 'question',
  );
  const parts = [{ ...rings, bottom: MARGIN + diameter }, ...panel];
  const breaks = parts.map(it => it.bottom).filter(y => y >= parts[0].bottom);
  const spots = parts.flatMap(part => part.spots ?? []);
  return {
    width,
    // A smaller drawing is centred, and would shift with each new row of bars.
    height: Math.max(Math.max(...breaks) + MARGIN, editing ? frame.height : 0),
    shapes: parts.flatMap(part => part.shapes),
    breaks: breaks.slice(PARTS_KEPT_TOGETHER, -1),
    spots,
    overlay: heard => parts.flatMap(part => part.overlay?.(heard) ?? []),
    cueBox: cue => spots.find(spot => spot.cue === cue),
  };
}
