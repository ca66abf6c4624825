import { memo } from 'react';
import {
  ActivityIndicator,
  type GestureResponderEvent,
  type PressableProps,
} from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Body, Touch, TOUCH_SIZE } from '../Elements';
import type { Paint } from '../Palette';
import { Icon, type IconName } from './Icon';
import { useStable } from './useStable';

const LOOKS = {
  outlined: { edge: 'accent', ink: 'ink' },
  filled: { edge: 'accent', ground: 'accent', ink: 'onAccent' },
  danger: { edge: 'danger', ink: 'danger' },
  bare: { ink: 'inkMuted' },
} satisfies Record<string, Look>;

interface Look {
  edge?: Paint;
  ground?: Paint;
  ink: Paint;
}

const Frame = styled(Touch)<{ $look: Look; $padding: number; $grow?: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  flex-grow: ${({ $grow }) => ($grow ? 1 : 0)};
  flex-shrink: ${({ $grow }) => ($grow ? 1 : 0)};
  gap: 8px;
  min-width: ${TOUCH_SIZE}px;
  max-width: 100%;
  min-height: ${TOUCH_SIZE}px;
  padding: 4px ${({ $padding }) => $padding}px;
  border: 2px solid
    ${({ theme, $look }) => ($look.edge ? theme[$look.edge] : 'transparent')};
  border-radius: 4px;
  background-color: ${({ theme, $look }) =>
    $look.ground ? theme[$look.ground] : 'transparent'};
`;

const Words = styled(Body)<{ $unseen?: boolean }>`
  flex-shrink: 1;
  opacity: ${({ $unseen }) => ($unseen ? 0 : 1)};
`;

/** Takes the icon's place, or else covers the words, so that the button keeps its size. */
const Progress = styled.View<{ $over: boolean }>`
  position: ${({ $over }) => ($over ? 'absolute' : 'relative')};
  width: 24px;
`;

const Badge = styled.View`
  position: absolute;
  top: 0;
  right: 0;
`;

export interface ButtonProps extends Omit<
  PressableProps,
  'children' | 'style'
> {
  label: string;
  icon?: IconName;
  /** Shows the icon alone. The label is still its name. */
  iconOnly?: boolean;
  trailingIcon?: IconName;
  look?: keyof typeof LOOKS;
  tone?: Paint;
  /** Shares the free width of its row. */
  grow?: boolean;
  /** Cuts the label short after this many lines. */
  lines?: number;
  /** Marks an action that the user's plan lacks. */
  locked?: boolean;
  /** Shows progress and ignores presses. */
  busy?: boolean;
}

const Face = memo(
  ({
    label,
    icon,
    iconOnly,
    trailingIcon,
    look = 'outlined',
    tone = LOOKS[look].ink,
    grow,
    lines,
    locked,
    busy,
    onPress,
    ...rest
  }: ButtonProps) => {
    const theme = useTheme();
    return (
      <Frame
        role="button"
        aria-label={label}
        aria-busy={busy}
        onPress={busy ? undefined : onPress}
        $look={LOOKS[look]}
        $padding={iconOnly ? 0 : 12}
        $grow={grow}
        {...rest}
      >
        {busy ? (
          <Progress aria-hidden $over={!icon}>
            <ActivityIndicator color={theme[tone]} />
          </Progress>
        ) : (
          icon && <Icon name={icon} tone={tone} />
        )}
        {!iconOnly && (
          <Words
            $tone={tone}
            $centred
            $unseen={busy && !icon}
            numberOfLines={lines}
          >
            {label}
          </Words>
        )}
        {trailingIcon && <Icon name={trailingIcon} tone={tone} />}
        {locked && (
          <Badge>
            <Icon name="lock" tone="inkMuted" size={13} />
          </Badge>
        )}
      </Frame>
    );
  },
);

/** A screen that renders again, as at each typed letter, leaves its unchanged buttons alone. */
export function Button(props: ButtonProps) {
  const press = useStable((event: GestureResponderEvent) =>
    props.onPress?.(event),
  );
  return <Face {...props} onPress={press} />;
}
