// Generates the iOS and Android projects and checks their settings. It works in a copy, so the checkout stays as it is.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, before, test } from 'node:test';

const require = createRequire(import.meta.url);
const { default: plist } = require('@expo/plist');
const { XML } = require('expo/config-plugins');

const APP = join(import.meta.dirname, '..');
const root = mkdtempSync(join(tmpdir(), 'countersign-native-'));
const copy = join(root, 'apps/mobile');

const read = (path) => readFileSync(resolve(copy, path), 'utf8');
const readPlist = (name) => plist.parse(read(`ios/Countersign/${name}`));
const readXml = (path) => XML.parseXMLAsync(read(path));
const MANIFEST = 'src/main/AndroidManifest.xml';

function expo(program, ...args) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${program}`), ...args], { cwd: copy, env });
}

const linked = (command, platform) => JSON.parse(expo('autolinking', command, '--platform', platform, '--json'));

before(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins'])
    cpSync(join(APP, name), join(copy, name), { recursive: true });
  symlinkSync(join(APP, '../../node_modules'), join(copy, 'node_modules'), 'junction');
  symlinkSync(join(APP, '../../packages'), join(root, 'packages'), 'junction');
  expo('cli', 'prebuild', '--no-install');
});

after(() => rmSync(root, { recursive: true }));

test('the iOS app starts in a scene, as the iOS 27 SDK demands', () => {
  const scenes = readPlist('Info.plist').UIApplicationSceneManifest.UISceneConfigurations;
  assert.equal(scenes.UIWindowSceneSessionRoleApplication[0].UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
  assert.match(read('ios/Countersign/AppDelegate.swift'), /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
});

test('the iOS app links the module that keeps its data out of backups', () => {
  const subscribers = linked('resolve', 'apple').modules.flatMap((each) => each.appDelegateSubscribers);
  assert.ok(subscribers.includes('BackupExclusionSubscriber'));
});

test('the iOS app asks only for what it uses, and for HTTPS', () => {
  const info = readPlist('Info.plist');
  const questions = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(questions.sort(), [
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  assert.deepEqual(info.UIBackgroundModes, ['processing']);
  assert.deepEqual(Object.keys(readPlist('Countersign.entitlements')), []);
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test('both apps name their languages, and iOS asks for each permission in them', () => {
  assert.ok(readPlist('Info.plist').CFBundleLocalizations.includes('de'));
  assert.match(read('ios/Countersign/Supporting/de.lproj/InfoPlist.strings'), /NSCameraUsageDescription.*Kamera/);
  assert.match(read('android/app/src/main/res/xml/locales_config.xml'), /android:name="de"/);
});

test('the Android app makes no backups', async () => {
  const { manifest } = await readXml(`android/app/${MANIFEST}`);
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
});

test('the Android app trusts installed authorities, and only debug builds take plain HTTP', async () => {
  const { manifest } = await readXml(`android/app/${MANIFEST}`);
  const resource = manifest.application[0].$['android:networkSecurityConfig'].replace('@', '');
  for (const [sourceSet, plainHttp] of Object.entries({ main: 'false', debug: 'true', debugOptimized: 'true' })) {
    const file = await readXml(`android/app/src/${sourceSet}/res/${resource}.xml`);
    const [rules] = file['network-security-config']['base-config'];
    const trusted = rules['trust-anchors'][0].certificates.map(({ $ }) => $.src);
    assert.deepEqual([rules.$.cleartextTrafficPermitted, trusted], [plainHttp, ['system', 'user']]);
  }
});

test('the Android app and its packages ask only for what it uses', async () => {
  const folders = [
    join(copy, 'android/app'),
    ...linked('resolve', 'android').modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(linked('react-native-config', 'android').dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
  ];
  const files = folders.map((folder) => join(folder, MANIFEST)).filter(existsSync);
  const entries = (await Promise.all(files.map(readXml))).flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const asked = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) if ($['tools:node'] === 'remove') asked.delete($['android:name']);

  assert.deepEqual([...asked].sort(), [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    // Background checks go on after the phone restarts.
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.VIBRATE',
  ]);
});
