import type { PropsWithChildren } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Line } from '../Elements';

const Bar = styled(Line)<{ $bottom: number }>`
  align-self: center;
  width: 100%;
  max-width: 560px;
  padding: 8px 16px ${({ $bottom }) => 16 + $bottom}px;
`;

/** A screen's main buttons, under whatever scrolls and clear of the home bar. */
export function FootBar({ children }: PropsWithChildren) {
  return <Bar $bottom={useSafeAreaInsets().bottom}>{children}</Bar>;
}
