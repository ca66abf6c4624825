import type { ReactNode } from 'react';
import { Body, Detail, Stack } from '../Elements';

interface Props {
  label: string;
  hint?: string;
  children: ReactNode;
}

export function Labelled({ label, hint, children }: Props) {
  return (
    <Stack>
      <Body $bold>{label}</Body>
      {children}
      {hint ? <Detail>{hint}</Detail> : null}
    </Stack>
  );
}
