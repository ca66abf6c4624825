import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useFormScroll } from '../useFormScroll';
import { PanelBody, type PanelProps } from './panel';

export type Side = 'left' | 'right';

const Paper = styled.View<{ $side: Side; $top: number; $edge: number }>`
  flex: 1;
  align-self: ${({ $side }) => ($side === 'left' ? 'flex-start' : 'flex-end')};
  width: ${({ $edge }) => 420 + $edge}px;
  padding-top: ${({ $top }) => 8 + $top}px;
  padding-left: ${({ $side, $edge }) => ($side === 'left' ? $edge : 0)}px;
  padding-right: ${({ $side, $edge }) => ($side === 'right' ? $edge : 0)}px;
  background-color: ${({ theme }) => theme.panel};
  box-shadow: 0 0 0 1px ${({ theme }) => theme.line};
`;

export function SidePanel(props: PanelProps & { side: Side }) {
  const { header, side, children } = props;
  const insets = useSafeAreaInsets();
  return (
    <Paper $side={side} $top={insets.top} $edge={insets[side]}>
      {header}
      <ScrollView {...useFormScroll()}>
        <PanelBody $inset={insets.bottom}>{children}</PanelBody>
      </ScrollView>
    </Paper>
  );
}
