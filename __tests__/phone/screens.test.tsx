import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { kindOf, WIDGET_TYPES } from '../../widgets';
import { backendOn, mountMember } from './member';
import { mountPhone, openLink, press, resize } from './mount';

const WEB_ONLY = /\d(?:r?em|v[wh])\b|^[\d.]+px$|calc\(|var\(|NaN|\0/;

const SCREENS = {
  community: 'Community needs a connection',
  chords: 'Triads',
  games: 'Your map of the neck',
  settings: 'Note naming',
  'chords/guitar/Am7': 'Keys it belongs to',
  'name-a-shape/piano': 'Tap some notes',
  'games/name-the-fret': 'Standard round',
  ai: 'Describe the music',
  plans: 'Current plan',
  'account/password': 'Email me a code',
  'account/delete': 'Delete for good',
  deleted: 'Nothing deleted',
  credits: 'Lettering',
  nowhere: 'Page not found',
};

/** Loose text crashes a phone, and a style in a browser's units is dropped. */
function expectNative() {
  const views = screen.UNSAFE_root.findAll(
    ({ type }) => typeof type === 'string',
  );
  const loose = views
    .filter(({ type }) => type !== 'Text')
    .flatMap(({ children }) => children.filter(it => typeof it === 'string'));
  const styles = views
    .flatMap(({ props }) =>
      Object.entries(StyleSheet.flatten(props.style) ?? {}),
    )
    .filter(([, value]) => WEB_ONLY.test(value));
  expect([...loose, ...styles]).toEqual([]);
}

test('the theme resolves to native styles, also while pressed or focused', async () => {
  await mountPhone();
  expect(screen.getByText('Dashboards')).toHaveStyle({
    fontSize: 30,
    lineHeight: 41,
    fontFamily: 'TonequiltSans-Regular',
  });
  const button = screen.getByLabelText('New dashboard');
  expect(button).toHaveStyle({ minHeight: 48, backgroundColor: '#5F9EA0' });
  const field = screen.getByLabelText('Search dashboards');
  fireEvent(field, 'focus', { nativeEvent: {} });
  expect(field).toHaveStyle({ outlineWidth: 2 });
  fireEvent(button, 'responderGrant', {
    persist() {},
    currentTarget: { measure() {} },
    nativeEvent: {},
  });
  expect(button).toHaveStyle({ opacity: 0.55 });
});

test.each([
  ['phone', 390, 844],
  ['tablet', 1180, 820],
])('links open the screens on a %s', async (_, width, height) => {
  resize(width, height);
  await mountMember(backendOn('premium'));
  for (const [path, text] of Object.entries(SCREENS)) {
    await openLink(path);
    await screen.findByText(text);
    expectNative();
    if (screen.queryByLabelText('Back')) {
      await press('Back');
    }
  }
});

test('every widget is added, drawn, set and removed', async () => {
  await mountPhone();
  await press('New dashboard');
  for (const type of WIDGET_TYPES) {
    await press('Add widget');
    await press(kindOf(type).name);
    await press(/: settings$/);
    await screen.findByLabelText('Caption');
    expectNative();
    await press('Remove');
  }
});
