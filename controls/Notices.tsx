import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useServices, useWatch } from '../contexts/services';
import { Body, Fill, Line } from '../Elements';
import type { Notice } from '../services/notices';
import { watchable } from '../services/watchable';
import { Button } from './Button';
import { useAnnouncement } from './useAnnouncement';

const SHOWN_MS = 6000;
/** Clear of the tab bar and of the main button above it. */
const RISE = 136;
/** Under the title, while a sheet or the keyboard has the bottom. */
const DROP = 64;

const Tray = styled.View`
  position: absolute;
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
  useAnnouncement(text);
  useEffect(() => {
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

/** For each tray, from the app's own to the top layer's, the notices that came before it. */
const trays = watchable<Notice[][]>([]);

/** A notice is shown by the top tray that was there when it came. */
export function Notices({ inLayer }: { inLayer?: boolean }) {
  const shown = useWatch(useServices().notices.shown);
  const { top, bottom } = useSafeAreaInsets();
  const [earlier] = useState(inLayer ? [...shown] : []);
  useEffect(() => {
    trays.set([...trays.get(), earlier]);
    return () => trays.set(trays.get().filter(tray => tray !== earlier));
  }, [earlier]);
  const all = useWatch(trays);
  const own = shown.filter(
    notice => all.findLast(tray => !tray.includes(notice)) === earlier,
  );
  const high = inLayer || Keyboard.isVisible();
  return (
    <Tray
      aria-live="polite"
      style={high ? { top: DROP + top } : { bottom: RISE + bottom }}
    >
      {own.slice(-3).map(notice => (
        <Message key={notice.text} notice={notice} />
      ))}
    </Tray>
  );
}
