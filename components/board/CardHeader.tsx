import { memo } from 'react';
import { type ViewProps } from 'react-native';
import styled from 'styled-components/native';
import { usePicked, useWatch } from '../../contexts/services';
import { Icon, type IconName } from '../../controls/Icon';
import { useStable } from '../../controls/useStable';
import { useWindow } from '../../controls/useWindow';
import { textWidth } from '../../drawing/measure';
import { Body, Detail, Touch, TOUCH_SIZE } from '../../Elements';
import type { Paint } from '../../Palette';
import type { Watchable } from '../../services/watchable';
import { useBoard, type LiveWidget } from './context';

export const HEADER_HEIGHT = TOUCH_SIZE;
export const GRIP_WIDTH = 36;
const TITLE_SIZE = 18;
/** The width that a title is sure of, and those of cards that have room for further buttons. */
const ROOM_FOR = { title: 100, help: 400, fullScreen: 520 };

export const HeaderBar = styled.View<{ $gripped: boolean }>`
  flex-direction: row;
  align-items: center;
  min-height: ${HEADER_HEIGHT}px;
  padding-left: ${({ $gripped }) => ($gripped ? GRIP_WIDTH : 16)}px;
  border-radius: 3px 3px 0 0;
  background-color: ${({ theme }) => theme.panel};
  overflow: hidden;
`;

export const CardTitle = styled(Body).attrs({ numberOfLines: 1 })`
  font-size: ${TITLE_SIZE / 16}rem;
  line-height: 1.375rem;
`;

/** The detail goes under the title when it does not fit beside it. */
const Name = styled(Touch)`
  flex: 1;
  flex-direction: row;
  flex-wrap: wrap;
  align-content: center;
  align-items: baseline;
  column-gap: 8px;
  min-height: ${HEADER_HEIGHT}px;
`;

const Square = styled(Touch)`
  align-items: center;
  justify-content: center;
  width: ${TOUCH_SIZE}px;
  height: ${HEADER_HEIGHT}px;
`;

interface ButtonProps {
  label: string;
  icon: IconName;
  tone?: Paint;
  expanded?: boolean;
  onPress: () => void;
}

const HeaderButton = memo((props: ButtonProps) => (
  <Square
    role="button"
    aria-label={props.label}
    aria-expanded={props.expanded}
    onPress={props.onPress}
  >
    <Icon name={props.icon} tone={props.tone ?? 'inkMuted'} />
  </Square>
));

interface NameProps {
  heading: Watchable<{ title: string; detail?: string; silent?: boolean }>;
  /** The drawing is wider than its card. */
  swipes: boolean;
}

function CardName(props: NameProps & { opens: string; onPress: () => void }) {
  const { heading, swipes, opens, onPress } = props;
  const { title, detail: own } = useWatch(heading);
  const detail = [own, swipes && 'swipe'].filter(Boolean).join(' · ');
  return (
    <Name
      role="button"
      aria-label={`${`${title} ${detail}`.trim()}: ${opens.toLowerCase()}`}
      onPress={onPress}
    >
      <CardTitle>{title}</CardTitle>
      {detail ? <Detail numberOfLines={1}>{detail}</Detail> : null}
    </Name>
  );
}

interface Props extends NameProps {
  live: LiveWidget;
  width: number;
  fullScreen?: boolean;
  helping: boolean;
  onHelp: () => void;
  onLayout: ViewProps['onLayout'];
}

export function CardHeader(props: Props) {
  const { live, heading, swipes, width, fullScreen, helping } = props;
  const { widget, playing, togglePlay } = live;
  const { editable, openPanel } = useBoard();
  const { fontScale } = useWindow();
  const openSheet = useStable(() => openPanel(widget.id, 'sheet'));
  const toggleFullScreen = useStable(() =>
    openPanel(widget.id, fullScreen ? undefined : 'fullScreen'),
  );
  const sheetName = editable ? 'Settings' : 'Options';

  const withHelp = width >= ROOM_FOR.help || helping || fullScreen;
  const withFullScreen = width >= ROOM_FOR.fullScreen || fullScreen;
  // The title opens the sheet too, so that button gives way to it.
  const forTitle = width - GRIP_WIDTH - 2 * TOUCH_SIZE;
  const withSheet =
    usePicked(
      heading,
      ({ title }) =>
        forTitle >= ROOM_FOR.title ||
        forTitle >= textWidth(title, TITLE_SIZE * fontScale),
    ) && !fullScreen;
  const silent = usePicked(heading, now => now.silent);

  return (
    <HeaderBar $gripped={editable && !fullScreen} onLayout={props.onLayout}>
      <CardName
        {...{ heading, swipes }}
        opens={sheetName}
        onPress={openSheet}
      />
      {togglePlay && !silent && (
        <HeaderButton
          label={playing ? 'Stop' : 'Play'}
          icon={playing ? 'stop' : 'play'}
          tone="accent"
          onPress={togglePlay}
        />
      )}
      {withHelp && (
        <HeaderButton
          label="About this widget"
          icon={helping ? 'information-off-outline' : 'information-outline'}
          expanded={helping}
          onPress={props.onHelp}
        />
      )}
      {withFullScreen && (
        <HeaderButton
          label={fullScreen ? 'Leave full screen' : 'Full screen'}
          icon={fullScreen ? 'fullscreen-exit' : 'fullscreen'}
          onPress={toggleFullScreen}
        />
      )}
      {withSheet && (
        <HeaderButton
          label={sheetName}
          icon={editable ? 'tune-variant' : 'dots-vertical'}
          onPress={openSheet}
        />
      )}
    </HeaderBar>
  );
}
