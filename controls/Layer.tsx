import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import styled from 'styled-components/native';
import { Notices } from './Notices';

/** Keeps its content above the on-screen keyboard. */
export const AboveKeyboard = styled.KeyboardAvoidingView.attrs({
  behavior: 'padding',
})`
  flex: 1;
`;

const LEAVING_MS = 120;
let lastLeft = -Infinity;

/** iOS drops a modal that comes while another is leaving, and React Native never offers it again. */
function useTurn() {
  const [due, setDue] = useState(Platform.OS !== 'ios');
  useLayoutEffect(() => {
    if (due) {
      return () => {
        lastLeft = performance.now();
      };
    }
    const wait = performance.now() - lastLeft < LEAVING_MS ? LEAVING_MS : 0;
    const timer = setTimeout(() => setDue(true), wait);
    return () => clearTimeout(timer);
  }, [due]);
  return due;
}

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the screen and holds the focus. Escape, Android's Back and VoiceOver's scrub close it. */
export function Layer({ label, onClose, children }: Props) {
  const navigation = useNavigation();
  // It would otherwise cover the screen that a link or a notice opens.
  useEffect(
    () => navigation.addListener('blur', () => onClose()),
    [navigation, onClose],
  );
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, []);
  return (
    <Modal
      visible={useTurn()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <AboveKeyboard onAccessibilityEscape={onClose}>{children}</AboveKeyboard>
      <Notices inLayer />
    </Modal>
  );
}
