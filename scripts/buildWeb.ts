import { resolve } from 'node:path';
import { firebase } from '../deployment.json';
import { palettes } from '../Palette';
import { securityPolicy } from './securityPolicy';

const BACK_END = [
  'https://identitytoolkit.googleapis.com',
  'https://securetoken.googleapis.com',
  'https://firestore.googleapis.com',
  `https://us-central1-${firebase.projectId}.cloudfunctions.net`,
];

const icon = (name: string, side: number, purpose = 'any') => ({
  src: `/${name}-${side}.png`,
  sizes: `${side}x${side}`,
  type: 'image/png',
  purpose,
});

export async function buildWeb() {
  const { build } = await import('vite');
  const { VitePWA } = await import('vite-plugin-pwa');
  // A new version waits until every tab of the old one has closed, so it never interrupts an edit.
  const offline = VitePWA({
    injectRegister: 'script-defer',
    workbox: {
      globPatterns: ['**/*.{html,js,css,woff2,mp3,svg}'],
      // PDF.js is large, and exports need a connection anyway.
      globIgnores: ['**/PdfPages-*'],
      clientsClaim: true,
      sourcemap: false,
    },
    manifest: {
      name: 'Tonequilt',
      short_name: 'Tonequilt',
      description: 'See and hear music theory on guitar and piano.',
      theme_color: palettes.dark.panel,
      background_color: palettes.dark.page,
      icons: [
        icon('icon', 192),
        icon('icon', 512),
        icon('icon-maskable', 512, 'maskable'),
      ],
    },
  });
  await build({
    root: 'web',
    configFile: resolve('vite.config.mts'),
    logLevel: 'error',
    plugins: [securityPolicy(firebase.projectId ? BACK_END : []), offline],
    build: { outDir: resolve('dist/web'), sourcemap: 'hidden' },
  });
}
