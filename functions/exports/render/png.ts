import { renderAsync } from '@resvg/resvg-js';
import { toSvg } from '../../../drawing/toSvg';
import type { Outline } from '../../../drawing/types';
import type { Palette } from '../../../Palette';
import type { Sheet } from '../layout/sheet';
import { encodePng } from './encodePng';
import { typesetter, type Slug } from './typeset';

const ZOOM = 2;
/** So much of the height is in memory at a time. */
const STRIP = 256;

function outlineOf({ label, font, text, x, y, squeeze }: Slug): Outline {
  const scale = label.size / font.unitsPerEm;
  const across = scale * squeeze;
  const { glyphs, positions } = font.layout(text);
  let pen = 0;
  const paths = positions.map(({ xAdvance, xOffset, yOffset }, index) => {
    const left = x + (pen + xOffset) * across;
    pen += xAdvance;
    return glyphs[index].path
      .transform(across, 0, 0, -scale, left, y - yOffset * scale)
      .toSVG();
  });
  const { fill = 'ink', layer = 0 } = label;
  return { d: paths.join(''), fill, layer: layer + 0.5 };
}

/** A sheet as a PNG at twice its size. */
export async function toPng(sheet: Sheet, palette: Palette) {
  const { set, missing } = typesetter([sheet]);
  const pictures = sheet.pictures.map(it => ({ ...it, slugs: set(it.shapes) }));

  function svgOf(top: number, height: number) {
    const meets = (y: number, depth: number) =>
      y < top + height && y + depth > top;
    const groups = pictures
      .filter(picture => meets(picture.y, picture.height))
      .map(({ x, y, slugs, ...picture }) => {
        const lettering = slugs
          .filter(({ label }) =>
            meets(y + label.y - label.size, 2 * label.size),
          )
          .map(outlineOf);
        const shapes = [
          ...picture.shapes.filter(it => 'd' in it),
          ...lettering,
        ];
        return `<g transform="translate(${x} ${y - top})">${toSvg({ ...picture, shapes }, palette)}</g>`;
      });
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${sheet.width}" height="${height}">${groups.join('')}</svg>`;
  }

  async function* strips() {
    for (let top = 0; top < sheet.height; top += STRIP) {
      const svg = svgOf(top, Math.min(STRIP, sheet.height - top));
      const image = await renderAsync(svg, {
        background: palette.page,
        fitTo: { mode: 'zoom', value: ZOOM },
        font: { loadSystemFonts: false },
        logLevel: 'off',
      });
      yield image.pixels;
    }
  }

  const size = { width: sheet.width * ZOOM, height: sheet.height * ZOOM };
  return { bytes: await encodePng(size, strips()), missing: [...missing] };
}
