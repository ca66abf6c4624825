import { ActivityIndicator, type PressableProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Body, Touch, TOUCH_SIZE } from '../Elements';
import type { Paint } from '../Palette';
import { Icon, type IconName } from './Icon';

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

const Words = styled(Body)`
  flex-shrink: 1;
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
  /** Shows progress and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  icon,
  iconOnly,
  trailingIcon,
  look = 'outlined',
  tone = LOOKS[look].ink,
  grow,
  busy,
  onPress,
  ...rest
}: ButtonProps) {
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
        <ActivityIndicator aria-hidden color={theme[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      {!iconOnly && (
        <Words $tone={tone} $centred>
          {label}
        </Words>
      )}
      {trailingIcon && <Icon name={trailingIcon} tone={tone} />}
    </Frame>
  );
}
