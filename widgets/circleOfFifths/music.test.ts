import { schema } from './config';
import { drawCircle } from './draw';
import { phraseOf } from './music';

const scene = { key: { root: 'C', scale: 'major' }, accidentals: 'sharps' };

test('N.C. keeps its time in silence, and each step lights its own chord', () => {
  const config = schema.parse({
    progression: '| C | N.C. G | NC |',
    tempo: 120,
    loop: true,
  });
  const { steps, loop } = phraseOf(config, scene);
  const { cueBox } = drawCircle(config, scene, {
    width: 390,
    height: 600,
    use: 'screen',
  });
  expect(
    steps.map(({ at, length, cue }) => [at, length, cueBox(cue).name]),
  ).toEqual([
    [0, 2, 'Bar 1, I C'],
    [3, 1, 'Bar 2, V G'],
  ]);
  expect(loop).toBe(6);
});
