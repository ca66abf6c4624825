import styled from 'styled-components/native';
import { Body, Detail, Fill, Touch, TOUCH_SIZE } from '../Elements';
import { onKeys } from './keys';

const Frame = styled(Touch)`
  flex-direction: row;
  align-items: center;
  gap: 16px;
  min-height: ${TOUCH_SIZE}px;
`;

const Track = styled.View<{ $on: boolean }>`
  width: 52px;
  padding: 3px;
  align-items: ${({ $on }) => ($on ? 'flex-end' : 'flex-start')};
  border: 2px solid ${({ theme }) => theme.accent};
  border-radius: 16px;
  background-color: ${({ theme, $on }) => ($on ? theme.accent : 'transparent')};
`;

const Knob = styled.View<{ $on: boolean }>`
  width: 20px;
  height: 20px;
  border-radius: 10px;
  background-color: ${({ theme, $on }) => ($on ? theme.onAccent : theme.accent)};
`;

interface Props {
  label: string;
  hint?: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

/** A switch whose whole row can be tapped. */
export function SwitchRow({ label, hint, on, onChange }: Props) {
  const flip = () => onChange(!on);
  return (
    <Frame
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={flip}
      {...onKeys({ ' ': flip })}
    >
      <Fill>
        <Body $bold>{label}</Body>
        {hint ? <Detail>{hint}</Detail> : null}
      </Fill>
      <Track $on={on}>
        <Knob $on={on} />
      </Track>
    </Frame>
  );
}
