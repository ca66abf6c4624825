import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { BLANK } from '../../model/content';
import { placeSeeds } from '../../model/grid';
import { kindOf } from '../../widgets';
import { fill, mountPhone, press } from './mount';

const spies = [];
function spyOn(object, method) {
  spies.push(jest.spyOn(object, method));
  return spies.at(-1);
}
afterEach(() => spies.splice(0).forEach(spy => spy.mockRestore()));

async function chooseKey(root) {
  await press(/^Key: /);
  fireEvent.press(
    within(await screen.findByLabelText('Key note')).getByLabelText(root),
  );
  await press('Close');
}

/** Opens a stored dashboard with one widget of each type, whose id is its type. */
async function openWith(...types) {
  const { shelves } = await mountPhone();
  const shelf = shelves.get();
  const seeds = types.map(type => ({ type }));
  const widgets = placeSeeds([], seeds, () => types.shift());
  const id = await act(() => shelf.create({ ...BLANK, widgets }));
  await press(BLANK.title);
  await screen.findByLabelText('Title');
  async function leave() {
    await press('Back');
    await screen.findByText('New dashboard');
    return act(() => shelf.read(id));
  }
  return { shelf, id, widgets, leave };
}

test('a guest builds a dashboard, changes its key, and finds it as it was', async () => {
  await mountPhone();
  await screen.findByText('No dashboards yet');
  await press('New dashboard');
  await fill('Title', 'First songs');
  await press('Add widget');
  await press('Fretboard');
  await chooseKey('G');
  expect(
    await screen.findByLabelText(/^String 6, fret 3, G.*root/),
  ).toBeOnTheScreen();
  await press('Settings');
  await fill('Caption', 'Every G');
  await press('Close');
  await press('Back');
  await screen.findByText(/^1 widget/);

  screen.unmount();
  await mountPhone();
  await press('First songs');
  expect(
    await screen.findByLabelText(/^G major.*: settings/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Every G')).toBeOnTheScreen();
});

test('typing a title, dragging and a screen reader’s move draw no widget', async () => {
  const { leave } = await openWith('fretboard', 'piano');
  const draws = ['fretboard', 'piano'].map(type => spyOn(kindOf(type), 'draw'));
  const counts = () =>
    draws.map(
      draw =>
        draw.mock.calls.filter(([, , { use }]) => use === 'screen').length,
    );
  const first = () => screen.getAllByLabelText(/^Move /)[0];

  await fill('Title', 'Scales');
  await act(async () =>
    fireGestureHandler(getByGestureTestId('Move Fretboard'), [
      { translationY: 0 },
      { translationY: 5 },
      { translationY: 280 },
    ]),
  );
  await waitFor(() =>
    expect(first()).toHaveAccessibleName('Move Piano keyboard'),
  );
  fireEvent(first(), 'accessibilityAction', {
    nativeEvent: { actionName: 'ArrowDown' },
  });
  expect(first()).toHaveAccessibleName('Move Fretboard');
  expect(counts()).toEqual([0, 0]);

  await chooseKey('D');
  expect(counts()).toEqual([1, 1]);
  expect(await leave()).toMatchObject({ title: 'Scales', key: { root: 'D' } });
});

test.each([
  { part: 'heading' },
  { part: 'draw' },
  { part: 'fields', trigger: 'Settings' },
  { part: 'phrase', trigger: 'Play' },
])(
  'a widget that throws in $part takes down only its card, until the next key',
  async ({ part, trigger }) => {
    spyOn(console, 'error').mockImplementation(() => {});
    const { widgets, leave } = await openWith('scaleWheel', 'keySignature');
    const broken = spyOn(kindOf('scaleWheel'), part).mockImplementation(() => {
      throw new Error('Broken');
    });
    await chooseKey('F');
    if (trigger) {
      fireEvent.press(screen.getAllByLabelText(trigger)[0]);
    }
    expect(
      await screen.findByText("This widget can't be shown"),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/: settings$/)).toBeOnTheScreen();
    broken.mockRestore();
    await chooseKey('G');
    expect(screen.getAllByLabelText(/: settings$/)).toHaveLength(2);
    expect((await leave()).widgets).toEqual(widgets);
  },
);

test('a dashboard that cannot be edited says why, and changes only for the viewing', async () => {
  const { shelf, id, leave } = await openWith('piano');
  await act(() => shelf.remove(id));
  expect(await screen.findByText(/was deleted/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Move|Resize|Add widget|Title)/)).toBeNull();
  await chooseKey('E');
  await press(/^E major.*: options/);
  expect(await screen.findByText(kindOf('piano').help)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Remove')).toBeNull();
  await press('Close');
  expect((await leave()).key).toEqual(BLANK.key);
});
