import type { BuildOptions, Plugin } from 'esbuild';
import { cpSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../package.json';

/** Adds the fonts, and a package.json that names the packages the bundle imports. */
const deployable = (folder: string): Plugin => ({
  name: 'deployable',
  setup: build =>
    build.onEnd(({ metafile }) => {
      const imported = Object.values(metafile?.outputs ?? {}).flatMap(
        ({ imports }) => imports.map(({ path }) => `${path}/`),
      );
      const used = Object.entries(dependencies).filter(([name]) =>
        imported.some(path => path.startsWith(`${name}/`)),
      );
      const manifest = {
        private: true,
        main: 'index.js',
        dependencies: Object.fromEntries(used),
      };
      cpSync('assets/fonts', join(folder, 'assets/fonts'), { recursive: true });
      writeFileSync(
        join(folder, 'package.json'),
        JSON.stringify(manifest, null, 2),
      );
    }),
});

/** How esbuild turns an entry into a folder that Firebase can run or deploy. */
export const functionsBundle = (
  entry: string,
  folder: string,
): BuildOptions => ({
  entryPoints: [entry],
  outfile: join(folder, 'index.js'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  packages: 'external',
  metafile: true,
  plugins: [deployable(folder)],
});
