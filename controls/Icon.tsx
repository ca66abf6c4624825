import { createIconSet } from '@react-native-vector-icons/common';
import { memo } from 'react';
import { useTheme } from 'styled-components/native';
import glyphs from '../assets/fonts/icons.json';
import type { Paint } from '../Palette';

export type IconName = keyof typeof glyphs;

const Glyph = createIconSet(glyphs, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

interface Props {
  name: IconName;
  tone?: Paint;
  size?: number;
}

/** Decoration: whatever holds it carries the name. */
export const Icon = memo(({ name, tone = 'ink', size = 24 }: Props) => (
  <Glyph aria-hidden name={name} size={size} color={useTheme()[tone]} />
));
