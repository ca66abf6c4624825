// Traces the characters of note names and fingers from our font, after scripts/fonts.ts:
//   npx tsx scripts/glyphs.ts
import { readFileSync, writeFileSync } from 'node:fs';
import * as fontkit from 'fontkit';

const TRACED = '0123456789ABCDEFGT♯♭♮𝄪𝄫';
const LETTERS: Partial<Record<string, string>> = {
  moveTo: 'm',
  lineTo: 'l',
  quadraticCurveTo: 'q',
};

const font = fontkit.create(
  readFileSync('assets/fonts/TonequiltSans-Regular.ttf'),
) as fontkit.Font;

/** Relative path data from the start of the baseline, in thousandths of an em. A fill closes each contour. */
function trace(character: string) {
  const scale = 1000 / font.unitsPerEm;
  const { path } = font.glyphForCodePoint(character.codePointAt(0) ?? 0);
  let pen = [0, 0];
  return path
    .scale(scale, -scale)
    .commands.filter(({ command }) => command !== 'closePath')
    .map(({ command, args }) => {
      const points = args.map(Math.round);
      const steps = points.map((value, index) => value - pen[index % 2]);
      pen = points.slice(-2);
      return LETTERS[command] + steps.join(' ');
    })
    .join('');
}

writeFileSync(
  'assets/fonts/glyphs.json',
  JSON.stringify(Object.fromEntries([...TRACED].map(one => [one, trace(one)]))),
);
