import { act, screen } from '@testing-library/react-native';
import { BLANK } from '../../model/content';
import { fill, mountPhone, press } from './mount';

test('a chord from the library goes on a dashboard with its shape', async () => {
  const shelf = (await mountPhone()).shelves.get();
  const id = await act(() => shelf.create({ ...BLANK, title: 'Week 1' }));

  await press('Chords');
  await fill('Search chords', 'hm');
  await press('Bm, barre, frets x 2 4 4 3 2');
  expect(await screen.findByText('B minor')).toBeOnTheScreen();
  await press('Add to dashboard');
  await press('Week 1');

  expect(await screen.findByText('Added Bm to “Week 1”')).toBeOnTheScreen();
  expect((await shelf.read(id)).widgets).toMatchObject([
    {
      type: 'guitarChord',
      config: { chord: 'Bm', shape: { frets: [-1, 2, 4, 4, 3, 2] } },
    },
  ]);
});
