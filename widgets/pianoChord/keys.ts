import { keyboard, whiteKeysIn } from '../../drawing/keyboard';
import { textWidth } from '../../drawing/measure';
import type { Box, Label, Size } from '../../drawing/types';
import { toneIn } from '../../theory/chords';
import type { Span } from '../../theory/neck';
import { MIDDLE_C, mod12, octaveOf, withSigns } from '../../theory/notes';
import type { PianoVoicing } from '../../theory/voicings';
import { markOf, type Figure, type Subject } from '../chordDiagram/parts';

const MARGIN = 8;
/** On a narrower white key, a marker's lettering is too small to read. */
const LEGIBLE_KEY = 21;
const KEY_LENGTH = 4.6;
const LEAST_SEMITONES = 11;

/** Down to C or F and up to E or B, so that the black keys keep their twos and threes. */
const groupStart = (midi: number) =>
  midi - (mod12(midi) < 5 ? mod12(midi) : mod12(midi) - 5);
const groupEnd = (midi: number) => groupStart(midi) + (mod12(midi) < 5 ? 4 : 6);

const keyWidth = (range: Span, width: number) =>
  width / whiteKeysIn(range).length;

/** Whole groups of keys if there is room, and otherwise little more than the notes. */
function rangeFor(notes: number[], width: number): Span {
  const [low = MIDDLE_C, high = MIDDLE_C] = [notes[0], notes[notes.length - 1]];
  const start = groupStart(low);
  const whole: Span = [
    start,
    groupEnd(Math.max(high, start + LEAST_SEMITONES)),
  ];
  const spare = Math.max(0, LEAST_SEMITONES - (high - low));
  const from = Math.max(start, low - spare);
  return keyWidth(whole, width) >= LEGIBLE_KEY
    ? whole
    : [from, Math.max(high, from + LEAST_SEMITONES)];
}

/** Moves labels apart that would touch, and keeps them within the box. */
function spread(labels: Label[], { x, width }: Box) {
  const half = (label: Label) => textWidth(label.text, label.size) / 2 + 1.5;
  const sweep = (inTurn: Label[], edge: number, way: number) =>
    inTurn.map(label => {
      const at = way * Math.max(way * label.x, way * edge + half(label));
      edge = at + way * half(label);
      return { ...label, x: at };
    });
  return sweep(sweep(labels, x, 1).reverse(), x + width, -1).reverse();
}

/** One keyboard with some of the voicing's notes: their hands above it and their names below. */
function row(subject: Subject<PianoVoicing>, notes: number[], room: Box) {
  const { chord, voicing, labels } = subject;
  const range = rangeFor(notes, room.width);
  const size = Math.round(
    Math.min(20, Math.max(12, Math.min(room.width / 20, room.height / 12))),
  );
  const band = size * 1.6;
  const step = Math.min(
    keyWidth(range, room.width),
    (room.height - 2 * band) / 2.4,
  );
  const width = step * whiteKeysIn(range).length;
  const height = Math.min(step * KEY_LENGTH, room.height - 2 * band);
  const top = room.y + (room.height - height) / 2;
  const keys = keyboard(range, {
    x: room.x + (room.width - width) / 2,
    y: top,
    width,
    height,
  });

  const fingerOn = (midi: number) =>
    String(voicing.fingers[voicing.notes.indexOf(midi)] || '');
  const label = (text: string, over: number[], y: number): Label => {
    const x =
      over.reduce((sum, midi) => sum + keys.keyAt(midi).centre.x, 0) /
      over.length;
    return { x, y: top + y, text, size, fill: 'inkMuted' };
  };
  const hands = [
    voicing.notes.slice(0, voicing.left),
    voicing.notes.slice(voicing.left),
  ].flatMap((held, hand) =>
    notes.includes(held[0])
      ? label(hand ? 'right hand' : 'left hand', held, -band / 2)
      : [],
  );
  const names = (labels === 'question' ? [] : notes).map(midi => {
    const { note } = toneIn(chord, midi);
    const text =
      labels === 'finger'
        ? withSigns(note) + octaveOf(note, midi)
        : fingerOn(midi);
    return label(text, [midi], height + band * 0.55);
  });
  const markerOn = (midi: number) =>
    keys.mark(midi, ...markOf(subject, midi, fingerOn(midi)));
  const overlay = keys.overlayUnder(markerOn);
  return {
    shapes: [
      ...keys.shapes,
      ...(subject.blank ? [] : notes).flatMap(markerOn),
      ...spread(hands, room),
      ...spread(names, room),
    ],
    light: (heard: readonly number[]) =>
      overlay({ notes: notes.filter(midi => heard.includes(midi)) }),
  };
}

/** A voicing on the keys. In a narrow card each hand has its own keyboard, the right above the left. */
export function chordKeys(
  subject: Subject<PianoVoicing>,
  room: Size,
  from = 0,
): Figure {
  const { notes, left } = subject.voicing;
  const width = room.width - 2 * MARGIN;
  const isCramped =
    keyWidth(rangeFor(notes, width), width) <
    Math.min(LEGIBLE_KEY, room.height / 10);
  const hands = [notes.slice(left), notes.slice(0, left)].filter(
    hand => hand.length,
  );
  const parts = isCramped && hands.length ? hands : [notes];
  const height = (room.height - MARGIN / 2) / parts.length;
  const rows = parts.map((part, index) =>
    row(subject, part, {
      x: from + MARGIN,
      y: MARGIN / 2 + index * height,
      width,
      height,
    }),
  );
  return {
    ...room,
    shapes: rows.flatMap(({ shapes }) => shapes),
    overlay: heard => rows.flatMap(({ light }) => light(heard.notes)),
  };
}
