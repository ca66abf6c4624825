import styled from 'styled-components/native';
import { Detail, Heading, TOUCH_SIZE } from '../../Elements';
import type { Paint } from '../../Palette';

const Frame = styled.View`
  min-width: ${TOUCH_SIZE}px;
`;

interface Props {
  label: string;
  value: string | number;
  tone?: Paint;
}

export function Figure({ label, value, tone }: Props) {
  return (
    <Frame accessible role="group" aria-label={`${label}: ${value}`}>
      <Heading $bold $centred $tone={tone}>
        {value}
      </Heading>
      <Detail $centred>{label}</Detail>
    </Frame>
  );
}
