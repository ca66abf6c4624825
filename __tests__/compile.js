// Compiling is most of a first run, and Jest would do all of it again for each project.
const { createTransformer } = require('babel-jest');
const { transformSync } = require('esbuild');
const fs = require('node:fs');

const babel = createTransformer();

const LIBRARY =
  /node_modules.(?:.*\.tsx?$|@react-navigation|@?firebase|react-native-(?:gesture|reanimated|svg|screens))/;
const NEEDS_BABEL =
  /'worklet'|'react-native-reanimated'|\buse(?:Animated|Derived)/;

/** Whatever has neither Flow nor worklets, and is not ours, can take the quick way. */
function compile(source, file, options) {
  if (!LIBRARY.test(file) || NEEDS_BABEL.test(source)) {
    return babel.process(source, file, options);
  }
  const loader = file.match(/tsx?$/)?.[0] ?? 'jsx';
  return transformSync(source, { loader, format: 'cjs', jsx: 'automatic' });
}

const getCacheKey = (source, file, options) =>
  babel.getCacheKey(source, file, { ...options, configString: '' });

function compileOnce(source, file, options) {
  const key = getCacheKey(source, file, options);
  const kept = `${options.config.cacheDirectory}/compiled-${key}`;
  if (!fs.existsSync(kept)) {
    fs.writeFileSync(kept + process.pid, compile(source, file, options).code);
    fs.renameSync(kept + process.pid, kept);
  }
  return { code: fs.readFileSync(kept, 'utf8') };
}

module.exports = { getCacheKey, process: compileOnce };
