// What can be checked of the phone apps without their SDKs: the generated projects, autolinking and the bundles.
import { execFile } from 'node:child_process';
import { cp, mkdtemp, readdir, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { APP_SCHEME, NOTICE_CHANNEL } from '@/shared/push';

const env = { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
const node = (command: string[], cwd = '.', settings = {}) =>
  promisify(execFile)(process.execPath, command, { cwd, env: { ...env, ...settings }, maxBuffer: 1e8 });

let folder: string;
const read = (path: string) => readFile(join(folder, path), 'utf8');

beforeAll(async () => void (folder = await mkdtemp(join(tmpdir(), 'cloud-phone-apps-'))));
afterAll(() => rm(folder, { recursive: true, force: true }));

describe('the generated projects', () => {
  beforeAll(async () => {
    for (const path of ['package.json', 'app.config.ts', 'assets/images', 'scripts/prebuild.ts']) {
      await cp(path, join(folder, path), { recursive: true });
    }
    await symlink(resolve('node_modules'), join(folder, 'node_modules'));
    await node(['--import', 'tsx', 'scripts/prebuild.ts'], folder, { APP_ID: 'com.example.office' });
  });

  test('leave package.json as it was', async () => {
    expect(await read('package.json')).toBe(await readFile('package.json', 'utf8'));
  });

  test('iOS may ring and talk in the background, and asks only for what it uses', async () => {
    const plist = await read('ios/CloudPhoneSystem/Info.plist');
    const modes = /UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/s.exec(plist)![1]!;
    expect(modes.match(/(?<=<string>)\w+/g)!.sort()).toEqual(['audio', 'voip']);
    expect(plist.match(/NS\w+UsageDescription/g)!.sort()).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
    ]);
    expect(plist).toContain(`<string>${APP_SCHEME}</string>`);
    expect(plist).not.toMatch(/NSAllowsArbitraryLoads<\/key>\s*<true/);
    expect(await read('ios/CloudPhoneSystem/CloudPhoneSystem.entitlements')).toContain('aps-environment');
    expect(await read('ios/CloudPhoneSystem.xcodeproj/project.pbxproj')).toContain('com.example.office');
    expect(JSON.parse(await read('ios/Podfile.properties.json'))['ios.deploymentTarget']).toBe('16.0');
  });

  test('Android has the permissions of a calling app, and removes the camera and the overlay', async () => {
    const manifest = await read('android/app/src/main/AndroidManifest.xml');
    const entries = [...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g)];
    const names = (removed: boolean) =>
      entries.filter(([, , rest]) => rest!.includes('"remove"') === removed).map(([, name]) => name);
    expect(names(false).sort()).toEqual([
      ...['ACCESS_NETWORK_STATE', 'FOREGROUND_SERVICE_MICROPHONE', 'FOREGROUND_SERVICE_PHONE_CALL', 'INTERNET'],
      ...['MANAGE_OWN_CALLS', 'MODIFY_AUDIO_SETTINGS', 'RECORD_AUDIO', 'VIBRATE', 'WAKE_LOCK'],
    ]);
    expect(names(true)).toEqual(expect.arrayContaining(['CAMERA', 'SYSTEM_ALERT_WINDOW']));
    expect(manifest).toContain(`android:scheme="${APP_SCHEME}"`);
    expect(manifest).toContain(`android:value="${NOTICE_CHANNEL}"`);
    expect(manifest).toContain('android:usesCleartextTraffic="false"');
    expect(await read('android/gradle.properties')).toContain('android.minSdkVersion=26');
  });
});

test.each([
  ['apple', 'ios', []],
  ['android', 'android', ['call-task', 'expo-task-manager']],
])('autolinking finds the native modules for %s', async (expoName, platform, own) => {
  const ask = async (...command: string[]) =>
    JSON.parse((await node(['node_modules/expo/bin/autolinking', ...command, '--json'])).stdout);
  const { modules } = await ask('resolve', '--platform', expoName);
  expect(modules.map(({ packageName }: { packageName: string }) => packageName)).toEqual(
    expect.arrayContaining(['expo-callkit-telecom', 'expo-notifications', 'expo-secure-store', 'expo-av', ...own]),
  );
  const { dependencies } = await ask('react-native-config', '--platform', platform);
  expect(Object.keys(dependencies)).toEqual(expect.arrayContaining(['react-native-webrtc', 'react-native-screens']));
});

test("the call screen's module is patched to share react-native-webrtc's WebRTC", async () => {
  const podspec = await readFile('node_modules/expo-callkit-telecom/ios/ExpoCallKitTelecom.podspec', 'utf8');
  expect(podspec).toContain('JitsiWebRTC');
  expect(podspec).not.toMatch(/livekit|WebRTC-SDK/);
});

// Hermes ships its compiler for x86 alone on Linux.
const bytecode = process.platform !== 'linux' || process.arch === 'x64';

test('both phone bundles build, with the server address in them', { timeout: 600_000 }, async () => {
  const command = ['export', '--platform', 'ios', '--platform', 'android', '--output-dir', join(folder, 'export')];
  await node(['node_modules/expo/bin/cli', ...command, ...(bytecode ? [] : ['--no-bytecode'])], '.', {
    EXPO_PUBLIC_SERVER_URL: 'https://phone.example.com',
  });
  for (const platform of ['ios', 'android']) {
    const scripts = `export/_expo/static/js/${platform}`;
    const [name] = await readdir(join(folder, scripts));
    expect(name).toMatch(bytecode ? /\.hbc$/ : /\.js$/);
    const bundle = await read(`${scripts}/${name}`);
    expect(['https://phone.example.com', 'ExpoCallKitTelecom'].filter((text) => !bundle.includes(text))).toEqual([]);
    expect(bundle.includes('ExpoTaskManager')).toBe(platform === 'android');
  }
});
