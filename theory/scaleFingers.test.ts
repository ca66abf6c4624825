import { everyIn } from './neck';
import { plainName } from './notes';
import { hasFingering, scaleFingers } from './scaleFingers';
import { scaleRun } from './scales';

const SCALES = ['major', 'minor', 'harmonic minor', 'melodic minor'];

test.each([
  ['C', 'major', '123123412312345', '543213214321321'],
  ['F', 'major', '123412312341234', '543213214321321'],
  ['B', 'major', '123123412312345', '432143213214321'],
  ['F#', 'major', '234123123412312', '432132143213214'],
  ['Bb', 'ionian', '212312341231234', '321432132143213'],
  ['Eb', 'minor', '312341231234123', '214321321432132'],
  ['G#', 'aeolian', '341231234123123', '321321432132143'],
  ['G#', 'harmonic minor', '341231234123123', '321432132143213'],
  ['C#', 'harmonic minor', '341231234123123', '321432132143213'],
  ['C#', 'melodic minor', '231234123123412', '321432132143213'],
])('two octaves of %s %s take %s and %s', (root, scale, right, left) => {
  expect(scaleFingers({ root, scale }, 'right', 2).join('')).toBe(right);
  expect(scaleFingers({ root, scale }, 'left', 2).join('')).toBe(left);
});

test.each(SCALES)(
  'in %s no thumb is on a black key and no finger is skipped',
  scale => {
    for (const pitch of everyIn([0, 11])) {
      const key = { root: plainName(pitch, 'sharps'), scale };
      const names = scaleRun(key, pitch, 3).map(it => plainName(it, 'sharps'));
      for (const hand of ['right', 'left']) {
        const fingers = scaleFingers(key, hand, 3);
        const outward = hand === 'right' ? fingers : [...fingers].reverse();
        expect(fingers).toHaveLength(names.length);
        expect(
          names.filter((_, index) => fingers[index] === 1).join(),
        ).not.toContain('#');
        expect(outward.join('')).toMatch(/^2?3?4?(1234?)+(5|12)?$/);
      }
    }
  },
);

test('other scales have no standard fingering', () => {
  expect(['dorian', 'blues', ...SCALES].filter(hasFingering)).toEqual(SCALES);
});
