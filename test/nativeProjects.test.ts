// No native build runs in CI, so these tests keep the projects in step with the app's own files.
import fs from 'node:fs';

import { version } from '../package.json';
import { colors } from '../theme/tokens.json';

const ANDROID_MAIN = 'android/app/src/main';
const readText = filePath => fs.readFileSync(filePath, 'utf8');
const xcodeProject = readText('ios/Degchi.xcodeproj/project.pbxproj');

describe.each(fs.readdirSync('assets/fonts'))('%s', fontFile => {
  test('is linked on Android', () => {
    const linkedFont = fs.readFileSync(`${ANDROID_MAIN}/assets/fonts/${fontFile}`);
    expect(linkedFont.equals(fs.readFileSync(`assets/fonts/${fontFile}`))).toBe(true);
  });

  test('is linked on iOS', () => {
    expect(xcodeProject).toContain(`${fontFile} in Resources`);
    expect(readText('ios/Degchi/Info.plist')).toContain(`<string>${fontFile}</string>`);
  });
});

test('the iOS version equals the package version', () => {
  expect(xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([version, version]);
});

test.each([
  ['values', colors.light],
  ['values-night', colors.dark],
])('the Android colours in %s equal the theme', (directory, { background, primary }) => {
  const resources = readText(`${ANDROID_MAIN}/res/${directory}/colors.xml`);
  expect(resources).toContain(`"background">${background}<`);
  expect(resources).toContain(`"primary">${primary}<`);
});

test('the installed Notifee does not reflect on a method that React Native has removed', () => {
  const sourceDirectory = 'node_modules/@notifee/react-native/android/src/main/java';
  const source = readText(`${sourceDirectory}/io/invertase/notifee/HeadlessTask.java`);
  expect(source).not.toContain('getMethod("getBridgelessEnabled")');
});

test('iOS release builds have no exception to App Transport Security', () => {
  expect(readText('ios/Degchi/Info.plist')).not.toContain('NSAppTransportSecurity');
});
