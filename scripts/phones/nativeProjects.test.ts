import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { dependencyPermissions, permissionsIn, prebuild } from './testing/nativeProjects';

const scratch = mkdtempSync(join(tmpdir(), 'native-projects-'));
const [shipped, careless] = ['shipped', 'careless'].map((name) => join(scratch, name));
const reader = (folder) => (path) =>
  existsSync(join(folder, path)) ? readFileSync(join(folder, path), 'utf8') : '';

const MAIN = 'android/app/src/main';
const IOS = 'ios/MathReference';
const ALLOWED = ['INTERNET', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE'];

function unexpectedPermissions(read, modules) {
  const { removed } = permissionsIn(read(`${MAIN}/AndroidManifest.xml`));
  return dependencyPermissions(modules).filter(
    ({ permission }) => ![...ALLOWED, ...removed].includes(permission),
  );
}

const promises = Object.entries({
  'Android asks only to reach Metro, to vibrate and, up to Android 12, to save a picture'(read) {
    const manifest = read(`${MAIN}/AndroidManifest.xml`);
    expect(permissionsIn(manifest).asked).toEqual(ALLOWED);
    expect(manifest).toMatch(/WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="32"/);
  },
  'an Android release has no INTERNET permission'(read) {
    const manifest = read('android/app/src/release/AndroidManifest.xml');
    expect(permissionsIn(manifest)).toEqual({ asked: [], removed: ['INTERNET'] });
  },
  'every permission of a dependency is allowed or removed'(read) {
    expect(unexpectedPermissions(read, 'node_modules')).toEqual([]);
  },
  'Android makes no backup'(read) {
    expect(read(`${MAIN}/AndroidManifest.xml`)).toContain('android:allowBackup="false"');
  },
  'Android leaves all data out of cloud backup and device transfer'(read) {
    expect(read(`${MAIN}/AndroidManifest.xml`)).toContain('android:dataExtractionRules="@xml/no_backup"');
    for (const section of ['cloud-backup', 'device-transfer']) {
      const rules = read(`${MAIN}/res/xml/no_backup.xml`).split(section)[1];
      const domains = [...rules.matchAll(/<exclude domain="(\w+)" path="\."\/>/g)].map((match) => match[1]);
      expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
    }
  },
  'iOS leaves the database out of backups'(read) {
    expect(read(`${IOS}/AppDelegate.swift`).match(/isExcludedFromBackup = true/g)).toHaveLength(1);
  },
  'iOS has only the two photo prompts, in our words'(read) {
    const prompts = [
      ...read(`${IOS}/Info.plist`).matchAll(/<key>(\w+)UsageDescription<\/key>\s*<string>(.*)</g),
    ];
    expect(Object.fromEntries(prompts.map(([, key, words]) => [key, words]))).toEqual({
      NSPhotoLibraryAdd: expect.stringContaining('your graph'),
      NSPhotoLibrary: expect.stringContaining('your graph'),
    });
  },
  'iOS has the scene life cycle, without which a build by Xcode 27 dies at launch'(read) {
    expect(read(`${IOS}/Info.plist`)).toMatch(/UIApplicationSceneManifest[^]*UISceneDelegateClassName/);
  },
  'Android’s theme refuses a forced dark mode'(read) {
    expect(read(`${MAIN}/res/values/styles.xml`)).toMatch(
      /<style name="AppTheme"((?!<\/style>)[^])*"android:forceDarkAllowed"[^>]*>false</,
    );
  },
  'iOS has no entitlements'(read) {
    expect(read(`${IOS}/MathReference.entitlements`)).toContain('<dict/>');
  },
  'the name and the photo prompts are in Chinese too'(read) {
    const strings = read(`${IOS}/Supporting/zh-Hans.lproj/InfoPlist.strings`);
    expect(strings).toContain('CFBundleDisplayName = "初中数学手册"');
    expect(strings.match(/UsageDescription = ".*相册/g)).toHaveLength(2);
    expect(read(`${MAIN}/res/values-b+zh+Hans/strings.xml`)).toContain('初中数学手册');
  },
  'both phones have the app’s own icon and splash screen'(read) {
    expect(read(`${MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`)).toMatch(/<foreground[^]*<monochrome/);
    expect(read(`${MAIN}/res/values/colors.xml`)).toMatch(/splashscreen_background">#bde0fe/);
    expect(read(`${IOS}/Images.xcassets/SplashScreenLogo.imageset/Contents.json`)).toContain('image@3x.png');
  },
});

beforeAll(() => {
  prebuild(shipped);
  // A second run over the same projects must not add anything twice.
  prebuild(shipped);
  prebuild(careless, (config) => {
    for (const key of ['plugins', 'locales', 'icon']) delete config[key];
    config.android = { package: config.android.package };
    config.ios.entitlements = { 'aps-environment': 'production' };
  });
}, 180_000);

afterAll(() => rmSync(scratch, { recursive: true }));

test.each(promises)('%s', (_, check) => check(reader(shipped)));

test.each(promises)('a careless configuration fails the check that %s', (_, check) => {
  expect(reader(careless)(`${IOS}/Info.plist`)).not.toBe('');
  expect(() => check(reader(careless))).toThrow('expect');
});

test('a development build keeps INTERNET, to reach Metro', () => {
  const manifest = reader(shipped)('android/app/src/debug/AndroidManifest.xml');
  expect(manifest).toContain('<manifest');
  expect(permissionsIn(manifest).removed).toEqual([]);
});

test('a new permission is found, even in a dependency of a dependency', () => {
  const source = join(scratch, 'modules/@maker/outer/node_modules/inner/android/src/main');
  mkdirSync(source, { recursive: true });
  writeFileSync(
    join(source, 'AndroidManifest.xml'),
    '<uses-permission\n  android:name="android.permission.CAMERA" />',
  );
  expect(unexpectedPermissions(reader(shipped), join(scratch, 'modules'))).toMatchObject([
    { permission: 'CAMERA' },
  ]);
});
