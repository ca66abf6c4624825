import styled, { css } from 'styled-components/native';
import { typefaces, type Paint, type Palette } from './Palette';

declare module 'styled-components/native' {
  export interface DefaultTheme extends Palette {}
}

/** The least height and width of anything that is tapped. */
export const TOUCH_SIZE = 48;

interface Lettered {
  $tone?: Paint;
  $bold?: boolean;
  $centred?: boolean;
}

const lettering = (size: number, tone: Paint = 'ink') => css<Lettered>`
  font-family: ${({ $bold }) => ($bold ? typefaces.bold : typefaces.regular)};
  font-size: ${size / 16}rem;
  line-height: ${Math.round(size * 1.35) / 16}rem;
  color: ${({ theme, $tone = tone }) => theme[$tone]};
  text-align: ${({ $centred }) => ($centred ? 'center' : 'left')};
`;

/** A tab's name. */
export const Display = styled.Text<Lettered>`
  ${lettering(30)}
`;

/** A screen's name. */
export const Headline = styled.Text<Lettered>`
  ${lettering(24)}
`;

/** The name of a row, card, sheet or section. */
export const Heading = styled.Text<Lettered>`
  ${lettering(20)}
`;

export const Body = styled.Text<Lettered>`
  ${lettering(16)}
`;

export const Detail = styled.Text<Lettered>`
  ${lettering(14, 'inkMuted')}
`;

export const Page = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.page};
`;

/** Takes the room that its neighbours leave. */
export const Fill = styled.View`
  flex: 1;
`;

export const Stack = styled.View<{ $gap?: number }>`
  gap: ${({ $gap = 8 }) => $gap}px;
`;

export const Line = styled.View<{ $gap?: number; $wrap?: boolean }>`
  flex-direction: row;
  align-items: center;
  flex-wrap: ${({ $wrap }) => ($wrap ? 'wrap' : 'nowrap')};
  gap: ${({ $gap = 8 }) => $gap}px;
`;

export const Card = styled.View`
  border: 1px solid ${({ theme }) => theme.rule};
  border-radius: 4px;
  background-color: ${({ theme }) => theme.page};
  overflow: hidden;
`;

/** Whatever is tapped: it dims while pressed and is ringed while it has the keyboard. */
export const Touch = styled.Pressable`
  opacity: ${({ disabled }) => (disabled ? 0.4 : 1)};
  &:active {
    opacity: 0.55;
  }
  &:focus-visible {
    outline: 2px solid ${({ theme }) => theme.ink};
    outline-offset: -2px;
  }
`;
