import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';
import { onKeys } from '../../../controls/keys';

const LETTERS = [...'abcdefgABCDEFG'];

/**
 * Reads a note from the keyboard, as it is written. A letter waits for its
 * sharp, its flat or Enter, so that the C of C# is never taken for the answer.
 */
export function useTypedNote(onNote: (note: string) => void) {
  const ref = useRef<View>(null);
  const [letter, setLetter] = useState('');
  useEffect(() => ref.current?.focus(), []);

  function answer(note: string) {
    setLetter('');
    onNote(note);
  }
  const begin = (key: string) => () => {
    // Or Enter would press whichever button was last clicked.
    ref.current?.focus();
    setLetter(key.toUpperCase());
  };
  const end = (sign: string) => () => answer(letter + sign);
  const keys = onKeys({
    ...Object.fromEntries(LETTERS.map(key => [key, begin(key)])),
    ...(letter && {
      '#': end('#'),
      s: end('#'),
      S: end('#'),
      b: end('b'),
      B: end('b'),
      Enter: end(''),
      ' ': end(''),
      Backspace: () => setLetter(''),
    }),
  });
  return { letter, answer, listener: { ref, tabIndex: -1 as const, ...keys } };
}
