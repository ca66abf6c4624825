import type { Phrase } from '../../theory/phrase';
import { GLOW } from './voices';

/** A phrase laid on the output's clock. Its steps are counted on through the passes of a loop. */
export interface Timeline {
  phrase: Phrase;
  origin: number;
}

export const stepOf = ({ phrase }: Timeline, count: number) =>
  phrase.steps.at(phrase.loop ? count % phrase.steps.length : count);

/** Each time is reckoned from the origin, so nothing drifts. Past the last step it is the end. */
export function timeOf({ phrase, origin }: Timeline, count: number) {
  const { steps, loop } = phrase;
  if (loop) {
    const passes = Math.floor(count / steps.length);
    return origin + passes * loop + steps[count % steps.length].at;
  }
  const last = steps[steps.length - 1];
  return origin + (steps.at(count)?.at ?? last.at + (last.length ?? GLOW));
}

/** Lays a phrase so that at `time` it is `fraction` of the way from step `count` to the next. */
export function lay(phrase: Phrase, time: number, count: number, fraction = 0) {
  const [from, to] = [count, count + 1].map(each =>
    timeOf({ phrase, origin: 0 }, each),
  );
  return { phrase, origin: time - from - fraction * (to - from) };
}
