import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useServices, useWatch } from '../contexts/services';
import { Body, Fill, Line } from '../Elements';
import type { Notice } from '../services/notices';
import { Button } from './Button';

const SHOWN_MS = 6000;
/** Clear of the tab bar and of the main button above it. */
const RISE = 136;

const Tray = styled.View<{ $bottom: number }>`
  position: absolute;
  bottom: ${({ $bottom }) => RISE + $bottom}px;
  align-self: center;
  gap: 8px;
  width: 92%;
  max-width: 520px;
`;

const Frame = styled(Line)<{ $problem?: boolean }>`
  padding: 4px 0 4px 16px;
  border: 1px solid
    ${({ theme, $problem }) => ($problem ? theme.caution : theme.accent)};
  border-radius: 4px;
  background-color: ${({ theme }) => theme.panel};
`;

function Message({ notice }: { notice: Notice }) {
  const { dismiss } = useServices().notices;
  const { text, problem, action } = notice;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(notice.text);
    if (!notice.problem) {
      const timer = setTimeout(() => dismiss(notice), SHOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [notice, dismiss]);
  return (
    <Frame role={problem ? 'alert' : 'status'} $problem={problem} $gap={0}>
      <Fill>
        <Body>{text}</Body>
      </Fill>
      {action && (
        <Button
          look="bare"
          tone="accent"
          label={action.label}
          onPress={() => {
            dismiss(notice);
            action.run();
          }}
        />
      )}
      <Button
        look="bare"
        label="Dismiss"
        icon="close"
        iconOnly
        onPress={() => dismiss(notice)}
      />
    </Frame>
  );
}

export function Notices() {
  const shown = useWatch(useServices().notices.shown);
  return (
    <Tray aria-live="polite" $bottom={useSafeAreaInsets().bottom}>
      {shown.slice(-3).map(notice => (
        <Message key={notice.text} notice={notice} />
      ))}
    </Tray>
  );
}
