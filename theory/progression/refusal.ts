import { chordRefusal } from '../chords';
import { isJump } from './jumps';
import { looksLikeNumber, runsTogether, TIME_SIGNATURE } from './numbers';
import { isRepeatMark } from './read';

function numberRefusal(word: string) {
  if (runsTogether(word)) {
    return `“${word}” could be one chord or several. Put spaces between chords, and write one as 5(7) or 2m7.`;
  }
  return /^[a-z-]+ [#b]?\d/i.test(word)
    ? `Can’t tell if the number in “${word}” is a chord. Write headings and repeats as in “Verse: 1 4 5 x2”.`
    : `Can’t read “${word}” as a number chord, such as 4, 6m, ♭7 or 1/3.`;
}

/** Why a word is left out of a progression. `numbered` is whether the chart is in Nashville numbers. */
export function wordRefusal(word: string, numbered: boolean) {
  if (isRepeatMark(word)) {
    return `There is no bar before ${word} to repeat.`;
  }
  if (isJump(word)) {
    return `Can’t follow “${word}”. It needs bars before it, with Segno for D.S., Fine for al Fine and To Coda for al Coda.`;
  }
  if (TIME_SIGNATURE.test(word)) {
    const chord = word.replace('/', 'maj/');
    const advice =
      numbered && !word.endsWith('8')
        ? `, or write ${chord} for the chord`
        : '';
    return `“${word}” looks like a time signature. Set Beats per bar${advice}.`;
  }
  if (numbered || runsTogether(word)) {
    return numberRefusal(word);
  }
  return looksLikeNumber(word)
    ? `Can’t read “${word}”. Numbers such as 4 and 6m are chords only in a chart without chord names or numerals.`
    : chordRefusal(word);
}
