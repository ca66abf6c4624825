export type Sign = 'segno' | 'fine' | 'coda';

/** How many bars come before each sign that has been met. */
export type Places = Partial<Record<Sign, number>>;

const SIGNS: [Sign, RegExp][] = [
  ['segno', /^(segno|𝄋)$/iu],
  ['fine', /^fine\.?$/i],
  ['coda', /^(to )?(coda\.?|𝄌)$/iu],
];

/** `DC` and `D. C.` could be two chords, unless `al` follows. */
export const GO_BACK = /d\.[cs]\b\.?|d\.? ?[cs]\.?(?= al )|da capo|dal segno/
  .source;
const JUMP = new RegExp(`^(${GO_BACK})(?: *al +(.+))?$`, 'i');

export const signOf = (typed: string) =>
  SIGNS.find(([, pattern]) => pattern.test(typed))?.[0];

export const isJump = (typed: string) => JUMP.test(typed);

/** The bars that `D.C.` or `D.S. al Coda` goes back over. Nothing for another word, or if a sign is missing. */
export function jumpSpan(typed: string, places: Places, end: number) {
  const [jump, back = '', goal] = JUMP.exec(typed) ?? [];
  const from = /s/i.test(back) ? places.segno : 0;
  const sign = goal ? signOf(goal) : undefined;
  const to = goal ? sign && places[sign] : (places.fine ?? places.coda ?? end);
  return jump && from !== undefined && to !== undefined && from < to
    ? { from, to }
    : undefined;
}
