import type { Instrument, Key } from '../../theory/types';
import type { Seed } from '../../widgets/kind';

/** A chord diagram for each symbol, `w` columns wide. */
export type Diagrams = (
  instrument: Instrument,
  symbols: string,
  w: number,
) => Seed[];

/** A lesson that comes with the app. Its text names degrees where it can, so that it stays true in another key. */
export interface Starter {
  title: string;
  summary: string;
  key: Key;
  /** Its first widget, which is also its thumbnail. */
  lead: Seed;
  /** It is handed `diagrams`, so that Home lists lessons without the chord code. */
  rest: (diagrams: Diagrams) => Seed[];
}

export const notes = (
  heading: string,
  w: number,
  h: number,
  lines: string[],
): Seed => ({
  type: 'text',
  w,
  h,
  config: { text: [`## ${heading}`, '', ...lines].join('\n') },
});

export const riff = (
  caption: string,
  w: number,
  tempo: number,
  lines: string[],
): Seed => ({
  type: 'tab',
  caption,
  w,
  h: 7,
  config: { text: lines.join('\n'), tempo },
});

export const C_MAJOR = { root: 'C', scale: 'major' };
export const G_MAJOR = { root: 'G', scale: 'major' };
