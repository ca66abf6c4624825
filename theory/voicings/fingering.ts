import { heldRange, MUTED } from './frets';
import type { Frets } from './types';

export interface Fingering {
  fingers: number[];
  /** 0 for a shape that lies under the hand, and about 5 for a hard one. */
  effort: number;
}

const LITTLE = 4;
const TOO_HARD = 6.5;

/** How many frets apart two fingers can be: `REACH[1][3]` is from index to ring finger. */
const REACH = [
  [],
  [0, 0, 2, 3, 4],
  [0, 0, 0, 2, 3],
  [0, 0, 0, 0, 2],
  [0, 0, 0, 0, 0],
];

/** The effort of laying each finger flat. */
const BARRE_EFFORT = [0, 0.5, 3, 1.2, 2.4];

/** A flat finger stops every string that it crosses, and touches those past its last. */
function canBarre(frets: Frets, from: number, to: number, finger: number) {
  for (let string = from + 1; string < frets.length; string++) {
    const above = frets[string] - frets[from];
    const blocked =
      string < to
        ? above < 0 || (above > 0 && finger > 1)
        : above < 0 && frets[string] !== MUTED;
    if (blocked) {
      return false;
    }
  }
  return frets[from] === frets[to];
}

/** The effort of putting a finger on a string, after the one on `last`. */
function stepEffort(
  frets: Frets,
  fingers: number[],
  last: number,
  string: number,
) {
  const finger = fingers[string];
  if (finger === fingers[last]) {
    const isNew = fingers.indexOf(finger) === last;
    return canBarre(frets, last, string, finger)
      ? Number(isNew) * BARRE_EFFORT[finger]
      : Infinity;
  }
  for (let other = 0; other < fingers.length; other++) {
    if (
      fingers[other] > 0 &&
      frets[string] - frets[other] > REACH[fingers[other]][finger]
    ) {
      return Infinity;
    }
  }
  const apart = frets[string] - frets[last];
  const skip = finger - fingers[last];
  const weakness = finger === LITTLE ? 0.35 : 0;
  // The last three fingers share tendons: parted along the neck, they cannot part far across it.
  const isTied = fingers[last] > 1 && skip === 1;
  const across = isTied && apart > 0 ? Math.abs(string - last - 0.5) - 0.5 : 0;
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
  const { low, high } = heldRange(frets);
  const strings = [];
  for (let fret = low || 1; fret <= high; fret++) {
    for (let string = 0; string < frets.length; string++) {
      if (frets[string] === fret) {
        strings.push(string);
      }
    }
  }
  return strings;
}

/** The easiest way to hold a shape, or nothing if no hand can. Fingers go down in order, so they never cross. */
export function fingeringOf(frets: Frets): Fingering | undefined {
  const held = inFingerOrder(frets);
  const fingers = [0, 0, 0, 0, 0, 0];
  let best: Fingering | undefined;

  function place(index: number, effort: number) {
    if (index === held.length) {
      best = { fingers: fingers.slice(), effort };
      return;
    }
    const string = held[index];
    if (index === 0) {
      fingers[string] = 1;
      place(1, 0);
      return;
    }
    const last = held[index - 1];
    for (let finger = fingers[last]; finger <= LITTLE; finger++) {
      fingers[string] = finger;
      const total = effort + stepEffort(frets, fingers, last, string);
      if (total < (best?.effort ?? TOO_HARD)) {
        place(index + 1, total);
      }
    }
    fingers[string] = 0;
  }

  place(0, 0);
  return best;
}
