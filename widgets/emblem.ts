import type { Drawing, Shape } from '../drawing/types';

/** The thumbnail of a widget whose content is too long for one: a fixed figure of 360 by 220. */
export const emblem = (shapes: Shape[]): Drawing<never> => ({
  width: 360,
  height: 220,
  shapes,
  spots: [],
});
