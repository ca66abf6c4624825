import fc from 'fast-check';
import { BLANK, coverOf } from '../content';
import { readCover } from '../entry';
import { openWidget } from '../openWidget';
import { STARTERS } from '../starters';
import { snapshotOf } from '../snapshot';
import { starterContent } from '../starters/content';
import { cardOf } from './card';
import { linkTo } from './links';
import {
  publishRefusal,
  splitTags,
  suggestedTags,
  tagsSchema,
} from './publishing';
import { keysFor, keysOf } from './search';

const starter = name => starterContent(STARTERS.get(name));

function finds(text, title, tag?) {
  const keys = keysOf({ title, authorName: 'Tester', tags: ['guitar'] });
  return keysFor({ text, tag }).every(key => keys.includes(key));
}

describe('search', () => {
  test.each([
    ['BLUES slow', 'Slow blues in A'],
    ['  slo,  blu ', 'Slow blues in A'],
    ['tester guitar blues', 'Slow blues in A'],
    ['etude', 'Étude'],
    ['e\u0301tude', 'ETUDE'],
    ['grosse ovelse', 'Große øvelse'],
    ['F# minor', 'F♯ minor'],
    ['f♯m7', 'F#m7 shapes'],
    ['F sharp', 'F♯ minor'],
    ['Bb', 'B-flat blues'],
    ['b♭ blues', 'Blues in Bb'],
    ['ii v i', 'ii–V–I'],
    ["beginner's", 'Beginner’s scales'],
    ['#blues', 'Blues'],
    ['ГАММ', 'Гаммы'],
    ['和弦', '吉他和弦练习'],
    ['constructor', '__constructor__'],
    ['Dominantseptakkordumkehrungen', 'Dominantseptakkordumkehrungen'],
  ])('%j finds %j', (text, title) => expect(finds(text, title)).toBe(true));

  test.each([
    ['slow jazz', 'Slow blues in A'],
    ['F# minor', 'F minor'],
    ['F minor', 'F♯ minor'],
    ['blues in G', 'Blues in A'],
  ])('%j misses %j', (text, title) => expect(finds(text, title)).toBe(false));

  test('the instrument filter takes a tag, and not a word of the title', () => {
    expect(finds('', 'Piano tunes', 'guitar')).toBe(true);
    expect(finds('', 'Piano tunes tag:piano', 'piano')).toBe(false);
  });

  test("any of a title's words find it, in any order", () => {
    const words = fc.array(fc.string({ unit: 'grapheme' }), { maxLength: 8 });
    const cases = words.chain(all =>
      fc.tuple(fc.constant(all), fc.shuffledSubarray(all)),
    );
    fc.assert(
      fc.property(cases, ([all, some]) => finds(some.join(' '), all.join(' '))),
      { seed: 1 },
    );
  });
});

describe('publishing', () => {
  const read = text => tagsSchema.safeParse(splitTags(text));

  test.each([
    [' Blues,  12  bar ,,blues;', ['blues', '12 bar']],
    ['#jazz #F# minor', ['jazz', 'f# minor']],
    ['a,b,c,d,e,f,g,h,A,', [...'abcdefgh']],
    ['', []],
  ])('the tags %j are %j', (text, tags) =>
    expect(read(text).data).toEqual(tags),
  );

  test.each([
    ['a,b,c,d,e,f,g,h,i', '8 tags'],
    ['slow blues for complete beginners', 'commas'],
  ])('the tags %j are refused', (text, reason) =>
    expect(read(text).error.issues[0].message).toContain(reason),
  );

  test('tags are suggested by the widgets', () => {
    const suggested = (...types) =>
      suggestedTags({ ...BLANK, widgets: types.map(type => ({ type })) });
    expect(suggested('tab', 'fretboard', 'text')).toEqual(['guitar']);
    expect(suggested('pianoChord', 'guitarChord')).toEqual(['piano', 'guitar']);
    expect(suggested('modeTable', 'theremin')).toEqual([]);
  });

  test('it takes a title and a widget', () => {
    const { widgets } = starter('caged');
    expect(publishRefusal({ ...BLANK, title: 'Named' })).toMatch('widget');
    expect(publishRefusal({ ...BLANK, widgets })).toMatch('title');
    expect(publishRefusal({ ...BLANK, widgets, title: ' ' })).toMatch('title');
    expect(publishRefusal(starter('caged'))).toBeUndefined();
  });
});

describe('a card', () => {
  const cardFor = content => cardOf({ snapshot: snapshotOf(content) });

  test.each([...STARTERS.keys()])('of %s has its cover', name => {
    const content = starter(name);
    expect(openWidget(readCover(cardFor(content)))).toEqual(
      openWidget(coverOf(content)),
    );
  });

  test('stays small when the layout is padded', () => {
    const content = starter('caged');
    const config = { padding: 'x'.repeat(600_000) };
    const widgets = [{ ...content.widgets[0], config }];
    const card = cardFor({ ...content, widgets });
    expect(JSON.stringify(card).length).toBeLessThan(1000);
  });
});

test('a link opens the web app, or else the phone app', () => {
  expect(linkTo({ id: 'x' }, 'https://a.test')).toBe(
    'https://a.test/community/x',
  );
  expect(linkTo({ token: 'x' })).toBe('tonequilt://shared/x');
});
