// Draws the app's icon for both phones and the web, and the logo that the splash screens are made from:
//   npx tsx scripts/appIcon.ts
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { palettes } from '../Palette';

const { page, root, third, fifth, seventh, accent, other, ink } = palettes.dark;
const ANDROID = 'android/app/src/main/res/mipmap-xxxhdpi';
const IOS = 'ios/Tonequilt/Images.xcassets/AppIcon.appiconset';
const WEB = 'web/public';

const patch = (x: number, y: number, fill: string) =>
  `<rect x="${x}" y="${y}" width="32" height="32" rx="3" fill="${fill}"/>`;

/** A quilter's friendship star, 100 across: the root's square, a point for each other marker, and dots in the corners. */
function quilt(cloth = other) {
  const quarters = [third, fifth, seventh, accent].map(
    (colour, turn) =>
      `<g transform="rotate(${90 * turn})">` +
      `${patch(-50, -50, cloth)}<circle cx="-34" cy="-34" r="7" fill="${ink}"/>` +
      `${patch(-16, -50, cloth)}<path d="M15.1-49.1A3 3 0 0 1 16-47V-21a3 3 0 0 1-3 3H-13a3 3 0 0 1-2.1-.9Z" fill="${colour}"/>` +
      '</g>',
  );
  return patch(-16, -16, root) + quarters.join('');
}

interface Framing {
  /** The quilt's share of the width. */
  share: number;
  /** The black ground's corner radius, in percent. Without it there is no ground. */
  corner?: number;
  cloth?: string;
}

function svg({ share, corner, cloth }: Framing) {
  const ground =
    corner === undefined
      ? ''
      : `<rect width="100" height="100" rx="${corner}" fill="${page}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${ground}<g transform="translate(50 50) scale(${share})">${quilt(cloth)}</g></svg>\n`;
}

const png = (value: number, framing: Framing) =>
  new Resvg(svg(framing), { fitTo: { mode: 'width', value } }).render().asPng();

const SQUARE = { share: 0.7, corner: 0 };
const ROUNDED = { share: 0.74, corner: 18 };

// A mask may leave only a circle: 61% of the width on Android, and 80% on the web.
const files = {
  'assets/logo.svg': svg({ share: 1 }),
  'assets/logo.png': png(192, { share: 1 }),
  [`${ANDROID}/ic_launcher.png`]: png(192, ROUNDED),
  [`${ANDROID}/ic_launcher_foreground.png`]: png(432, { share: 0.42 }),
  [`${ANDROID}/ic_launcher_monochrome.png`]: png(432, {
    share: 0.42,
    cloth: 'none',
  }),
  [`${WEB}/favicon.svg`]: svg({ share: 0.92, corner: 7 }),
  [`${WEB}/apple-touch-icon.png`]: png(180, SQUARE),
  [`${WEB}/icon-192.png`]: png(192, ROUNDED),
  [`${WEB}/icon-512.png`]: png(512, ROUNDED),
  [`${WEB}/icon-maskable-512.png`]: png(512, { share: 0.56, corner: 0 }),
};
Object.entries(files).forEach(([path, data]) => writeFileSync(path, data));

// The App Store refuses an icon that has an alpha channel.
execFileSync(
  'ffmpeg',
  `-v error -y -i - -pix_fmt rgb24 ${IOS}/icon.png`.split(' '),
  { input: png(1024, SQUARE) },
);
