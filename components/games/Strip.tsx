import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { Paint } from '../../Palette';

const Track = styled.View<{ $height: number }>`
  flex-direction: row;
  height: ${({ $height }) => $height}px;
  background-color: ${({ theme }) => theme.panel};
`;

interface Props {
  /** From 0 to 1. */
  share: number;
  tone: Paint;
  height: number;
}

/** Decoration for a figure that stands beside it. */
export function Strip({ share, tone, height }: Props) {
  const backgroundColor = useTheme()[tone];
  return (
    <Track aria-hidden $height={height}>
      <View style={{ width: `${share * 100}%`, backgroundColor }} />
    </Track>
  );
}
