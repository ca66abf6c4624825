import { execSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dependencies, version } from '../../package.json';

const read = path => readFileSync(path, 'utf8');
const all = (text, pattern) => [...text.matchAll(pattern)].map(hit => hit[1]);
const xcode = read('ios/Tonequilt.xcodeproj/project.pbxproj');

let config;
beforeAll(() => {
  config = JSON.parse(
    execSync('npx react-native config', { encoding: 'utf8' }),
  );
});

test('every native library, and nothing else, is linked on both platforms', () => {
  const native = Object.keys(dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`),
  );
  expect(native).toContain('react-native-video');
  for (const platform of ['android', 'ios']) {
    const linked = Object.values(config.dependencies)
      .filter(({ platforms }) => platforms[platform])
      .map(({ name }) => name);
    expect(linked.sort()).toEqual(native.sort());
  }
});

test('both projects have the app’s id, and Xcode has its version', () => {
  expect(config.project.android.applicationId).toBe('app.tonequilt');
  const values = name => new Set(all(xcode, RegExp(`${name} = (.*);`, 'g')));
  expect(values('BUNDLE_IDENTIFIER')).toEqual(new Set(['app.tonequilt']));
  expect(values('MARKETING_VERSION')).toEqual(new Set([version]));
});

test('Android asks only for the network, whatever the libraries declare', () => {
  const manifests = [
    'android/app',
    ...Object.values(config.dependencies).map(({ root }) => `${root}/android`),
  ]
    .map(folder => read(`${folder}/src/main/AndroidManifest.xml`))
    .join('');
  const removed = all(manifests, /permission\.(\w+)"\s+tools:node="remove"/g);
  const asked = all(manifests, /android\.permission\.(\w+)/g).filter(
    permission => !removed.includes(permission),
  );
  expect(new Set(asked)).toEqual(new Set(['INTERNET', 'ACCESS_NETWORK_STATE']));
});

test('iOS bundles and registers every font', () => {
  const fonts = readdirSync('assets/fonts').filter(name => /\.ttf$/.test(name));
  const registered = all(read('ios/Tonequilt/Info.plist'), />(.*\.ttf)</g);
  const bundled = all(xcode, /(\S+\.ttf) in Resources \*\/,/g);
  expect(registered.sort()).toEqual(fonts);
  expect(bundled.sort()).toEqual(fonts);
});
