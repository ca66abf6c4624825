import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Body, Heading } from '../Elements';
import { Icon, type IconName } from './Icon';

const GROW = { flexGrow: 1 };

const Middle = styled.View`
  flex-grow: 1;
  align-self: center;
  align-items: center;
  justify-content: center;
  gap: 16px;
  width: 100%;
  max-width: 440px;
  padding: 32px 16px;
`;

interface Props {
  icon: IconName;
  title: string;
  text?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Stands where a list is empty, offline or failed. */
export function Empty({ icon, title, text, children }: Props) {
  return (
    <ScrollView
      // With no button to tab to, the keyboard could not scroll it.
      tabIndex={children ? undefined : 0}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={GROW}
    >
      <Middle>
        <Icon name={icon} tone="accent" size={56} />
        <Heading role="heading" aria-level={2} $centred>
          {title}
        </Heading>
        {text ? (
          <Body $tone="inkMuted" $centred>
            {text}
          </Body>
        ) : null}
        {children}
      </Middle>
    </ScrollView>
  );
}

export function Loading({ text }: { text?: string }) {
  return (
    <Middle>
      <ActivityIndicator
        aria-label={text ?? 'Loading'}
        size="large"
        color={useTheme().accent}
      />
      {text ? <Body $centred>{text}</Body> : null}
    </Middle>
  );
}
