import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useFormScroll } from '../useFormScroll';
import { PanelBody, type PanelProps } from './panel';

const SLIDE = { duration: 180 };
const LOW_SHARE = 0.5;

const { root } = StyleSheet.create({
  root: { flex: 1, pointerEvents: 'box-none' as const },
});

const Paper = styled.View`
  border-top-left-radius: 12px;
  border-top-right-radius: 12px;
  background-color: ${({ theme }) => theme.panel};
  pointer-events: none;
`;

const Grip = styled.View`
  align-self: center;
  width: 36px;
  height: 4px;
  margin-top: 8px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.line};
`;

const HeaderContext = createContext<ReactNode>(null);

const Ground = ({ style }: BottomSheetBackgroundProps) => (
  <Paper style={style} />
);

const Handle = () => (
  <>
    <Grip />
    {use(HeaderContext)}
  </>
);

export default function BottomPanel(props: PanelProps) {
  const { header, low, onClose, children } = props;
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return (
    <GestureHandlerRootView
      style={[root, { marginLeft: insets.left, marginRight: insets.right }]}
    >
      <HeaderContext value={header}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          // Or its clipped container would scroll to whatever takes the focus during the slide.
          detached
          enableOverDrag={false}
          enablePanDownToClose
          enableContentPanningGesture={false}
          animationConfigs={SLIDE}
          topInset={insets.top + 24}
          maxDynamicContentSize={low ? height * LOW_SHARE : undefined}
          backgroundComponent={Ground}
          handleComponent={Handle}
          onClose={onClose}
        >
          <BottomSheetScrollView {...useFormScroll()}>
            <PanelBody $inset={insets.bottom}>{children}</PanelBody>
          </BottomSheetScrollView>
        </BottomSheet>
      </HeaderContext>
    </GestureHandlerRootView>
  );
}
