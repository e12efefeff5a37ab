import { existsSync, readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { dependencies } from '../../package.json';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tag => tag === 'uses-permission',
});
const readManifest = path => parser.parse(readFileSync(path)).manifest;

const OWN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

test('the app and its libraries ask for INTERNET alone', () => {
  const libraries = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);
  const permissions = [OWN_MANIFEST, ...libraries].flatMap(
    path => readManifest(path)['uses-permission'] ?? [],
  );

  expect(permissions).toEqual([{ name: 'android.permission.INTERNET' }]);
});

test('a release allows no cleartext', () => {
  expect(readManifest(OWN_MANIFEST).application.usesCleartextTraffic).toBe(
    'false',
  );
});

test('nothing runs in the background', () => {
  const { application } = readManifest(OWN_MANIFEST);

  expect(application).not.toHaveProperty('service');
  expect(application).not.toHaveProperty('receiver');
});

test.each([
  ['fonts', 'Comfortaa-Bold.ttf'],
  ['custom', 'Comfortaa-OFL.txt'],
])('the assets hold %s/%s', (folder, file) => {
  const linked = readFileSync(`android/app/src/main/assets/${folder}/${file}`);

  expect(linked.equals(readFileSync(`src/assets/fonts/${file}`))).toBe(true);
});
