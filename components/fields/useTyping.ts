import { useState } from 'react';

/** The text of a field. Refused text stays in it, until the value changes by other means. */
export function useTyping(
  value: string,
  refusalOf: (text: string) => string | undefined,
  apply: (text: string) => void,
  initial = value,
) {
  const [text, setText] = useState(initial);
  const [seen, setSeen] = useState({ value, text });
  if (value !== seen.value || text !== seen.text) {
    setSeen({ value, text });
    if (text === seen.text) {
      setText(value);
    }
  }
  function type(typed: string) {
    setText(typed);
    if (!refusalOf(typed)) {
      apply(typed);
    }
  }
  return { text, refusal: refusalOf(text), type };
}
