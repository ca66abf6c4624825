import Svg, { Circle, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { Body, Display, Fill, Line } from '../../Elements';

export function Brand() {
  const { root, third, fifth, seventh } = useTheme();
  return (
    <Line $gap={16}>
      <Svg aria-hidden width={64} height={64}>
        <Rect width={30} height={30} rx={4} fill={root} />
        <Circle cx={49} cy={15} r={15} fill={third} />
        <Circle cx={15} cy={49} r={15} fill={fifth} />
        <Circle cx={49} cy={49} r={15} fill={seventh} />
      </Svg>
      <Fill>
        <Display $bold>Tonequilt</Display>
        <Body $tone="inkMuted">Music theory you can see and hear</Body>
      </Fill>
    </Line>
  );
}
