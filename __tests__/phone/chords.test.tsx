import { fireEvent, screen } from '@testing-library/react-native';
import { act } from 'react';
import { BLANK } from '../../model/content';
import { mountPhone } from './mount';

const press = async label =>
  fireEvent.press(await screen.findByLabelText(label));

test('a chord from the library goes on a dashboard with its shape', async () => {
  const shelf = (await mountPhone()).shelves.get();
  const id = await act(() => shelf.create({ ...BLANK, title: 'Week 1' }));

  fireEvent.press(screen.getByText('Chords'));
  fireEvent.changeText(await screen.findByLabelText('Search chords'), 'hm');
  await press('Bm, barre, frets x 2 4 4 3 2');
  expect(await screen.findByText('B minor')).toBeOnTheScreen();
  await press('Add to dashboard');
  fireEvent.press(await screen.findByText('Week 1'));

  expect(await screen.findByText('Added Bm to “Week 1”')).toBeOnTheScreen();
  expect((await shelf.read(id)).widgets).toMatchObject([
    {
      type: 'guitarChord',
      config: { chord: 'Bm', shape: { frets: [-1, 2, 4, 4, 3, 2] } },
    },
  ]);
});
