// Makes the text fonts in assets/fonts/ from Inter and Noto Music:
//   npx tsx scripts/fonts.ts path/to/NotoMusic-Regular.ttf
import { readFileSync, writeFileSync } from 'node:fs';
import { createFont, type TTF } from 'fonteditor-core';
import * as fontkit from 'fontkit';
import subsetFont from 'subset-font';
import { NARROW_SIGNS } from '../drawing/signs';

const range = (from: number, to: number) =>
  String.fromCodePoint(
    ...Array.from({ length: to - from + 1 }, (_, step) => from + step),
  );

const MEASURED = `${range(0x20, 0x7e)}°ø·×–—‹›…’½♯♭♮𝄪𝄫`;
const LATIN = `${MEASURED}${range(0xa0, 0xff)}‘“”•€→${Object.values(NARROW_SIGNS).join('')}`;
const FURTHER =
  range(0x100, 0x52f) + range(0x1e00, 0x1fff) + range(0x2010, 0x2044);

/** Noto Music's signs are sized for a staff. Beside letters each takes this height and foot, in ems. */
const SIGNS = {
  '♯': { height: 0.84, foot: -0.05 },
  '♭': { height: 0.8, foot: -0.01 },
  '♮': { height: 0.84, foot: -0.05 },
  '𝄪': { height: 0.44, foot: 0.14 },
  '𝄫': { height: 0.8, foot: -0.01 },
};
const SIDE_BEARING = 0.05;
const WIDENING = 1.15;
/** Each sign is drawn twice, this far apart, to give its stems the weight of Inter's. */
const THICKENING = 0.026;

const STAFF_SIGNS = {
  treble: '𝄞',
  bass: '𝄢',
  '#': '♯',
  b: '♭',
  '##': '𝄪',
  bb: '𝄫',
  natural: '♮',
};

const save = (name: string, data: Buffer | string) =>
  writeFileSync(`assets/fonts/${name}`, data);
const codeOf = (character: string) => character.codePointAt(0) ?? 0;
const glyphOf = (font: Buffer, character: string) =>
  (fontkit.create(font) as fontkit.Font).glyphForCodePoint(codeOf(character));

function signGlyphs(music: Buffer, em: number): TTF.Glyph[] {
  const source = createFont(music, { type: 'ttf', compound2simple: true });
  const shift = Math.round(THICKENING * em);
  return Object.entries(SIGNS).map(([sign, { height, foot }]) => {
    const [glyph] = source.find({ unicode: [codeOf(sign)] });
    const up = (height * em) / (glyph.yMax - glyph.yMin);
    const across = sign === '𝄪' ? up : up * WIDENING;
    const placeX = (x: number) =>
      Math.round((x - glyph.xMin) * across + SIDE_BEARING * em);
    const placeY = (y: number) => Math.round((y - glyph.yMin) * up + foot * em);
    return {
      name: glyph.name,
      unicode: [...(sign + (NARROW_SIGNS[sign] ?? ''))].map(codeOf),
      contours: [0, shift].flatMap(offset =>
        glyph.contours.map(points =>
          points.map(point => ({
            ...point,
            x: placeX(point.x) + offset,
            y: placeY(point.y),
          })),
        ),
      ),
      xMin: placeX(glyph.xMin),
      xMax: placeX(glyph.xMax) + shift,
      yMin: placeY(glyph.yMin),
      yMax: placeY(glyph.yMax),
      leftSideBearing: placeX(glyph.xMin),
      advanceWidth: placeX(glyph.xMax) + placeX(glyph.xMin),
    };
  });
}

/** Saves one style for phones and the web, and gives the widths of its measured characters. */
async function makeStyle(style: string, music: Buffer) {
  const name = `TonequiltSans-${style}`;
  const inter = readFileSync(
    require.resolve(`inter-ui/web/Inter-${style}.woff2`),
  );
  const font = createFont(
    await subsetFont(inter, LATIN + FURTHER, {
      targetFormat: 'sfnt',
      noLayoutClosure: true,
    }),
    { type: 'ttf', kerning: true },
  );
  const tables = font.get();
  const em = tables.head.unitsPerEm;
  const signs = signGlyphs(music, em);
  const taken = signs.flatMap(glyph => glyph.unicode);
  for (const glyph of tables.glyf) {
    glyph.unicode = glyph.unicode?.filter(code => !taken.includes(code));
  }
  tables.glyf.push(...signs);
  Object.assign(tables.name, {
    fontFamily: name,
    preferredFamily: name,
    fontSubFamily: 'Regular',
    preferredSubFamily: 'Regular',
    uniqueSubFamily: name,
    fullName: name,
    postScriptName: name,
  });
  const ttf = font.write({ type: 'ttf', kerning: true, toBuffer: true });
  const web = { targetFormat: 'woff2' } as const;
  save(`${name}.ttf`, ttf);
  save(`${name}.latin.woff2`, await subsetFont(ttf, LATIN, web));
  save(`${name}.further.woff2`, await subsetFont(ttf, FURTHER, web));
  return [...MEASURED].map(character =>
    Math.round((glyphOf(ttf, character).advanceWidth * 1000) / em),
  );
}

async function main(music: Buffer) {
  const regular = await makeStyle('Regular', music);
  const bold = await makeStyle('SemiBold', music);
  await makeStyle('Italic', music);
  save('metrics.json', JSON.stringify({ characters: MEASURED, regular, bold }));
  const outlines = Object.entries(STAFF_SIGNS).map(([name, sign]) => [
    name,
    glyphOf(music, sign).path.scale(1, -1).toSVG(),
  ]);
  save('staffSigns.json', JSON.stringify(Object.fromEntries(outlines)));
}

main(readFileSync(process.argv[2]));
