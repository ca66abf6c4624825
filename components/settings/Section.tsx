import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Heading, Stack } from '../../Elements';

const Ruled = styled.View`
  padding-bottom: 8px;
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.rule};
`;

interface Props {
  title: string;
  gap?: number;
  children: ReactNode;
}

export const Section = ({ title, gap, children }: Props) => (
  <Stack $gap={gap}>
    <Ruled>
      <Heading role="heading" aria-level={2}>
        {title}
      </Heading>
    </Ruled>
    {children}
  </Stack>
);
