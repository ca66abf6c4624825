import { rootsFor } from '../keys';
import { pitchClass, withSigns } from '../notes';
import { scaleTones } from '../scales';
import type { Chord, Key } from '../types';
import { listedQuality } from './qualities';

/** For display: `B♭ minor seventh over F`. */
export function fullName({ root, quality, bass }: Chord) {
  const name = listedQuality(quality)?.name;
  const over = bass === root ? '' : ` over ${withSigns(bass)}`;
  return `${withSigns(root)} ${name ?? withSigns(quality)}${over}`;
}

/** The major and minor keys that hold every note of a chord, or else the minor keys with raised notes. */
export function homeKeys({ root, notes, bass }: Chord): Key[] {
  const pitches = [...notes, bass].map(pitchClass);
  const holding = (scale: string) =>
    rootsFor(scale, /b|^F$/.test(root) ? 'flats' : 'sharps')
      .map(tonic => ({ root: tonic, scale }))
      .filter(key =>
        pitches.every(pitch =>
          scaleTones(key).some(tone => tone.pitchClass === pitch),
        ),
      );
  const plain = ['major', 'minor'].flatMap(holding);
  const keys =
    plain.length > 0
      ? plain
      : ['harmonic minor', 'melodic minor'].flatMap(holding);
  return keys.sort((a, b) => Number(b.root === root) - Number(a.root === root));
}
