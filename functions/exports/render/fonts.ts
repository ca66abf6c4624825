import { create, type Font } from 'fontkit';
import { readFileSync } from 'node:fs';
import { typefaceOf } from '../../../drawing/pen';
import type { LabelStyle } from '../../../drawing/types';
import { cached } from '../../../theory/cached';

const CHINESE = {
  regular:
    require.resolve('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf'),
  bold: require.resolve('@expo-google-fonts/noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold.ttf'),
};
const JAPANESE = {
  regular:
    require.resolve('@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf'),
  bold: require.resolve('@expo-google-fonts/noto-sans-jp/600SemiBold/NotoSansJP_600SemiBold.ttf'),
};
const KOREAN = {
  regular:
    require.resolve('@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf'),
  bold: require.resolve('@expo-google-fonts/noto-sans-kr/600SemiBold/NotoSansKR_600SemiBold.ttf'),
};

const open = cached((path: string) => create(readFileSync(path)) as Font);

/** The three languages draw their shared characters differently. Kana or Hangul tell which is meant. */
function familiesFor(text: string) {
  if (/[\p{sc=Hiragana}\p{sc=Katakana}]/u.test(text)) {
    return [JAPANESE, CHINESE, KOREAN];
  }
  return /\p{sc=Hangul}/u.test(text)
    ? [KOREAN, CHINESE, JAPANESE]
    : [CHINESE, JAPANESE, KOREAN];
}

/** Finds the font for each character of a document. A font is read only once it is needed. */
export function fontFinder(wholeText: string) {
  const families = familiesFor(wholeText);
  return (character: string, style: LabelStyle) => {
    const path = [
      `assets/fonts/${typefaceOf(style)}.ttf`,
      ...families.map(family => family[style.weight ?? 'regular']),
    ].find(it => open(it).hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
    return path ? open(path) : undefined;
  };
}
