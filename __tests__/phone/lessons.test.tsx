import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import MarkdownInput from '../../components/lessons/MarkdownInput';
import TabInput from '../../components/lessons/TabInput';
import TextBody from '../../components/lessons/TextBody';
import VideoBody from '../../components/lessons/VideoBody';
import { ServicesContext } from '../../contexts/services';
import { palettes } from '../../Palette';
import { VideoFrame } from '../../phone/VideoFrame';
import { watchable } from '../../services/watchable';

const PLAYER = 'https://www.youtube-nocookie.com/embed/aB3_dE-6gH9';
const LINK = 'https://youtu.be/aB3_dE-6gH9?t=95';

const press = name => fireEvent.press(screen.getByRole('button', { name }));

function show(element) {
  const services = {
    VideoFrame,
    online: watchable(true),
    sound: { play: jest.fn(), stop: jest.fn() },
  };
  render(
    <ServicesContext value={services}>
      <ThemeProvider theme={palettes.dark}>
        <NavigationContainer>{element}</NavigationContainer>
      </ThemeProvider>
    </ServicesContext>,
  );
  return services;
}

function Field({ Input, typed = '' }) {
  const [value, setValue] = useState(typed);
  return <Input label="Field" value={value} onChange={setValue} />;
}

beforeEach(() => Linking.openURL.mockClear());

test('a video loads on play, with an https referrer, and stays on its player', () => {
  show(<VideoBody config={{ link: LINK }} />);
  expect(screen.queryByTestId('webview')).toBeNull();
  press('Play video');
  const { props } = screen.getByTestId('webview');
  expect(props.source).toEqual({
    uri: `${PLAYER}?autoplay=1&playsinline=1&rel=0&start=95`,
    headers: { Referer: 'https://app.tonequilt/' },
  });
  const loads = (url, isTopFrame) =>
    props.onShouldStartLoadWithRequest({ url, isTopFrame });
  expect(loads(props.source.uri, true)).toBe(true);
  expect(loads('about:blank', false)).toBe(true);
  expect(loads('https://www.youtube-nocookie.com.example.com/', true)).toBe(
    false,
  );
  expect(loads('tel:123', false)).toBe(false);

  props.onOpenWindow({ nativeEvent: { targetUrl: 'tel:123' } });
  props.onOpenWindow({ nativeEvent: { targetUrl: LINK } });
  expect(Linking.openURL.mock.calls).toEqual([[LINK]]);
});

test('a video says why it cannot play', () => {
  const { online } = show(<VideoBody config={{ link: LINK }} />);
  act(() => online.set(false));
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  show(<VideoBody config={{ link: 'https://example.com/film' }} />);
  expect(screen.getByText('Unsupported video link')).toBeOnTheScreen();
});

test('in notes a chord plays and a link opens', () => {
  const { sound } = show(
    <TextBody config={{ text: '[Am7] and [more](https://example.com)' }} />,
  );
  press('Play Am7');
  expect(sound.play.mock.calls[0][0].steps[0].notes).toEqual([
    45, 52, 55, 60, 64,
  ]);
  fireEvent.press(screen.getByRole('link', { name: 'more' }));
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com');
});

test('the toolbar marks the selected words and keeps them selected', () => {
  show(<Field Input={MarkdownInput} typed="play slowly" />);
  const field = screen.getByLabelText('Field');
  fireEvent(field, 'selectionChange', {
    nativeEvent: { selection: { start: 5, end: 11 } },
  });
  press('Bold');
  expect(field.props).toMatchObject({
    value: 'play **slowly**',
    selection: { start: 7, end: 13 },
  });
});

test('the tab field is monospaced and leaves typing alone', () => {
  show(<Field Input={TabInput} />);
  press('Insert an empty stave');
  const field = screen.getByLabelText('Field');
  expect(field).toHaveDisplayValue(/^e\|-+\|\sB/);
  expect(field).toHaveStyle({
    fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace',
  });
  expect(field.props).toMatchObject({
    autoCorrect: false,
    autoCapitalize: 'none',
  });
  expect(field.props.keyboardType).toBe(
    Platform.OS === 'ios' ? 'ascii-capable' : undefined,
  );
});
