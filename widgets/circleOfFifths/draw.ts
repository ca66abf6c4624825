import type { Drawing } from '../../drawing/types';
import type { Action, Frame, Scene } from '../kind';
import type { Config } from './config';
import { panelRows } from './panel';
import type { Row, Slot } from './part';
import { drawRings } from './rings';

const MARGIN = 8;
const SMALLEST_CIRCLE = 270;
const PANEL = { narrowest: 260, widest: 620 };

/** A page never ends before the first row of bars. */
const PARTS_KEPT_TOGETHER = 5;

/**
 * The height kept for a panel with one row of bars. The circle's size depends
 * on the frame alone, so that adding chords never moves the ones being tapped.
 */
const USUAL_PANEL = { screen: 220, still: 168, question: 168, thumbnail: 0 };

/** The circle above the panel, or beside it if that makes it larger. */
function arrange({ width: given, height, use }: Frame) {
  const width = use === 'screen' ? Math.max(given, SMALLEST_CIRCLE) : given;
  const room = width - 2 * MARGIN;
  const within = (across: number, down: number) =>
    Math.min(across, Math.max(SMALLEST_CIRCLE, down - 2 * MARGIN));
  const above = within(room, height - USUAL_PANEL[use]);
  const beside = within(
    Math.min(room * 0.58, room - PANEL.narrowest - MARGIN),
    height,
  );
  if (use === 'thumbnail' || above > beside) {
    const panel = Math.min(room, PANEL.widest);
    const slot = { x: (width - panel) / 2, y: MARGIN + above, width: panel };
    return { width, diameter: above, middle: width / 2, slot };
  }
  const panel = Math.min(room - beside - MARGIN, PANEL.widest);
  const left = (width - beside - MARGIN - panel) / 2;
  const y = Math.max(0, (beside - USUAL_PANEL[use]) / 3);
  const slot = { x: left + beside + MARGIN, y, width: panel };
  return { width, diameter: beside, middle: left + beside / 2, slot };
}

function stack(rows: Row[], slot: Slot) {
  let { y } = slot;
  return rows.map(row => {
    const part = row({ ...slot, y });
    y += part.height;
    return { ...part, bottom: y };
  });
}

export function drawCircle(
  config: Config,
  scene: Scene,
  frame: Frame,
): Drawing<Action> {
  const { use } = frame;
  const { width, diameter, middle, slot } = arrange(frame);
  const centre = { x: middle, y: MARGIN + diameter / 2 };
  const rings = drawRings(
    scene,
    config.instrument,
    centre,
    diameter / 2,
    use === 'question',
  );
  const rows =
    use === 'thumbnail'
      ? []
      : panelRows(config, scene, { use, width: slot.width });
  const parts = [{ ...rings, bottom: MARGIN + diameter }, ...stack(rows, slot)];
  const breaks = parts.map(it => it.bottom).filter(y => y >= parts[0].bottom);
  const height = Math.max(...breaks) + MARGIN;
  const spots = parts.flatMap(part => part.spots ?? []);
  return {
    width,
    // A smaller drawing is centred, and would shift with each new row of bars.
    height:
      config.editing && use === 'screen'
        ? Math.max(height, frame.height)
        : height,
    shapes: parts.flatMap(part => part.shapes),
    breaks: breaks.slice(PARTS_KEPT_TOGETHER, -1),
    spots,
    overlay: heard => parts.flatMap(part => part.overlay?.(heard) ?? []),
    cueBox: cue => spots.find(spot => spot.cue === cue),
  };
}
