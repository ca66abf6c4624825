import { gap, stack, textStrips } from '../../drawing/flow';
import type { Drawing } from '../../drawing/types';
import type { Action, Frame } from '../kind';
import type { TabConfig } from './config';
import { drawEmblem } from './emblem';
import { EMPTY_STAVE } from './emptyStave';
import { playing } from './playing';
import { scoreOf } from './score';
import { stripsOf, type TabStrip } from './strips';

const MARGIN = 12;

function footnote(hasNotes: boolean, { editable }: Frame) {
  const advice = editable
    ? ' Open this card’s settings to type or paste tab.'
    : '';
  return hasNotes
    ? 'Rhythm is taken from the spacing. Tap a note to play from there.'
    : `No notes yet.${advice}`;
}

export function drawTab(config: TabConfig, frame: Frame): Drawing<Action> {
  if (frame.use === 'thumbnail') {
    return drawEmblem();
  }
  const onScreen = frame.use === 'screen';
  const score = scoreOf(
    config.text.trim() ? config : { ...config, text: EMPTY_STAVE },
  );
  const column = { x: MARGIN, width: frame.width - 2 * MARGIN, size: 14 };
  const strips: TabStrip[] = [
    gap(MARGIN),
    ...score.blocks.flatMap(block => stripsOf(block, column)),
    ...(onScreen
      ? textStrips(
          [{ text: footnote(score.steps.length > 0, frame), fill: 'inkMuted' }],
          column,
        )
      : []),
    gap(MARGIN),
  ];
  const { tops, ...picture } = stack(strips, frame.width);
  if (!onScreen) {
    return { ...picture, spots: [] };
  }
  const systems = strips.flatMap(
    (strip, index) => strip.place?.(tops[index]) ?? [],
  );
  return {
    ...picture,
    height: Math.max(picture.height, frame.height),
    ...playing(systems, score),
  };
}
