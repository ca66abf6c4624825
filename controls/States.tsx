import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Body, Heading } from '../Elements';
import { Icon, type IconName } from './Icon';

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
