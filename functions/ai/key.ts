import { charted } from '../../theory/chartSpelling';
import { parseChord } from '../../theory/chords';
import { hasDegree } from '../../theory/chords/tones';
import { isBlues } from '../../theory/diatonic';
import { choosable, isMinor, relativeKey } from '../../theory/keys';
import { namedKeys, type NamedKey } from '../../theory/namedKeys';
import { originIn } from '../../theory/numerals';
import { followKey } from '../../theory/transpose';
import type { Key } from '../../theory/types';
import { chordsOf, sameRoot, type Brief } from './tasks';

const NAMES_A_NOTE = /\b[A-G]b?(m|maj|min|dim|aug|sus|add)?(\d|\b)/;

/** The blues scale has a minor third, but its chords are major. */
const hasMinorTonic = (scale: string) => isMinor(scale) && !isBlues(scale);

/** The brief's key, with another scale if the tonic chord belies the model's. */
function heardKey(brief: Brief): Key {
  const { root, scale } = brief.key;
  const tonics = chordsOf(brief).filter(chord => sameRoot(chord, brief.key));
  const [third, other] = hasMinorTonic(scale)
    ? ['3', tonics.some(chord => hasDegree(chord, 'b7')) ? 'blues' : 'major']
    : ['b3', 'minor'];
  const belied = tonics.length > 0 && tonics.every(it => hasDegree(it, third));
  return { root, scale: belied ? other : scale };
}

/** Am F C G is as much in C as in A minor, so asking for either moves nothing. */
function startingKey(brief: Brief, named?: NamedKey) {
  const heard = heardKey(brief);
  const relative = relativeKey(heard);
  const chords = chordsOf(brief);
  const isRelative =
    named &&
    sameRoot(relative, named) &&
    (named.scale ?? 'major') === relative.scale &&
    chords.some(it => sameRoot(it, named)) &&
    chords.every(it => originIn(it, relative) === 'diatonic');
  return isRelative ? relative : heard;
}

/** "A major" leaves a blues a blues, and "A blues" leaves a minor one minor. */
function scaleFor({ scale }: Key, named = scale) {
  const stays = isBlues(named)
    ? hasMinorTonic(scale)
    : isBlues(scale) && named === 'major';
  return stays ? scale : named;
}

/** Chords change their quality only between major and minor. */
function followed(symbol: string, from: Key, to: Key) {
  if (isBlues(from.scale) && to.scale === 'minor') {
    const minor = symbol.replace(/^([A-G][#b]?)(?=[79]?$)/, '$1m');
    return followKey(minor, { ...to, root: from.root }, to);
  }
  const turns =
    !isBlues(from.scale) &&
    hasMinorTonic(from.scale) !== hasMinorTonic(to.scale);
  return followKey(symbol, from, turns ? to : { ...from, root: to.root });
}

function spelled(bars: string[][], key: Key) {
  const parsed = bars.map(bar => bar.flatMap(it => parseChord(it) ?? []));
  const symbols = charted(parsed.flat(), key).map(({ symbol }) => symbol);
  return parsed.map(bar => symbols.splice(0, bar.length));
}

/** The brief in the key that the description names, if any, and spelled as its key is. */
export function inNamedKey(brief: Brief, description: string): Brief {
  const all = namedKeys(description);
  const named = all.find(one => sameRoot(brief.key, one)) ?? all.at(-1);
  const from = startingKey(brief, named);
  const key = choosable({
    root: named?.root ?? from.root,
    scale: scaleFor(from, named?.scale),
  });
  const staysTrue = (words: string) =>
    (key.root === brief.key.root &&
      hasMinorTonic(key.scale) === hasMinorTonic(from.scale)) ||
    !NAMES_A_NOTE.test(words);
  return {
    ...brief,
    key,
    title: staysTrue(brief.title) ? brief.title : '',
    tips: brief.tips.filter(staysTrue),
    sections: brief.sections.map(({ name, bars }) => ({
      name,
      bars: spelled(
        bars.map(bar => bar.map(symbol => followed(symbol, from, key))),
        key,
      ),
    })),
  };
}
