import fc from 'fast-check';
import { parseTab } from '.';
import { tabPhrase } from './rhythm';

const LABELS = ['e|', 'B|', 'G|', 'D|', 'A|', 'E|'];
const OPEN = [40, 45, 50, 55, 59, 64];

const stave = (rows, labels = LABELS) =>
  labels
    .map(
      (label, index) => label + (rows[index] ?? rows[0].replace(/[^|]/g, '-')),
    )
    .join('\n');
const strum = (labels = LABELS) => stave(Array(6).fill('--0--|'), labels);
const frets = text =>
  parseTab(text)
    .steps.map(({ notes }) => notes.map(note => note.fret).join('+'))
    .join(' ');
const midis = text =>
  parseTab(text).steps.map(({ notes }) => notes.map(note => note.midi));
const problems = text =>
  parseTab(text).blocks.filter(block => block.kind === 'problem');

const RIFF = [
  '--0-----12--|',
  '--1--3------|',
  '------------|',
  '------------|',
  '--------10--|',
  '3-----------|',
];
const RIFF_NOTES = [[43], [60, 64], [62], [55, 76]];

describe('however it is written, a riff is the same', () => {
  test.each([
    'E|,B|,G|,D|,A|,E|',
    'e,b,g,d,a,e',
    'e ,B ,G ,D ,A ,E ',
    'e:,B:,G:,D:,A:,E:',
    'e |,H |,G |,D |,A |,E |',
    'e||,B||,G||,D||,A||,E||',
    'e-|,B-|,G-|,D-|,A-|,E-|',
    '(e),(B),(G),(D),(A),(E)',
    'e],B],G],D],A],E]',
    '1|,2|,3|,4|,5|,6|',
    '1) ,2) ,3) ,4) ,5) ,6) ',
    '1e|,2B|,3G|,4D|,5A|,6E|',
    '1 e ,2 B ,3 G ,4 D ,5 A ,6 E ',
    'E4|,B3|,G3|,D3|,A2|,E2|',
    'E4-,B3-,G3-,D3-,A2-,E2-',
    'high e|,B|,G|,D|,A|,low E|',
    '1st|,2nd|,3rd|,4th|,5th|,6th|',
    'Mi|,Si|,Sol|,Re|,La|,Mi|',
    'E I-,B I-,G I-,D I-,A I-,E I-',
    '|,|,|,|,|,|',
    ',,,,,',
    'e|,  B|,  G|,  D|,  A|,  E|',
    '> e|,> B|,> G|,> D|,> A|,> E|',
    ' |,T|,A|,B|, |, |',
  ])('labelled %s', labels => {
    const text = stave(RIFF, labels.split(','));
    expect(midis(text)).toEqual(RIFF_NOTES);
    expect(problems(text)).toEqual([]);
  });

  test.each(
    Object.entries({
      'CRLF and a byte order mark': text =>
        `\uFEFF${text.replace(/\n/g, '\r\n')}`,
      'a blank line after each string': text => text.replace(/\n/g, '\n\n'),
      'a page break inside it': text => text.replace('\nG', '\n \nG'),
      'en dashes': text => text.replace(/-/g, '–'),
      'em dashes': text => text.replace(/-/g, '—'),
      'a phone’s dash for two hyphens': text => text.replace(/--/g, '—'),
      'a blog’s dashes for two and three': text =>
        text.replace(/---/g, '—').replace(/--/g, '–'),
      'box drawing': text => text.replace(/-/g, '─').replace(/\|/g, '│'),
      'spaces for dashes': text => text.replace(/-/g, ' '),
      'a letter O for zero': text => text.replace('-0-', '-O-'),
      'a site’s markup': text => `[tab]${text}[/tab]`,
      'an underlined heading': text => `Pre-Chorus\n----------\n${text}`,
      'palm muting and counts': text => `   PM---|\n${text}\n  1 & 2 &`,
      'a triplet bracket': text => `  |--3--|\n${text}`,
      'remarks beside it': text =>
        text.replace('|\n', '| 2nd time - slow (bars 3-4)\n'),
      'lyrics and a list': text =>
        `A well-known song\n- 2\n${text}\nBe-bop-a-lula\n\nG 3-2-0-0-0-3\nD x-x-0-2-3-2`,
      'a legend': text =>
        `${text}\n\n| h  hammer-on\n| p  pull-off\n| /  slide`,
    }),
  )('with %s', (_, rewrite) => {
    const text = rewrite(stave(RIFF));
    expect(midis(text)).toEqual(RIFF_NOTES);
    expect(problems(text)).toEqual([]);
  });

  test('twice with no blank line between', () => {
    expect(midis(`${stave(RIFF)}\n${stave(RIFF)}`)).toEqual([
      ...RIFF_NOTES,
      ...RIFF_NOTES,
    ]);
  });
});

test.each([
  [['-12-10-24-'], '12 10 24'],
  [['-0-22-'], '0 22'],
  [['-0230-23-'], '0 2 3 0 2 3'],
  [['-579-12-'], '5 7 9 12'],
  [['-101214-810-'], '10 12 14 8 10'],
  [['-310-2222-'], '3 1 0 2 2 2 2'],
  [['-11-', '-00-'], '0+1 0+1'],
  [['-10-10-', '-9---9-'], '9+10 9+10'],
  [['-10-12-', '-09-08-'], '9+10 8+12'],
  [['-12---', '--13--'], '12 13'],
  [['-12-|-3-|', '---|-5-|'], '12 5+3'],
  [['-5h7p5/9\\7s5~~-t12-'], '5 7 5 9 7 5 12'],
  [['-8b10r8p5-7b(9)-7b1/2-7b½-7pb9-7(9)-7bfull-'], '8 5 7 7 7 7 7 7'],
  [['-1-|-3-|', '---2---|'], '1 2 3'],
  [['-1-|', '---2'], '1 2'],
  [['-7b9--r7-5-'], '7 5'],
  [['-7b½-5-', '-----5-'], '7 5+5'],
  [['-x-(5)-X-3--x4'], '5 3'],
])('%j is played as %s', (rows, played) => {
  expect(frets(stave(rows))).toBe(played);
  expect(problems(stave(rows))).toEqual([]);
});

test('a string that is all frets needs no dash', () => {
  expect(frets(stave(['02303532'], [...'eBGDAE']))).toBe('0 2 3 0 3 5 3 2');
});

test('a natural harmonic has its own pitch', () => {
  expect(midis(stave(['-<12>-<7>-<5>-']))).toEqual([[76], [83], [88]]);
});

test.each([
  ['e B G D A D', [38, 45, 50, 55, 59, 64]],
  ['eb Bb Gb Db Ab Eb', [39, 44, 49, 54, 58, 63]],
  ['e♭ b♭ g♭ d♭ a♭ e♭', [39, 44, 49, 54, 58, 63]],
  ['D A F# D A D', [38, 45, 50, 54, 57, 62]],
  ['D A G D A D', [38, 45, 50, 55, 57, 62]],
  ['D B G D G D', [38, 43, 50, 55, 59, 62]],
  ['E B G# E B E', [40, 47, 52, 56, 59, 64]],
  ['E C G C G C', [36, 43, 48, 55, 60, 64]],
  ['B F# D A E B', [35, 40, 45, 50, 54, 59]],
])('the labels %s give the tuning', (names, notes) => {
  expect(midis(strum(names.split(' ').map(name => `${name}|`)))).toEqual([
    notes,
  ]);
});

test.each([
  ['Capo: 2', 2],
  ['CAPO ON 3RD FRET', 3],
  ['capo IV', 4],
  ['(Capo on the second fret)', 2],
  ['5th fret capo', 5],
  ['Standard tuning, capo 1', 1],
  ['No capo, 4 bars', 0],
  ['Da capo 2 times', 0],
  ['Tuning: half step down', -1],
  ['Tuning: Eb Ab Db Gb Bb Eb', -1],
  ['Tuning: D standard', -2],
  ['Tuning: eadgbe', 0],
  ['Tuning: 4/4', 0],
  ['I take a step down the road', 0],
  ['A tune for a decade', 0],
  ['Standard tuning, 1/2 step down', -1],
  ['Slide a half step down', 0],
])('“%s” moves the strings by %i', (line, shift) => {
  expect(midis(`${line}\n${strum()}`)).toEqual([
    OPEN.map(open => open + shift),
  ]);
});

test('a tuning line holds for unnamed strings, and a capo as a footnote', () => {
  expect(midis(`Drop D\n${strum(Array(6).fill('|'))}\n\nCapo 2`)).toEqual([
    [40, 47, 52, 57, 61, 66],
  ]);
});

test('names place a stave that is upside down or has only some strings', () => {
  expect(midis(stave(RIFF).split('\n').reverse().join('\n'))).toEqual(
    RIFF_NOTES,
  );
  expect(midis('B|--5--|\nG|--7--|\n\nE|--3--|\n\ne|--3--|')).toEqual([
    [62, 64],
    [43],
    [67],
  ]);
});

test('what cannot be read is kept as text, with its line and the cause', () => {
  const five = stave(RIFF, Array(5).fill('|'));
  expect(problems(`Intro\n${five}`)).toEqual([
    {
      kind: 'problem',
      message: 'Lines 2 to 6: a stave needs 6 strings, and this one has 5.',
      lines: five.split('\n'),
    },
  ]);
  const garbled = stave(RIFF.with(2, '---??-------|'));
  expect(midis(garbled)).toEqual(RIFF_NOTES);
  expect(problems(garbled)).toMatchObject([
    { message: 'Line 3: “??” is not a tab sign, so it is not played.' },
  ]);
});

test('two licks on the same three strings are no stave of six', () => {
  const lick = 'e|--5--|\nB|-----|\nG|-----|';
  expect(midis(`${lick}\n\n${lick}`)).toEqual([[69], [69]]);
});

test('a string that has lost its dashes is pointed out', () => {
  expect(problems(stave(RIFF.with(1, '-1-3-|')))).toMatchObject([
    { message: expect.stringMatching(/^Line 2: .* out of step/) },
  ]);
});

test('headings, chords and lyrics go with what they belong to', () => {
  expect(
    parseTab(
      `[Intro]\n    Am\n${stave(RIFF)}\n    la    sing it\n\nC   G\nSing along`,
    ).blocks,
  ).toMatchObject([
    { kind: 'heading', text: 'Intro' },
    {
      above: [[{ text: 'Am', column: 3 }]],
      below: [[{ text: 'la' }, { text: 'sing it' }]],
    },
    { text: '' },
    { text: 'Sing along', chords: [{ text: 'C' }, { text: 'G', column: 4 }] },
  ]);
});

describe('bends', () => {
  const played = rows => tabPhrase(parseTab(stave(rows)), 60, false).steps;
  /** The frets that each pluck passes through. */
  const heard = row =>
    played([row])
      .map(({ notes: [note], bends = [[{ semitones: 0 }]] }) =>
        bends[0]
          .map(({ semitones }) => note - 64 + semitones)
          .filter((fret, index, all) => fret !== all[index - 1])
          .join('>'),
      )
      .join(' ');

  test.each([
    ['7b9 7B9 7b(9) 7(9) 7^(9) 7b 7bfull 7b(full) 7bend', '7>9'],
    ['7b[9] 7bend9 7(b9) 7b>9 7b+1', '7>9'],
    ['7b{1/2} 7b_1/2', '7>8'],
    ['7b1 7--b9 (7)b9 7b9~~ 7b19', '7>9'],
    ['7b8 7b1/2 7b½ 7b(1/2) 7^1/2 7b.5 7hb', '7>8'],
    ['7b1/4 7b¼ 7b7.5', '7>7.5'],
    ['12b12.5', '12>12.5'],
    ['7b10 7b1.5 7b1½ 7b1-1/2 7b1_1/2', '7>10'],
    ['7b9r7 7b9r 7br 7b-r 7b9~~r7 7b(9)r(7) 7(9)r7 7b9rb7 7b9b7', '7>9>7'],
    ['7b9r7b10', '7>9>7>10'],
    ['7b9r7p5', '7>9>7 5'],
    ['1b1', '1>3'],
    ['2b4r2 2b4b2', '2>4>2'],
    ['15b17r15', '15>17>15'],
    ['7pb9 7pb', '9'],
    ['7pb9r7 7pbr 9r7 (9)r7', '9>7'],
    ['7(19) 7(7) 7(1) 7harm 7r 7b5', '7'],
    ['7^9 7-(9) 7h9', '7 9'],
    ['5-7b', '5 7>9'],
  ])('%s sound as %s', (spellings, path) => {
    for (const spelling of spellings
      .split(' ')
      .map(it => it.replace('_', ' '))) {
      expect([spelling, heard(`--${spelling}--|`)]).toEqual([spelling, path]);
    }
  });

  test('only the bent string moves, and it arrives before the next note', () => {
    const [{ notes, bends, length }] = played(['-5--5-|', '-8b---|']);
    expect(notes).toEqual([67, 69]);
    expect(bends.map(bend => bend.at(-1).semitones)).toEqual([2, 0]);
    expect(bends[0].at(-1).at).toBeLessThanOrEqual(length / 2);
  });
});

describe('rhythm', () => {
  const play = (text, loop = false) => tabPhrase(parseTab(text), 60, loop);
  const order = text =>
    play(text)
      .steps.map(step => step.cue)
      .join('');

  test.each([
    ['-0-2-3---5-|', [0, 0.5, 1, 2], 2.5],
    ['-0-2-|-3-5-|', [0, 0.5, 1, 1.5], 2],
    ['--0--2--|--3--5--|', [0, 0.5, 1, 1.5], 2],
    ['-8-10-12-7-|', [0, 0.5, 1, 1.5], 2],
    ['8---10--12--7---|', [0, 0.5, 1, 1.5], 2],
    ['--0---2-|--3---5-|', [0, 0.5, 1, 1.5], 2],
  ])('comes from the spacing of %s', (row, times, loop) => {
    expect(play(stave([row]), true)).toMatchObject({
      steps: times.map(at => ({ at })),
      loop,
    });
  });

  test('repeats are played but not written out', () => {
    const dotted = stave(['-0-|--1-2--|-3-|', '---|*-----*|---|']);
    expect(frets(dotted)).toBe('0 1 2 3');
    expect(order(dotted)).toBe('012123');
    expect(order(stave(Array(6).fill('-0-|:-1-:|-2-|')))).toBe('0112');
    expect(order(`${stave(['-0-1-|'])} x3`)).toBe('010101');
    expect(order(`${stave(['-0-1-|'])}\n(2 times)`)).toBe('0101');
  });

  describe('endings', () => {
    const marked = (row, labels) =>
      stave([row, ...Array(5).fill(row.replace(/\d/g, '-'))], labels);
    const TUNE = '-0-|:-1-|-2-------:|-3--------|-4-|';

    test.each([
      ['1.         2.', '012134'],
      ['|1.--------|2.--------|', '012134'],
      ['1.________ 2.________', '012134'],
      ['[1.      ] [2.      ]', '012134'],
      ['┌1─────────┌2────────', '012134'],
      ['(1)        (2)', '012134'],
      ['1st time   2nd time', '012134'],
      ['Ending 1   Ending 2', '012134'],
      ['1.         2.\n  Am   G', '012134'],
      ['1.         2.\n   |-3-|', '012134'],
      ['1, 2.      3.', '01212134'],
      ['1.2.       3.', '01212134'],
      ['1.-3.      4.', '0121212134'],
      ['1          2', '0121234'],
      ['1.  2.  3.  4.', '0121234'],
      ['1.         3.', '0121234'],
    ])('%j is played as %s', (labels, played) => {
      const line = `${' '.repeat(10)}${labels}\n`;
      expect(order(line + marked(TUNE))).toBe(played);
      expect(order(line + marked(TUNE, Array(6).fill(' |')))).toBe(played);
    });

    test('a bracket’s long dashes are as wide as the stave’s', () => {
      const text = `${' '.repeat(10)}|1.--------|2.----|\n${marked(TUNE)}`;
      expect(order(text.replace(/--/g, '—'))).toBe('012134');
    });

    test('a bracket as long as the stave is no seventh string', () => {
      const bare = row => marked(row, Array(6).fill('|'));
      expect(
        order(`${bare(':-0-|')}\n\n|1.--|2.--|\n${bare('-1-:|-2--|')}`),
      ).toBe('0102');
    });

    test('no labels and marks, however muddled, leave a note unplayed', () => {
      const label = fc.constantFrom(
        '1.',
        '2.',
        '1,3.',
        '2,4.',
        '3.',
        '1st time',
        '2nd time',
        '',
      );
      const bar = fc.constantFrom('-5--|', ':-5-|', '-5-:|', ':-5:|');
      const part = fc
        .tuple(
          fc.array(label, { maxLength: 2 }),
          fc.array(bar, { minLength: 1, maxLength: 4 }),
          fc.constantFrom('', ' x3'),
        )
        .map(
          ([labels, bars, count]) =>
            `  ${labels.join('   ')}\n${marked(bars.join(''))}${count}`,
        );
      fc.assert(
        fc.property(fc.array(part), parts => {
          const text = parts.join('\n\n');
          const cues = new Set(play(text).steps.map(step => step.cue));
          expect(cues.size).toBe(text.split('5').length - 1);
        }),
        { seed: 4, numRuns: 300 },
      );
    });

    test('they may alternate, and a count takes the first again', () => {
      expect(
        order(`       1,3.  2,4.\n${marked(':-0-|-1--:|-2--:|-3-|')}`),
      ).toBe('010201023');
      expect(order(`       1.    2.\n${marked(':-0-|-1--:|-2-|')} x3`)).toBe(
        '010102',
      );
    });

    test.each([
      ['1st ending:', '2nd ending:'],
      ['[Ending 1]', '[Ending 2]'],
      ['First time', 'Second time'],
    ])(
      '“%s” needs no repeat mark, and goes back to the heading',
      (one, two) => {
        const parts = ['Intro', 'Verse', one, two, 'Outro'];
        expect(
          order(parts.map(part => `${part}\n${stave(['-5-|'])}`).join('\n\n')),
        ).toBe('012134');
      },
    );

    test.each([
      ['-5-|', '012'],
      [':-5-:|', '01122'],
    ])('numbered exercises of %s are none', (row, played) => {
      expect(
        order(`${stave(['-0-|'])}\n\n1.\n${marked(row)}\n\n2.\n${marked(row)}`),
      ).toBe(played);
    });
  });
});

describe('properties', () => {
  const seeded = { seed: 4, numRuns: 200 };

  test('any chords, written out, read back the same', () => {
    const chord = fc
      .array(fc.option(fc.nat(24)), { minLength: 6, maxLength: 6 })
      .filter(row => row.some(Number.isInteger));
    fc.assert(
      fc.property(fc.array(chord, { minLength: 1 }), chords => {
        const rows = LABELS.map((_, string) =>
          chords.map(row => `-${row[string] ?? ''}`.padEnd(4, '-')).join(''),
        );
        const played = chords.map(row =>
          row.filter(Number.isInteger).reverse().join('+'),
        );
        expect(frets(stave(rows))).toBe(played.join(' '));
      }),
      seeded,
    );
  });
});
