import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import plist from '@expo/plist';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const REPOSITORY_ROOT = path.join(import.meta.dirname, '../..');
const PROJECT_FILES = ['package.json', 'app.json', 'app.config.ts', 'assets', 'modules'];
const ANDROID_MAIN = 'android/app/src/main';

let projectDirectory: string;

async function runTool(name: string, args: string[], apiUrl = 'https://api.example.com') {
  const executable = path.join(projectDirectory, 'node_modules/.bin', name);
  const env = {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: apiUrl,
  };
  return (await promisify(execFile)(executable, args, { cwd: projectDirectory, env })).stdout;
}

async function runAutolinking(command: string, platform: string) {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(await runTool('expo-modules-autolinking', args));
}

function readProjectFile(filePath: string) {
  return readFileSync(path.resolve(projectDirectory, filePath), 'utf8');
}

function readPlist(fileName: string) {
  return plist.parse(readProjectFile(`ios/Sunpace/${fileName}`));
}

/** The manifests of the app and of each autolinked library that ships its sources. */
async function readAndroidManifests() {
  const { modules } = await runAutolinking('resolve', 'android');
  const { dependencies } = await runAutolinking('react-native-config', 'android');
  const projects = [
    ...modules.flatMap((module) => module.projects),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ];
  const libraryManifests = projects
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  return [`${ANDROID_MAIN}/AndroidManifest.xml`, ...libraryManifests].map(readProjectFile);
}

/** The permissions that remain after the manifest merger applies `tools:node="remove"`. */
function mergePermissions(manifests: string[]) {
  const tags = manifests.flatMap((manifest) => manifest.match(/<uses-permission\s[^>]+>/g) ?? []);
  const getName = (tag: string) => /android:name="([^"]+)"/.exec(tag)![1];
  const removedNames = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName);
  return [...new Set(tags.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

beforeAll(async () => {
  projectDirectory = await mkdtemp(path.join(tmpdir(), 'sunpace-prebuild-'));
  for (const name of PROJECT_FILES) {
    const destination = path.join(projectDirectory, name);
    await cp(path.join(REPOSITORY_ROOT, name), destination, { recursive: true });
  }
  const nodeModules = path.join(REPOSITORY_ROOT, 'node_modules');
  await symlink(nodeModules, path.join(projectDirectory, 'node_modules'));
  await runTool('expo', ['prebuild', '--no-install']);
});

afterAll(() => rm(projectDirectory, { recursive: true }));

test.each(['', 'http://api.example.com', 'api.example.com', 'https://'])(
  'a build with the API address "%s" fails and names the variable',
  async (apiUrl) => {
    await expect(runTool('expo', ['config'], apiUrl)).rejects.toThrow(
      'EXPO_PUBLIC_API_URL must be the HTTPS address',
    );
  },
);

describe('the iOS project', () => {
  test('explains each permission that it can ask for', () => {
    const entries = Object.entries(readPlist('Info.plist'));
    const descriptions = entries.filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('selfie'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('UV index'),
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  test("removes the dev launcher's local network text from release builds", () => {
    const xcodeProject = readProjectFile('ios/Sunpace.xcodeproj/project.pbxproj');
    expect(xcodeProject).toContain('Delete :NSLocalNetworkUsageDescription');
  });

  test('asks for an approximate location', () => {
    expect(readPlist('Info.plist').NSLocationDefaultAccuracyReduced).toBe(true);
  });

  test('has no background mode', () => {
    expect(readPlist('Info.plist').UIBackgroundModes).toBeUndefined();
  });

  test('allows no cleartext connection to the internet', () => {
    expect(readPlist('Info.plist').NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('adopts the scene lifecycle', () => {
    expect(readPlist('Info.plist').UIApplicationSceneManifest).toBeDefined();
  });

  test('is entitled to Apple sign-in and time-sensitive alerts', () => {
    expect(readPlist('Sunpace.entitlements')).toMatchObject({
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('has a privacy manifest that declares data collection and no tracking', () => {
    const manifest = readPlist('PrivacyInfo.xcprivacy');
    const trackingFlags = manifest.NSPrivacyCollectedDataTypes.map(
      (dataType) => dataType.NSPrivacyCollectedDataTypeTracking,
    );
    expect(manifest.NSPrivacyTracking).toBe(false);
    expect(new Set(trackingFlags)).toEqual(new Set([false]));
  });

  test('has an opaque 1024-pixel icon', async () => {
    const metadata = await sharp(path.join(projectDirectory, 'assets/icon.png')).metadata();
    expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });
});

describe('the Android project', () => {
  test('has only the permissions in use', async () => {
    expect(mergePermissions(await readAndroidManifests())).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  test('is excluded from backup', () => {
    const manifest = readProjectFile(`${ANDROID_MAIN}/AndroidManifest.xml`);
    expect(manifest).toContain('android:allowBackup="false"');
  });

  test.each([
    'mipmap-xxxhdpi/ic_launcher_foreground.webp',
    'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
    'drawable-xxxhdpi/notification_icon.png',
    'drawable-xxxhdpi/splashscreen_logo.png',
    'drawable-night-xxxhdpi/splashscreen_logo.png',
  ])('has the image %s', (resourcePath) => {
    expect(existsSync(path.join(projectDirectory, ANDROID_MAIN, 'res', resourcePath))).toBe(true);
  });
});

test.each([
  ['apple', 'store-billing', 'StoreBillingModule'],
  ['apple', 'backup-exclusion', 'BackupExclusionModule'],
  ['android', 'store-billing', 'app.sunpace.storebilling.StoreBillingModule'],
  ['android', 'exact-alarms', 'app.sunpace.exactalarms.ExactAlarmsModule'],
])('on %s, the local module %s autolinks %s', async (platform, packageName, className) => {
  const { modules } = await runAutolinking('resolve', platform);
  const localModule = modules.find((module) => module.packageName === packageName);
  expect(JSON.stringify(localModule)).toContain(`"${className}"`);
});
