import type { ComponentProps, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Detail, Fill, Line, TOUCH_SIZE } from '../Elements';
import { typefaces } from '../Palette';
import { Labelled } from './Labelled';
import { useAnnouncement } from './useAnnouncement';

export const Entry = styled.TextInput.attrs(({ theme }) => ({
  placeholderTextColor: theme.inkMuted,
  selectionColor: theme.accent,
}))<{ $invalid?: boolean }>`
  min-height: ${TOUCH_SIZE}px;
  padding: 12px;
  border: 1px solid
    ${({ theme, $invalid }) => ($invalid ? theme.danger : theme.line)};
  border-radius: 4px;
  font-family: ${typefaces.regular};
  font-size: 1rem;
  color: ${({ theme }) => theme.ink};
  &:focus {
    outline: 2px solid
      ${({ theme, $invalid }) => ($invalid ? theme.danger : theme.accent)};
    outline-offset: -1px;
  }
`;

/** What is wrong with a field, under it. */
export function FieldError({ text }: { text?: string }) {
  useAnnouncement(text);
  return text ? (
    <Detail role="alert" $tone="danger">
      {text}
    </Detail>
  ) : null;
}

interface Props extends ComponentProps<typeof Entry> {
  label: string;
  hint?: string;
  error?: string;
  /** A button in the field's row. */
  beside?: ReactNode;
}

export function TextField({ label, hint, error, beside, ...entry }: Props) {
  return (
    <Labelled label={label} hint={hint}>
      <Line>
        <Fill>
          <Entry
            aria-label={label}
            $invalid={Boolean(error)}
            textAlignVertical={entry.multiline ? 'top' : 'center'}
            {...entry}
          />
        </Fill>
        {beside}
      </Line>
      <FieldError text={error} />
    </Labelled>
  );
}
