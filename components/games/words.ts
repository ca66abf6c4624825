import type { PinLook } from '../../drawing/pins';
import { positionOf, type Place } from '../../theory/places';

export const PIN_WORDS: Record<PinLook, string> = {
  note: 'Will be asked',
  asked: 'To name',
  right: 'Right',
  wrong: 'Wrong',
  missed: 'Missed',
  known: 'Known',
  shaky: 'Shaky',
  weak: 'Weak',
  unseen: 'Not asked',
};

export function placeName(place: Place) {
  const { string, fret } = positionOf(place);
  return `String ${string}, fret ${fret}`;
}

export const scoreText = (score: number) => String(score).replace('-', '−');
