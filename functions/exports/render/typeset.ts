import type { Font } from 'fontkit';
import { originOf, textWidth } from '../../../drawing/measure';
import type { Label, Point, Shape } from '../../../drawing/types';
import type { Sheet } from '../layout/sheet';
import { fontFinder } from './fonts';

/** Stands for a character that no font has. */
const BOX = '□';

/** A label's text in one font, from the start of its baseline. */
export interface Slug extends Point {
  label: Label;
  text: string;
  font: Font;
  /** Below 1 if it has to be narrowed to stay in the room that the layout gave it. */
  squeeze: number;
}

const labelsIn = (shapes: Shape[]) => shapes.filter(shape => 'text' in shape);

const printable = (text: string) =>
  text
    .normalize()
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[\p{Cc}\p{Zl}\p{Zp}]/gu, ' ');

/** Sets a document's labels in real fonts, and notes the characters that none of them has. */
export function typesetter(sheets: Sheet[]) {
  const missing = new Set<string>();
  const findFont = fontFinder(
    sheets
      .flatMap(({ pictures }) => pictures.flatMap(it => labelsIn(it.shapes)))
      .map(({ text }) => text)
      .join(''),
  );

  function runsOf(label: Label) {
    const runs: { text: string; font: Font; from: number }[] = [];
    let width = 0;
    function add(character: string) {
      const font = findFont(character, label);
      if (!font) {
        missing.add(character);
        return add(BOX);
      }
      if (runs.at(-1)?.font !== font) {
        runs.push({ text: '', font, from: width });
      }
      runs[runs.length - 1].text += character;
      const [{ advanceWidth }] = font.glyphsForString(character);
      width += (advanceWidth * label.size) / font.unitsPerEm;
    }
    [...printable(label.text)].forEach(add);
    // A font embedded for spaces alone has no outlines, which viewers take for damage.
    return { runs: runs.filter(({ text }) => text.trim()), width };
  }

  /** Layouts only estimate widths beyond ASCII, so a label that carries on a line starts where the last truly ended. */
  function set(shapes: Shape[]): Slug[] {
    let last = { y: NaN, estimated: NaN, end: NaN };
    return labelsIn(shapes).flatMap(label => {
      const { runs, width } = runsOf(label);
      const room = textWidth(label.text, label.size, label.weight);
      const squeeze = width > room * 1.01 ? room / width : 1;
      const { x, y } = originOf(label);
      const start = y === last.y && x === last.estimated ? last.end : x;
      last = { y, estimated: x + room, end: start + width * squeeze };
      return runs.map(({ text, font, from }) => ({
        label,
        text,
        font,
        squeeze,
        x: start + from * squeeze,
        y,
      }));
    });
  }

  return { set, missing };
}
