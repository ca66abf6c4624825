import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Body } from '../Elements';
import { useAnnouncement } from './useAnnouncement';

type Tone = 'accent' | 'success' | 'caution' | 'danger';

const Frame = styled.View<{ $tone: Tone }>`
  gap: 8px;
  padding: 12px 16px;
  border: 1px solid ${({ theme, $tone }) => theme[$tone]};
  border-radius: 4px;
  background-color: ${({ theme }) => theme.page};
`;

interface Props {
  tone?: Tone;
  text: string;
  children?: ReactNode;
}

/** An outlined box for a result, a problem or an explanation. */
export function Callout({ tone = 'accent', text, children }: Props) {
  useAnnouncement(tone === 'danger' && text);
  return (
    <Frame role={tone === 'danger' ? 'alert' : 'status'} $tone={tone}>
      <Body>{text}</Body>
      {children}
    </Frame>
  );
}
