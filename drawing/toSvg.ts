import type { Palette } from '../Palette';
import { originOf } from './measure';
import { merge } from './merge';
import { round } from './paths';
import { penAttributes, typefaceOf } from './pen';
import type { Label, Outline, Picture } from './types';

/** Keeps text as text. XML has no way to hold a control character. */
const escapeXml = (text: string) =>
  text
    .replace(/\p{Cc}/gu, ' ')
    .replace(/[<>&"']/g, character => `&#${character.charCodeAt(0)};`);

const attributes = (values: Record<string, string | number | undefined>) =>
  Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(
      ([name, value]) =>
        `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`,
    )
    .join(' ');

const pathTag = (outline: Outline, palette: Palette) =>
  `<path ${attributes({ d: outline.d, ...penAttributes(outline, palette) })}/>`;

function textTag(label: Label, palette: Palette) {
  const { x, y } = originOf(label);
  const style = attributes({
    x: round(x),
    y: round(y),
    fontFamily: typefaceOf(label),
    fontSize: label.size,
    fill: palette[label.fill ?? 'ink'],
  });
  return `<text ${style}>${escapeXml(label.text)}</text>`;
}

/** A picture as an SVG document. Labels stay whole, so that they can be searched and copied. */
export function toSvg({ width, height, shapes }: Picture, palette: Palette) {
  const paths = merge(shapes.filter(shape => 'd' in shape)).flatMap(merged =>
    'd' in merged ? { order: merged.order, tag: pathTag(merged, palette) } : [],
  );
  const texts = shapes.flatMap(shape =>
    'text' in shape && shape.text
      ? { order: (shape.layer ?? 0) + 0.5, tag: textTag(shape, palette) }
      : [],
  );
  const tags = [...paths, ...texts]
    .sort((a, b) => a.order - b.order)
    .map(({ tag }) => tag);
  return `<svg xmlns="http://www.w3.org/2000/svg" xml:space="preserve" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${tags.join('')}</svg>`;
}
