import type * as z from 'zod/mini';
import type { Drawing, Size } from '../drawing/types';
import type { Phrase } from '../theory/phrase';
import type { Accidentals, Instrument, Key } from '../theory/types';
import type { Drill } from './drill';

/** What a widget shows, apart from its own config. */
export interface Scene {
  /** The dashboard's key if the widget follows it, and otherwise its own. */
  key: Key;
  accidentals: Accidentals;
  leftHanded: boolean;
}

/**
 * The room for a drawing. A drawing may come back larger, and then scrolls on
 * screen, or smaller, and is then centred.
 */
export interface Frame extends Size {
  /**
   * `screen` is played, so nothing shrinks below a fingertip. `still` is an
   * image or handout: it fits the width and has no controls. `question` is a
   * still with the answer left out. `thumbnail` is the main figure alone.
   */
  use: 'screen' | 'still' | 'question' | 'thumbnail';
  /** Turns a `question` round: marked but unlabelled where it was blank, or the other way. */
  reversed?: boolean;
  /** Whoever is looking can change its settings. */
  editable?: boolean;
  /** Makes a `still` an answer key's, which shows what was asked even if the widget hides it. */
  answers?: boolean;
}

/** A widget that has no place on a dashboard yet. What is left out takes its default. */
export interface Seed {
  type: string;
  config?: object;
  caption?: string;
  /** A key of its own. Without one it follows the dashboard's. */
  key?: Key;
  w?: number;
  h?: number;
}

/** `play` happens as the finger lands, and the others when it lifts without having moved. */
export type Action =
  | { type: 'play'; phrase: Phrase; from?: number }
  | { type: 'setKey'; key: Key }
  | { type: 'configure'; patch: object }
  | { type: 'addWidgets'; seeds: Seed[] }
  | { type: 'practise'; drill: Drill };

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Input<Config, Kind, Value> {
  kind: Kind;
  label: string;
  hint?: string;
  value: Value;
  /** The part of the config that a new value changes. */
  patch(value: Value): Partial<Config>;
}

interface TextRules {
  /** `chart` has several lines. `tab` is monospaced, without smart punctuation. `markdown` has a toolbar and a preview. */
  format: 'line' | 'chart' | 'tab' | 'markdown';
  placeholder?: string;
  /** Shown as a counter. Longer text stays in the field, explained, and is not applied. */
  limit?: number;
  /** Why this text is not applied. It stays in the field meanwhile. */
  refusal?(text: string): string | undefined;
}

/** One line of a Settings sheet. */
export type Field<Config> =
  | Input<Config, 'toggle', boolean>
  /** Outlined toggles for a few options, and a picker for many. */
  | (Input<Config, 'choice', string> & { options: Option<string>[] })
  /** The 4x3 grid. `names` spells the twelve pitch classes from C. */
  | (Input<Config, 'note', string> & { names: string[] })
  | (Input<Config, 'number', number> & {
      min: number;
      max: number;
      step?: number;
    })
  | (Input<Config, 'text', string> & TextRules)
  /** A row of buttons. */
  | { kind: 'actions'; label: string; options: Option<Action[]>[] }
  /** A drawing to tap, such as a shape being edited. */
  | {
      kind: 'drawing';
      label: string;
      hint?: string;
      height: number;
      draw(frame: Frame): Drawing<Action>;
    }
  /** An outlined box of problems. */
  | { kind: 'problems'; label: string; lines: string[] };

/** Everything the app knows about one kind of widget. */
export interface WidgetKind<Config> {
  name: string;
  /** One line, for the Widget Picker. */
  summary: string;
  /** A few sentences that unfold from the information button. */
  help: string;
  /** Whether it has a key, the dashboard's or its own. */
  keyed: boolean;
  /** In columns of twelve and in rows. */
  size: { w: number; h: number; minW: number; minH: number };
  /** Every field has a default, so `{}` is a new widget. It bounds whatever strangers can write. */
  schema: z.ZodMiniType<Config>;
  heading(config: Config, scene: Scene): { title: string; detail?: string };
  fields(config: Config, scene: Scene): Field<Config>[];
  draw(config: Config, scene: Scene, frame: Frame): Drawing<Action>;
  /** What the card's play button plays. */
  phrase?(config: Config, scene: Scene): Phrase;
  /** Whether it has nothing to play yet, and so no play button. */
  isSilent?(config: Config, scene: Scene): boolean;
  /** The worksheet's instruction above a `question` drawing. It never holds the answer. */
  task?(config: Config, scene: Scene): string;
  /** The instruction for a `reversed` question, if it can be asked that way. */
  reverseTask?(config: Config, scene: Scene): string | undefined;
  /** Further entries of the card's menu. */
  commands?(config: Config, scene: Scene): Option<Action[]>[];
  /** The tag that it suggests when its dashboard is published. */
  instrument?: Instrument;
}
