import { textWidth } from './measure';
import type { LabelStyle, Picture, Shape } from './types';

const LEADING = 1.45;
/** Past this height, strips that belong together are parted sooner than run off a page. */
const TALLEST_RUN = 400;
/** A line may end after spaces, or after any character from the CJK blocks on, with its closing marks. */
const PIECE =
  /(?:[\u2E80-\u{10FFFF}][、。，！？）」]*|(?:[^ \u2E80-\u{10FFFF}]|[𝄪𝄫])+) *| +/gu;

/** Text in one style. */
export interface Run extends Omit<LabelStyle, 'size' | 'anchor'> {
  text: string;
}

/** Where text runs, and how large. */
export interface Column {
  x: number;
  width: number;
  size: number;
}

/** A band of a picture that is drawn once its place is known. */
export interface Strip {
  height: number;
  draw(top: number): Shape[];
  /** No page may end right after it. */
  leadsOn?: boolean;
}

/** Breaks runs into lines, and a word that is too long for any line into letters. No character is dropped. */
export function wrap(runs: Run[], { width, size }: Column): Run[][] {
  const lines: Run[][] = [[]];
  let used = 0;
  for (const run of runs) {
    const measure = (text: string) => textWidth(text, size, run.weight);
    const pieces = (run.text.match(PIECE) ?? []).flatMap(piece =>
      measure(piece.trimEnd()) > width ? [...piece] : piece,
    );
    let open: Run | undefined;
    for (const piece of pieces) {
      if (used > 0 && piece.trim() && used + measure(piece.trimEnd()) > width) {
        lines.push([]);
        [used, open] = [0, undefined];
      }
      if (!open) {
        open = { ...run, text: '' };
        lines[lines.length - 1].push(open);
      }
      open.text += piece;
      used += measure(piece);
    }
  }
  return lines;
}

/** Wrapped text, a strip for each line. */
export const textStrips = (runs: Run[], column: Column): Strip[] =>
  wrap(runs, column).map(line => {
    const { size } = column;
    const height = Math.round(size * LEADING);
    function draw(top: number) {
      let { x } = column;
      return line.map((run): Shape => {
        const start = x;
        x += textWidth(run.text, size, run.weight);
        return { ...run, x: start, y: top + height / 2, size, anchor: 'start' };
      });
    }
    return { height, draw };
  });

export const gap = (height: number): Strip => ({ height, draw: () => [] });

export const leadingOn = (strips: Strip[]) =>
  strips.map(strip => ({ ...strip, leadsOn: true }));

/** Strips one under another, with the top of each. */
export function stack(
  strips: Strip[],
  width: number,
): Picture & { tops: number[] } {
  let height = 0;
  const tops = strips.map(strip => (height += strip.height) - strip.height);
  const breaks: number[] = [];
  tops.slice(1).forEach((top, before) => {
    if (!strips[before].leadsOn || top - (breaks.at(-1) ?? 0) > TALLEST_RUN) {
      breaks.push(top);
    }
  });
  return {
    width,
    height,
    tops,
    shapes: strips.flatMap((strip, index) => strip.draw(tops[index])),
    breaks,
  };
}
