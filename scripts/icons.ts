// Cuts Material Design Icons down to those in assets/fonts/icons.json, plus any named here:
//   npx tsx scripts/icons.ts [name ...]
import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import current from '../assets/fonts/icons.json';

const SOURCE = 'node_modules/@react-native-vector-icons/material-design-icons';

async function main(added: string[]) {
  const all: Record<string, number> = JSON.parse(
    readFileSync(`${SOURCE}/glyphmaps/MaterialDesignIcons.json`, 'utf8'),
  );
  const names = [...new Set([...Object.keys(current), ...added])].sort();
  const unknown = names.filter(name => !(name in all));
  if (unknown.length > 0) {
    throw new Error(`No such icon: ${unknown.join(', ')}`);
  }
  const font = readFileSync(`${SOURCE}/fonts/MaterialDesignIcons.ttf`);
  const text = String.fromCodePoint(...names.map(name => all[name]));
  const files = {
    'MaterialDesignIcons.ttf': await subsetFont(font, text),
    'MaterialDesignIcons.woff2': await subsetFont(font, text, {
      targetFormat: 'woff2',
    }),
    'icons.json': `${JSON.stringify(all, names, 2)}\n`,
  };
  for (const [name, data] of Object.entries(files)) {
    writeFileSync(`assets/fonts/${name}`, data);
  }
}

main(process.argv.slice(2));
