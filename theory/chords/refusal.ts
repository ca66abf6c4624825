import { withSigns } from '../notes';
import { CHORD_NAME_LIMIT, parseChord } from './parse';

/** Up to three chords that a mistyped name may have meant: `Cmja7` gives `Cmaj7` first. */
export function nearestChords(text: string) {
  const typed = text.trim().slice(0, CHORD_NAME_LIMIT);
  const cuts = Array.from(typed.slice(1), (_, index) => [
    typed.slice(0, -index - 1),
    typed.slice(-index - 1),
  ]);
  const chords = [
    ...cuts.map(([head, tail]) => head + tail.replace(/(.)(.)/, '$2$1')),
    ...cuts.flatMap(([head, tail]) =>
      [...'adijsu'].map(letter => head + letter + tail),
    ),
    ...cuts.map(([head, tail]) => head + tail.slice(1)),
    typed.slice(1),
    ...cuts.map(([head]) => head),
  ].flatMap(guess => parseChord(guess) ?? []);
  const root = chords[0]?.root;
  const symbols = chords.filter(it => it.root === root).map(it => it.symbol);
  return root
    ? [...new Set([...symbols, `${root}m`, `${root}7`])].slice(0, 3)
    : [];
}

/** Why a chord name cannot be read, with the nearest names. Nothing if it can. */
export function chordRefusal(text: string) {
  if (parseChord(text)) {
    return undefined;
  }
  if (text.length > CHORD_NAME_LIMIT) {
    return `A chord name can have ${CHORD_NAME_LIMIT} characters. This one has ${text.length}.`;
  }
  if (!text.trim()) {
    return 'Type a chord name, such as Am7 or D/F♯.';
  }
  const nearest = nearestChords(text).map(withSigns).join(', ');
  const advice = nearest
    ? `Did you mean ${nearest.replace(/, (?=[^,]*$)/, ' or ')}?`
    : 'A chord name starts with a note from A to G, such as Am7.';
  return `Can’t read “${text.trim()}” as a chord. ${advice}`;
}
