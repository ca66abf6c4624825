import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {
  Display,
  Fill,
  Headline,
  Line,
  Page,
  Stack,
  TOUCH_SIZE,
} from '../Elements';
import { Button } from './Button';
import { AboveKeyboard } from './Layer';
import { useFormScroll } from './useFormScroll';

const Panel = styled.View<{ $top: number }>`
  gap: 8px;
  padding: ${({ $top }) => 8 + $top}px 16px 8px;
  background-color: ${({ theme }) => theme.panel};
`;

const TitleLine = styled(Line)`
  min-height: ${TOUCH_SIZE}px;
`;

const Measure = styled.View<{ $width: number; $bottom: number }>`
  align-self: center;
  gap: 24px;
  width: 100%;
  max-width: ${({ $width }) => $width}px;
  padding: 24px 16px ${({ $bottom }) => 24 + $bottom}px;
`;

/** The grey panel at the top of every screen, clear of the status bar. */
export function HeaderPanel({ children }: { children: ReactNode }) {
  return <Panel $top={useSafeAreaInsets().top}>{children}</Panel>;
}

export function BackButton() {
  const navigation = useNavigation();
  return (
    <Button
      label="Back"
      icon="arrow-left"
      iconOnly
      onPress={() => navigation.goBack()}
    />
  );
}

interface Props {
  title: string;
  /** A tab has a larger title and no Back button. */
  tab?: boolean;
  /** Beside the title. */
  actions?: ReactNode;
  /** Under the title, on the panel: search and filters. */
  filters?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, tab, actions, filters, children }: Props) {
  const Name = tab ? Display : Headline;
  return (
    <Page>
      <AboveKeyboard>
        <HeaderPanel>
          <TitleLine>
            {!tab && <BackButton />}
            <Fill>
              <Name role="heading" numberOfLines={tab ? 1 : 2}>
                {title}
              </Name>
            </Fill>
            {actions}
          </TitleLine>
          {filters && <Stack>{filters}</Stack>}
        </HeaderPanel>
        {children}
      </AboveKeyboard>
    </Page>
  );
}

/** A screen's scrolling content, in a column that is easy to read. */
export function Column(props: { width?: number; children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView {...useFormScroll()}>
      <Measure $width={props.width ?? 560} $bottom={bottom}>
        {props.children}
      </Measure>
    </ScrollView>
  );
}
