import type { ImageSourcePropType } from 'react-native';
import styled from 'styled-components/native';
import logo from '../../assets/logo.png';
import { Body, Display, Fill, Line } from '../../Elements';

const Logo = styled.Image`
  width: 64px;
  height: 64px;
`;

export const Brand = () => (
  <Line $gap={16}>
    <Logo aria-hidden source={logo as ImageSourcePropType} />
    <Fill>
      <Display $bold>Tonequilt</Display>
      <Body $tone="inkMuted">See and hear music theory</Body>
    </Fill>
  </Line>
);
