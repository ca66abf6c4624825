import styled from 'styled-components/native';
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

/** Enlarged text stops here: past twice the body's size, and before a title outgrows a phone. */
export const LARGEST_TEXT = 34;

const leading = (size: number) => Math.round(size * 1.35);

const lettering = (size: number, tone: Paint = 'ink') => styled.Text.attrs({
  maxFontSizeMultiplier: LARGEST_TEXT / size,
})<Lettered>`
  font-family: ${({ $bold }) => ($bold ? typefaces.bold : typefaces.regular)};
  font-size: min(${size / 16}rem, ${LARGEST_TEXT}px);
  line-height: min(${leading(size) / 16}rem, ${leading(LARGEST_TEXT)}px);
  color: ${({ theme, $tone = tone }) => theme[$tone]};
  text-align: ${({ $centred }) => ($centred ? 'center' : 'left')};
`;

/** A tab's name. */
export const Display = lettering(30);

/** A screen's name. */
export const Headline = lettering(24);

/** The name of a row, card, sheet or section. */
export const Heading = lettering(20);

export const Body = lettering(16);

export const Detail = lettering(14, 'inkMuted');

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
  ${({ $wrap }) => $wrap && 'max-width: 100%;'}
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
