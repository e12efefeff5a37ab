import { readFileSync } from 'node:fs';
import plist from 'plist';
import { version } from '../../app.json';

const read = path => readFileSync(`ios/${path}`, 'utf8');
const info = plist.parse(read('Traverz/Info.plist'));
const project = read('Traverz.xcodeproj/project.pbxproj');

test('Info.plist has no usage description', () => {
  expect(Object.keys(info).filter(key => /UsageDescription/.test(key))).toEqual(
    [],
  );
});

test('Info.plist has no background mode', () => {
  expect(info).not.toHaveProperty('UIBackgroundModes');
});

test('Info.plist allows no cleartext to the internet', () => {
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('Info.plist declares English, Czech and Slovak', () => {
  expect(info.CFBundleLocalizations).toEqual(['en', 'cs', 'sk']);
});

test('Info.plist names the font', () => {
  expect(info.UIAppFonts).toEqual(['Comfortaa-Bold.ttf']);
});

test('the privacy manifest declares no collection and no tracking', () => {
  expect(plist.parse(read('Traverz/PrivacyInfo.xcprivacy'))).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});

test.each(['PrivacyInfo.xcprivacy', 'Comfortaa-Bold.ttf', 'Comfortaa-OFL.txt'])(
  '%s is built into the app',
  file => {
    expect(project).toContain(`/* ${file} in Resources */,`);
  },
);

test('Xcode’s copy of the version is the one in app.json', () => {
  expect(project.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([
    version,
    version,
  ]);
});
