import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import styled from 'styled-components/native';

/** Keeps its content above the on-screen keyboard. */
export const AboveKeyboard = styled.KeyboardAvoidingView.attrs({
  behavior: 'padding',
})`
  flex: 1;
`;

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the screen and holds the focus. Escape and Android's Back close it. */
export function Layer({ label, onClose, children }: Props) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <AboveKeyboard>{children}</AboveKeyboard>
    </Modal>
  );
}
