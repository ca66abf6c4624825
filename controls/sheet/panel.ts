import type { ReactNode } from 'react';
import styled from 'styled-components/native';

export interface PanelProps {
  header: ReactNode;
  low?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export const PanelBody = styled.View<{ $inset: number }>`
  gap: 16px;
  padding: 4px 16px ${({ $inset }) => 16 + $inset}px;
`;
