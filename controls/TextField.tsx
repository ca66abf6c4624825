import type { ComponentProps } from 'react';
import styled from 'styled-components/native';
import { Detail, TOUCH_SIZE } from '../Elements';
import { typefaces } from '../Palette';
import { Labelled } from './Labelled';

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

interface Props extends ComponentProps<typeof Entry> {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, ...entry }: Props) {
  return (
    <Labelled label={label} hint={hint}>
      <Entry
        aria-label={label}
        $invalid={Boolean(error)}
        textAlignVertical={entry.multiline ? 'top' : 'center'}
        {...entry}
      />
      {error ? (
        <Detail role="alert" $tone="danger">
          {error}
        </Detail>
      ) : null}
    </Labelled>
  );
}
