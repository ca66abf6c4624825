import styled from 'styled-components/native';
import { Body, Detail, Fill, Touch, TOUCH_SIZE } from '../Elements';
import type { Paint } from '../Palette';
import { Icon, type IconName } from './Icon';

const Frame = styled(Touch)`
  flex-direction: row;
  align-items: center;
  gap: 16px;
  min-height: ${TOUCH_SIZE}px;
  padding: 4px 0;
`;

interface Props {
  icon: IconName;
  label: string;
  detail?: string;
  trailingIcon?: IconName;
  tone?: Paint;
  disabled?: boolean;
  onPress: () => void;
}

/** One action in a menu or a list of settings. */
export function MenuRow(props: Props) {
  const { icon, label, detail, trailingIcon, tone, ...press } = props;
  return (
    <Frame role="button" {...press}>
      <Icon name={icon} tone={tone ?? 'accent'} />
      <Fill>
        <Body $tone={tone}>{label}</Body>
        {detail ? <Detail>{detail}</Detail> : null}
      </Fill>
      {trailingIcon && <Icon name={trailingIcon} tone="inkMuted" size={20} />}
    </Frame>
  );
}
