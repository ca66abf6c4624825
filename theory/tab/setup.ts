import { cached } from '../cached';
import { STANDARD_TUNING, TUNINGS, type Tuning } from '../neck';
import { mod12, pitchClass } from '../notes';
import { plainly } from './rows';

/** How the guitar is prepared. */
export interface Setup {
  tuning: Tuning;
  capo: number;
}

/** A string is tuned down by up to a fifth sooner than up by more than a third. */
const DEEPEST_DROP = 7;
const ROMAN = 'i ii iii iv v vi vii viii ix x xi xii'.split(' ');
const CARDINALS = 'one two three four five six seven eight nine'.split(' ');
const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth'.split(' ');
/** A tuning's name counts alone only as a whole line, since lyrics and playing hints use the same words. */
const ABOUT_TUNING =
  /\btun(?:ing|ed?)\b|^\W*(?:(?:drop|open) [a-g][#b]?|dadgad|[\w/]+[ -]step down)\W*$/;
const STEP = /\b(half|1\/2|semi|whole|full|one|1)(?: a)?[ -]?(?:step|tone)/;
const SIX_NOTES = new RegExp(
  `(?:^|tuning|tuned|\\b(?:to|is)|[:(=-]) ?${'([a-g][#b]?)\\d?[ ,-]{0,3}'.repeat(6)}(?![a-z#])`,
);
const OPEN_TUNINGS: Partial<Record<string, Tuning>> = {
  a: TUNINGS.openG.notes.map(note => note + 2),
  c: [36, 43, 48, 55, 60, 64],
  d: TUNINGS.openD.notes,
  e: TUNINGS.openD.notes.map(note => note + 2),
  g: TUNINGS.openG.notes,
};

const shiftTo = (name: string, open: number) =>
  mod12(pitchClass(name) - open + DEEPEST_DROP) - DEEPEST_DROP;

export const shifted = (tuning: Tuning, semitones: number) =>
  tuning.map(open => open + semitones);

/** How unlike a guitar's strings these names are, from string 6 up. */
function strangeness(names: string[]) {
  const shifts = names.map((name, index) =>
    shiftTo(name, STANDARD_TUNING[index]),
  );
  return shifts.reduce((sum, shift) => sum + Math.abs(shift - shifts[2]), 0);
}

/** Whether six names run from the thickest string to the thinnest. */
export const runUpward = (names: string[]) =>
  strangeness(names) < strangeness([...names].reverse());

/** The tuning with these six names, from string 6 up. */
export const tuningOf = (names: string[]) =>
  STANDARD_TUNING.map((open, index) => open + shiftTo(names[index], open));

function capoIn(line: string) {
  if (
    /\b(?:no|without(?: a)?) capo|capo\W{1,4}(?:no(?!\W{0,2}\d)|none|off)\b/.test(
      line,
    )
  ) {
    return 0;
  }
  const before = /\b(\w{1,7}) fret [ck]apo/.exec(line);
  const after =
    /\b[ck]apo(?:\W{1,4}(?:on|at|in|the|fret|no)\b){0,4}\W{0,4}(\w{1,7})/.exec(
      line,
    );
  const word = (before ?? after)?.[1];
  if (!word || /\bda capo|capo i (?!fret)\w/.test(line)) {
    return undefined;
  }
  const spelled = Math.max(
    ...[ROMAN, CARDINALS, ORDINALS].map(words => words.indexOf(word)),
  );
  const fret = spelled < 0 ? parseInt(word, 10) : spelled + 1;
  return fret <= ROMAN.length ? fret : undefined;
}

function spelledTuning(line: string) {
  const [, ...names] = SIX_NOTES.exec(line) ?? [];
  return names.length
    ? tuningOf(runUpward(names) ? names : names.reverse())
    : undefined;
}

function namedTuning(line: string) {
  const [, open] = /\bopen[ -]([a-g])(?![\w#])/.exec(line) ?? [];
  if (open) {
    return OPEN_TUNINGS[open];
  }
  const [, drop] = /\bdrop(?:ped)?[ -]?([a-g][#b]?)(?!\w)/.exec(line) ?? [];
  const [, lowest = drop] =
    /(?:^|: ?|\()([b-e][#b]?) (?:standard|tuning)/.exec(line) ??
    /tuning\W+([a-g][#b]?)$/.exec(line) ??
    [];
  const [, step] = (/down|lower/.test(line) && STEP.exec(line)) || [];
  const lowering = step && (/half|1\/2|semi/.test(step) ? -1 : -2);
  const base = drop ? TUNINGS.dropD.notes : STANDARD_TUNING;
  return lowest || step || line.includes('standard')
    ? shifted(base, (lowest && shiftTo(lowest, base[0])) || lowering || 0)
    : undefined;
}

const tuningIn = (line: string) =>
  ABOUT_TUNING.test(line)
    ? (spelledTuning(line) ?? namedTuning(line))
    : undefined;

const statedIn = cached((text: string) => {
  const line = plainly(text).toLowerCase().replace(/ +/g, ' ').trim();
  return { capo: capoIn(line), tuning: tuningIn(line) };
});

/** The setup after a line such as `Capo on 2nd fret` or `Tuning: drop D`. */
export function adjust(setup: Setup, text: string): Setup {
  const { capo = setup.capo, tuning = setup.tuning } = statedIn(text);
  return { capo, tuning };
}
