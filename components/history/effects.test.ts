import { BLANK } from '../../model/content';
import { effectsOf } from './effects';

const widget = (id, fields = {}) => ({
  id,
  x: 0,
  y: 0,
  w: 6,
  h: 5,
  config: {},
  ...fields,
});

test('names all that a restore changes', () => {
  const current = { ...BLANK, widgets: [...'abcde'].map(id => widget(id)) };
  const version = {
    title: 'Older',
    key: { root: 'G', scale: 'major' },
    widgets: [
      widget('a'),
      widget('b', { y: 5 }),
      widget('c', { caption: 'Verse' }),
      widget('f'),
    ],
  };
  expect(effectsOf(current, current)).toEqual([]);
  expect(effectsOf(version, current)).toEqual([
    'brings back 1 widget',
    'removes 2 widgets',
    'changes 1 widget',
    'moves 1 widget',
    'sets the key to G major',
    'changes the title',
  ]);
});
