import type { Paint, Weight } from '../Palette';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Box = Point & Size;

export interface Pen {
  fill?: Paint;
  stroke?: Paint;
  /** Of the stroke: 1 unless given. */
  width?: number;
  dashed?: boolean;
  opacity?: number;
}

/**
 * Outlines that share a layer and a pen are painted as one element, where the
 * first of them stands, and a layer's labels go over its outlines. Raise the
 * layer (0 unless given) for whatever must cover something else.
 */
interface Layered {
  layer?: number;
}

export interface Outline extends Pen, Layered {
  /** SVG path data that starts with an absolute move. */
  d: string;
}

export interface LabelStyle extends Layered {
  size: number;
  /** `ink` unless given. */
  fill?: Paint;
  weight?: Weight;
  italic?: boolean;
  /** `middle` unless given. */
  anchor?: 'start' | 'middle' | 'end';
}

/** One line of text. `y` is the middle of its capitals. */
export interface Label extends LabelStyle, Point {
  text: string;
}

export type Shape = Outline | Label;

export interface Picture extends Size {
  shapes: Shape[];
  /** The heights, in order, at which a page may end. Without any it stays whole. */
  breaks?: number[];
  /** On screen its note names and numbers are outlines, which are laid out much sooner than text. */
  traced?: boolean;
}

/** A place that answers a tap, a key or a screen reader. Of two that overlap, the later wins. */
export interface Spot<Action> extends Box {
  /** As read aloud: "String 5, fret 3, C, root". */
  name: string;
  /** The true hit area, if it is not the box. The box then lies inside it. */
  polygon?: Point[];
  selected?: boolean;
  /** It carries a marker, so it is likely to be played. */
  marked?: boolean;
  actions: Action[];
}

/** What can be heard at this moment. */
export interface Heard {
  /** MIDI numbers, from whichever widget. */
  notes: readonly number[];
  /** The cue of the current step, if this drawing's own phrase is playing. */
  cue?: string;
}

export interface Drawing<Action> extends Picture {
  spots: Spot<Action>[];
  /** Shapes laid over the picture while something sounds, without redrawing it. */
  overlay?: (heard: Heard) => Shape[];
  /** What a sideways swipe does. */
  swipe?: { next: Action[]; previous: Action[] };
  /** The x to bring into view when the picture is wider than its card. */
  focusX?: number;
  /** Where a cue stands, so that a scrolled card can follow the playing. */
  cueBox?: (cue: string) => Box | undefined;
}
