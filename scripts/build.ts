// Builds the release entries into dist/:
//   npm run build [-- web functions android ios]
import { build } from 'esbuild';
import { buildPhone } from './buildPhone';
import { buildWeb } from './buildWeb';
import { functionsBundle } from './functionsBundle';

const TARGETS: Record<string, () => unknown> = {
  web: buildWeb,
  functions: () =>
    build({
      ...functionsBundle('functions/index.ts', 'dist/functions'),
      sourcemap: true,
    }),
  android: () => buildPhone('android'),
  ios: () => buildPhone('ios'),
};

async function main(asked: string[]) {
  const known = Object.keys(TARGETS);
  if (asked.some(name => !known.includes(name))) {
    throw new Error(`The targets are ${known.join(', ')}.`);
  }
  for (const name of asked.length > 0 ? asked : known) {
    await TARGETS[name]();
    console.log(`Built dist/${name}`);
  }
}

main(process.argv.slice(2));
