import type { Drawing, Picture, Size } from '../../drawing/types';
import { toneIn } from '../../theory/chords';
import { withSigns } from '../../theory/notes';
import type { Chord, Role } from '../../theory/types';
import type { HandShape, Voicing } from '../../theory/voicings';
import type { Action, Field } from '../kind';
import type { ChordConfig, Labels } from './config';

/** A voicing, and how to show it. */
export interface Subject<Played extends Voicing> {
  chord: Chord;
  voicing: Played;
  /** A `question` shows fingers, and no names or colours. */
  labels: Labels | 'question';
  /** Leaves the notes out, for a student to mark. */
  blank?: boolean;
  leftHanded: boolean;
}

export type Figure = Picture & Pick<Drawing<never>, 'overlay'>;

export type Reshape = (shape: HandShape) => Partial<ChordConfig>;

/** What differs between the guitar's and the piano's chord diagrams. */
export interface Parts<Played extends Voicing = Voicing> {
  instrument: Played['instrument'];
  /** `from` is the x at which its room starts, for a row of figures in one picture. */
  figure(subject: Subject<Played>, room: Size, from?: number): Figure;
  editor: {
    hint: string;
    height: number;
    draw(
      subject: Subject<Played>,
      room: Size,
      reshape: Reshape,
    ): Drawing<Action>;
  };
  /** Further ways to enter a shape. */
  fields?(voicing: Played, reshape: Reshape): Field<ChordConfig>[];
}

/** The colour and lettering of one note's marker. */
export function markOf(
  { chord, labels }: Subject<Voicing>,
  midi: number,
  finger: string,
): [Role, string] {
  const tone = toneIn(chord, midi);
  if (labels === 'question') {
    return ['other', finger];
  }
  return [tone.role, labels === 'finger' ? finger : withSigns(tone[labels])];
}
