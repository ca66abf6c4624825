import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { sameItems } from '../../controls/sameItems';
import { bandsOf } from '../../drawing/bands';
import { outlineOf } from '../../drawing/glyphs';
import { merge, type Merged } from '../../drawing/merge';
import { penAttributes } from '../../drawing/pen';
import type { Picture, Size } from '../../drawing/types';
import type { Palette } from '../../Palette';

/** Android holds each Svg in one bitmap, so a long tab is several. */
const BAND_HEIGHT = 1000;

// What a new drawing leaves as it was, such as a neck's wood, is not rendered again.
const KeptPath = memo(Path);
const KeptText = memo(Text);

const element = (shape: Merged, palette: Palette) =>
  'd' in shape ? (
    <KeptPath key={shape.id} d={shape.d} {...penAttributes(shape, palette)} />
  ) : (
    <KeptText
      key={shape.id}
      x={shape.x.join(' ')}
      y={shape.y.join(' ')}
      fill={palette[shape.fill]}
      fontFamily={shape.typeface}
      fontSize={shape.size}
      // Android would shift each placed glyph by its kerning with the next.
      kerning={shape.x.length > 1 ? '0' : undefined}
    >
      {shape.text}
    </KeptText>
  );

interface BandProps extends Size, Pick<Picture, 'shapes' | 'traced'> {
  viewBox: string;
}

function Band({ shapes, traced, ...frame }: BandProps) {
  const theme = useTheme();
  const merged = merge(shapes, theme, traced ? outlineOf : undefined);
  return (
    <Svg aria-hidden {...frame}>
      {merged.map(shape => element(shape, theme))}
    </Svg>
  );
}

/** An edit in a long tab changes only one of its bands. */
const KeptBand = memo(
  Band,
  ({ shapes: before, ...was }, { shapes, ...now }) =>
    sameItems(Object.values(was), Object.values(now)) &&
    sameItems(before, shapes),
);

interface Props {
  picture: Picture;
  /** The room to scale it into. Its own size unless given. */
  within?: Size;
}

/** Shows a picture in the current theme. */
export const Painting = memo(({ picture, within }: Props) => {
  const { width, traced } = picture;
  return bandsOf(picture, within ? Infinity : BAND_HEIGHT).map(
    ({ top, height, shapes }) => {
      const size = within ?? { width, height };
      const viewBox = `0 ${top} ${width} ${height}`;
      return shapes.length === 0 ? (
        <View key={top} style={size} />
      ) : (
        <KeptBand
          key={top}
          width={size.width}
          height={size.height}
          {...{ viewBox, shapes, traced }}
        />
      );
    },
  );
});
