/** From string 6 to string 1: -1 is muted and 0 is open. */
export type Frets = readonly number[];

/** A shape that the search has found, before it is fingered. */
export interface Candidate {
  frets: Frets;
  notes: number[];
  /** The lowest fret that is held down, or 0. */
  low: number;
  /** What is wrong with it, whoever fingers it and wherever it lies. */
  flaws: number;
  /** What it loses by the tones that it leaves out. */
  thin: number;
  /** A chord of up to four notes in root position. */
  isPlain: boolean;
}

export interface Fingering {
  fingers: number[];
  /** 0 for a shape that lies under the hand, and about 5 for a hard one. */
  effort: number;
}

/** How a shape is usually held. */
export interface Hold extends Fingering {
  /** How early it is taught, if at all: 0 is first. */
  stage?: number;
}

interface Voiced {
  /** The same in every release: `Am_x02210`, `Am_57-60-64`. */
  id: string;
  /** The chord's symbol. */
  name: string;
  root: string;
  quality: string;
  /** MIDI numbers, from the lowest string or key. */
  notes: number[];
  /** 0 with the root in the bass, 1 with the next tone, and so on. -1 if the bass is not of the chord. */
  inversion: number;
  /** A three-note chord on three strings or keys. */
  isTriad: boolean;
  /** What players call it, if anything: `barre`, `drop 2`, `rootless`. */
  form?: string;
}

export interface GuitarVoicing extends Voiced {
  instrument: 'guitar';
  frets: Frets;
  /** For each string, 1 (index) to 4, or 0 for none. All 0 for a user's shape that no hand can hold. */
  fingers: readonly number[];
  /** An open string, and nothing above fret 4. */
  isOpen: boolean;
  /** The lowest string that sounds. */
  startingString: number;
}

export interface PianoVoicing extends Voiced {
  instrument: 'piano';
  /** For each note, 1 (thumb) to 5. All 0 for a user's notes that two hands cannot hold. */
  fingers: readonly number[];
  /** How many of the lowest notes the left hand takes. */
  left: number;
}

export type Voicing = GuitarVoicing | PianoVoicing;

/** A voicing as it is stored or entered. Fingers and hands are worked out where they are left out. */
export type HandShape =
  | { frets: Frets; fingers?: readonly number[] }
  | { notes: number[]; left?: number };
