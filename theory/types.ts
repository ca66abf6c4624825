/** A root in ASCII (`F#`, `Bb`) and a scale by tonal's name (`major`, `minor pentatonic`). */
export interface Key {
  root: string;
  scale: string;
}

/** How to name a black key that no key or chord spells. */
export type Accidentals = 'sharps' | 'flats';

export type Instrument = 'guitar' | 'piano';

/** What a note is to its scale or chord. It decides the marker's colour and form. */
export type Role = 'root' | 'third' | 'fifth' | 'seventh' | 'other';

/** One note of a scale or chord: `{ note: 'Eb', pitchClass: 3, degree: 'b3', semitones: 3, role: 'third' }`. */
export interface Tone {
  note: string;
  pitchClass: number;
  degree: string;
  /** Above the root: a ninth is 14. */
  semitones: number;
  role: Role;
}

export interface Chord {
  /** Our usual spelling, in ASCII, which reads back as the same chord. */
  symbol: string;
  root: string;
  /** The symbol between root and slash: empty for a major triad, `m7b5`. */
  quality: string;
  /** The root, if there is no slash. */
  bass: string;
  /** From the root up. A bass from outside the chord is not among them. */
  notes: string[];
  tones: Tone[];
}
