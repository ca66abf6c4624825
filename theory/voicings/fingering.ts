import { MUTED } from './frets';
import type { Fingering, Frets } from './types';

const INDEX = 1;
const LITTLE = 4;
const TOO_HARD = 6.5;

/** The effort of laying each finger flat. */
const BARRE_EFFORT = [0, 0.5, 3, 1.2, 2.4];

/** A fretted string, and what follows it up the neck and then across. */
interface Stop {
  string: number;
  fret: number;
  /** The highest finger that can lie flat from here to the next stop, or 0. */
  barre: number;
  /** The highest finger that leaves enough for the stops to come. */
  most: number;
  next: Stop | undefined;
}

/** A flat finger stops every string that it crosses, and touches those past its last. Only the index lies behind others. */
function highestToBarre(frets: Frets, from: number, to: number) {
  let finger = LITTLE;
  for (let string = from + 1; string < frets.length; string++) {
    const above = frets[string] - frets[from];
    if (above < 0 && (string < to || frets[string] !== MUTED)) {
      return 0;
    }
    if (above > 0 && string < to) {
      finger = INDEX;
    }
  }
  return finger;
}

/** The effort of putting a finger on a stop, with another on the one before. */
function stepEffort(
  last: Stop,
  lastFinger: number,
  stop: Stop,
  finger: number,
) {
  const apart = stop.fret - last.fret;
  const skip = finger - lastFinger;
  const weakness = finger === LITTLE ? 0.35 : 0;
  // The last three fingers share tendons: parted along the neck, they cannot part far across it.
  const isTied = lastFinger > INDEX && skip === 1;
  const across =
    isTied && apart > 0 ? Math.abs(stop.string - last.string - 0.5) - 0.5 : 0;
  if (apart <= skip) {
    return (
      weakness + (skip - apart) * skip * 0.25 + Math.max(0, across - 2) * 0.4
    );
  }
  return finger === LITTLE && across > 2
    ? Infinity
    : weakness + (isTied && finger < LITTLE ? 3 : 1.2) + across * 0.4;
}

/** The fretted strings, up the neck and then across it. */
function inFingerOrder(frets: Frets) {
  const strings: number[] = [];
  for (let string = 0; string < frets.length; string++) {
    const fret = frets[string];
    if (fret > 0) {
      let at = strings.length;
      for (; at > 0 && frets[strings[at - 1]] > fret; at--) {
        strings[at] = strings[at - 1];
      }
      strings[at] = string;
    }
  }
  return strings;
}

function firstStop(frets: Frets) {
  const strings = inFingerOrder(frets);
  let next: Stop | undefined;
  for (let at = strings.length - 1; at >= 0; at--) {
    const string = strings[at];
    const fret = frets[string];
    const barre =
      next?.fret === fret ? highestToBarre(frets, string, next.string) : 0;
    const most = next ? next.most - (barre < next.most ? 1 : 0) : LITTLE;
    next = { string, fret, barre, most, next };
  }
  return next;
}

/** The easiest way to hold a shape, or nothing if no hand can. Fingers go down in order, so they never cross. */
export function fingeringOf(frets: Frets): Fingering | undefined {
  const first = firstStop(frets);
  const fingers = [0, 0, 0, 0, 0, 0];
  if (!first) {
    return { fingers, effort: 0 };
  }
  let best: Fingering | undefined;
  let least = TOO_HARD;

  /** At a finger to a fret, the hand lies `position` frets up the neck. A finger can reach one fret further. */
  function place(
    stop: Stop,
    finger: number,
    isFlat: boolean,
    position: number,
    effort: number,
  ) {
    const { next } = stop;
    if (effort >= least || finger > stop.most) {
      return;
    }
    fingers[stop.string] = finger;
    if (!next) {
      best = { fingers: fingers.slice(), effort };
      least = effort;
      return;
    }
    if (finger <= stop.barre) {
      const laying = isFlat ? 0 : BARRE_EFFORT[finger];
      place(next, finger, true, position, effort + laying);
    }
    for (let other = finger + 1; other <= next.most; other++) {
      const own = next.fret - other;
      if (own <= position + 1) {
        const total = effort + stepEffort(stop, finger, next, other);
        place(next, other, false, own < position ? own : position, total);
      }
    }
  }

  place(first, INDEX, false, first.fret - INDEX, 0);
  return best;
}
