import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';

/** The machines that the hermes-compiler package serves. */
const COMPILERS: Partial<Record<string, string>> = {
  'linux x64': 'linux64-bin',
  'darwin x64': 'osx-bin',
  'darwin arm64': 'osx-bin',
  'win32 x64': 'win64-bin',
};

const run = (program: string, words: string) =>
  execFileSync(program, words.trim().split(/\s+/), {
    stdio: ['ignore', 'ignore', 'inherit'],
  });

/** The JavaScript half of a phone release, as Gradle and Xcode make it: Metro, then Hermes. */
export function buildPhone(platform: 'android' | 'ios') {
  const folder = `dist/${platform}`;
  mkdirSync(folder, { recursive: true });
  run(
    process.execPath,
    `node_modules/react-native/cli.js bundle --platform ${platform}
     --entry-file index.js --dev false --minify false --assets-dest ${folder}
     --bundle-output ${folder}/index.js --sourcemap-output ${folder}/index.js.map`,
  );
  const compiler = COMPILERS[`${process.platform} ${process.arch}`];
  if (!compiler) {
    console.warn(
      `Hermes has no compiler for this machine: ${folder} holds no bytecode.`,
    );
    return;
  }
  run(
    `node_modules/hermes-compiler/hermesc/${compiler}/hermesc`,
    `-O -w -emit-binary -out ${folder}/index.hbc ${folder}/index.js`,
  );
}
