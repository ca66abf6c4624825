import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { TileList } from '../../controls/TileList';
import { palettes } from '../../Palette';

const tileOf = ({ id }) => <Text>{id}</Text>;

const listOf = (count, onWantsMore) => (
  <ThemeProvider theme={palettes.dark}>
    <TileList
      sections={[
        { items: Array.from({ length: count }, (_, at) => ({ id: `n${at}` })) },
      ]}
      tileWidth={10_000}
      initialNumToRender={5}
      renderTile={tileOf}
      onWantsMore={onWantsMore}
    />
  </ThemeProvider>
);

test.each([
  [0, 1],
  [5, 1],
  [50, 0],
])('unscrolled, a list of %i asks for more %i times', (count, times) => {
  const more = jest.fn();
  render(listOf(count, more));
  screen.rerender(listOf(count, more));
  expect(more).toHaveBeenCalledTimes(times);
});

test('it asks again after a page that added nothing', () => {
  const more = jest.fn();
  render(listOf(3, more));
  screen.rerender(listOf(3));
  screen.rerender(listOf(3, more));
  expect(more).toHaveBeenCalledTimes(2);
});
