import { memo } from 'react';
import Svg, { Path, Text } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { merge } from '../../drawing/merge';
import { penAttributes } from '../../drawing/pen';
import type { Picture, Size } from '../../drawing/types';

interface Props {
  picture: Picture;
  /** The room to scale it into. Its own size unless given. */
  within?: Size;
}

/** Shows a picture in the current theme. */
export const Painting = memo(({ picture, within = picture }: Props) => {
  const theme = useTheme();
  return (
    <Svg
      aria-hidden
      width={within.width}
      height={within.height}
      viewBox={`0 0 ${picture.width} ${picture.height}`}
    >
      {merge(picture.shapes).map(shape =>
        'd' in shape ? (
          <Path key={shape.id} d={shape.d} {...penAttributes(shape, theme)} />
        ) : (
          <Text
            key={shape.id}
            x={shape.x.join(' ')}
            y={shape.y.join(' ')}
            fill={theme[shape.fill]}
            fontFamily={shape.typeface}
            fontSize={shape.size}
          >
            {shape.text}
          </Text>
        ),
      )}
    </Svg>
  );
});
