import { act, screen, waitFor } from '@testing-library/react-native';
import { BLANK } from '../../model/content';
import { placeSeeds } from '../../model/grid';
import { mountPhone, press } from './mount';

async function openCard(seed) {
  const { shelves, sound } = await mountPhone();
  const prepare = jest.spyOn(sound, 'prepare');
  const shelf = shelves.get();
  const widgets = placeSeeds([], [seed], () => 'only');
  const id = await act(() => shelf.create({ ...BLANK, widgets }));
  await press(BLANK.title);
  await screen.findByLabelText(/: settings$/);
  return { prepare, makeReadOnly: () => act(() => shelf.remove(id)) };
}

/** Both plain and drawn text. The drawn has no spaces. */
const words = () =>
  screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string')
    .map(({ props }) => props.content ?? props.children)
    .filter(text => typeof text === 'string')
    .join(' ');

const ADVICE = /card’s ?settings|dotsinSettings/;

test.each([
  { type: 'tab' },
  { type: 'text' },
  { type: 'video' },
  { type: 'fretboard', config: { show: 'dots' } },
])(
  'an empty $type has no play button, and sends only its editor to its settings',
  async seed => {
    const { makeReadOnly } = await openCard(seed);
    await waitFor(() => expect(words()).toMatch(ADVICE));
    expect(screen.queryByLabelText('Play')).toBeNull();
    await makeReadOnly();
    await screen.findByLabelText(/: options$/);
    expect(words()).toMatch(/Nonotes|Nothing written|No video/);
    expect(words()).not.toMatch(ADVICE);
  },
);

test.each([
  [
    { type: 'fretboard', config: { show: 'chord', frets: [0, 3] } },
    [40, 43, 48, 52, 55, 60, 64, 67],
  ],
  [{ type: 'piano', config: { octaves: 1 } }, [60, 62, 64, 65, 67, 69, 71, 72]],
])('the marked notes of %j are readied first', async (seed, marked) => {
  const { prepare } = await openCard(seed);
  await waitFor(() => expect(prepare).toHaveBeenCalled());
  const [, notes] = prepare.mock.lastCall;
  expect(new Set(notes.slice(0, marked.length))).toEqual(new Set(marked));
});
