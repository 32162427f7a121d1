import { execFile } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { REPOSITORY_ROOT } from '../paths';

const PREBUILD_INPUTS = [
  'package.json',
  'app.json',
  'app.config.ts',
  'assets',
  'locales/native',
  'plugins',
];
const BUILD_SETTINGS = { GOOGLE_MAPS_API_KEY: 'maps-key', SENTRY_ORG: 'a', SENTRY_PROJECT: 'b' };
const SETUP_TIMEOUT_MS = 240_000;
const IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

async function runTool(command: string, directory: string, settings = {}): Promise<string> {
  const [name, ...args] = command.split(' ');
  const toolPath = path.join(REPOSITORY_ROOT, 'node_modules/.bin', name);
  const inherited = { PATH: process.env.PATH, HOME: process.env.HOME };
  const { stdout } = await promisify(execFile)(toolPath, args, {
    cwd: path.resolve(REPOSITORY_ROOT, directory),
    env: { ...inherited, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
  });
  return stdout;
}

async function introspectConfig(directory: string, settings = {}) {
  return JSON.parse(await runTool('expo config --type introspect --json', directory, settings));
}

/** Lists the source directories of the native modules that autolinking adds to a project. */
async function listNativeModules(directory: string, platform: string): Promise<string[]> {
  const [expo, reactNative] = await Promise.all(
    ['resolve', 'react-native-config'].map(async (command) => {
      const line = `expo-modules-autolinking ${command} --platform ${platform} --json`;
      return JSON.parse(await runTool(line, directory));
    }),
  );
  const projects = expo.modules.flatMap((module) => module.projects ?? module.pods);
  const libraries = Object.values(reactNative.dependencies).map((item) => item.platforms[platform]);
  return [...projects, ...libraries].map(
    (item) => item.sourceDir ?? item.podspecDir ?? item.podspecPath,
  );
}

/** Merges the manifests' permissions as the Android build does. */
function listAndroidPermissions(manifests: string[]): string[] {
  const tags = manifests.flatMap((manifest) => manifest.match(/<uses-permission[^>]+>/g) ?? []);
  const getName = (tag: string) => tag.match(/android:name="(?:android\.permission\.)?(.+?)"/)[1];
  const removedNames = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName);
  return [...new Set(tags.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

describe('the release prebuild', () => {
  const projectDirectory = fs.mkdtempSync(path.join(tmpdir(), 'eloba-prebuild-'));
  const readOutput = (name: string) => fs.readFileSync(path.join(projectDirectory, name), 'utf8');
  const readManifest = () => readOutput('android/app/src/main/AndroidManifest.xml');
  const readInfoPlist = () => readOutput('ios/Eloba/Info.plist').replace(/>\s+</g, '><');

  beforeAll(async () => {
    for (const name of PREBUILD_INPUTS) {
      const source = path.join(REPOSITORY_ROOT, 'mobile', name);
      fs.cpSync(source, path.join(projectDirectory, name), { recursive: true });
    }
    const modulesDirectory = path.join(REPOSITORY_ROOT, 'node_modules');
    fs.symlinkSync(modulesDirectory, path.join(projectDirectory, 'node_modules'));
    await runTool('expo prebuild --no-install', projectDirectory);
  }, SETUP_TIMEOUT_MS);
  afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

  test('has the store identifiers', () => {
    expect(readOutput('android/app/build.gradle')).toContain("applicationId 'app.eloba.mobile'");
    expect(readOutput('ios/Eloba.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.eloba\.mobile/,
    );
  });

  test('opens eloba: links', () => {
    expect(readManifest()).toContain('<data android:scheme="eloba"/>');
    expect(readInfoPlist()).toContain('CFBundleURLSchemes</key><array><string>eloba</string>');
  });

  test.each([
    'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_foreground.webp',
    'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_monochrome.webp',
    'android/app/src/main/res/drawable-xxxhdpi/splashscreen_logo.png',
    'android/app/src/main/res/drawable-night-xxxhdpi/splashscreen_logo.png',
    'ios/Eloba/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
    'ios/Eloba/Images.xcassets/SplashScreenLogo.imageset/image@3x.png',
    'ios/Eloba/Images.xcassets/SplashScreenLogo.imageset/dark_image@3x.png',
  ])('generates %s', (name) => {
    expect(readOutput(name)).not.toBe('');
  });

  test('declares only the Android permissions in use', async () => {
    const libraryManifests = (await listNativeModules('mobile', 'android'))
      .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
      .filter((name) => fs.existsSync(name))
      .map((name) => fs.readFileSync(name, 'utf8'));
    expect(listAndroidPermissions([readManifest(), ...libraryManifests])).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'BLUETOOTH',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
      // expo-image-picker's camera needs it before Android 10.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('declares only the iOS permissions in use', () => {
    expect(
      readInfoPlist()
        .match(/NS\w+UsageDescription/g)
        .sort(),
    ).toEqual(IOS_PERMISSIONS);
  });

  test.each([
    ['az', 'mikrofondan'],
    ['en', 'microphone'],
    ['ru', 'Микрофон'],
  ])('has every iOS permission prompt in %s', (language, word) => {
    const prompts = readOutput(`ios/Eloba/Supporting/${language}.lproj/InfoPlist.strings`);
    expect(prompts.match(/NS\w+UsageDescription/g)).toEqual(IOS_PERMISSIONS);
    expect(prompts).toContain(word);
  });

  test('enables background audio for calls on iOS', () => {
    expect(readInfoPlist()).toContain(
      'UIBackgroundModes</key><array><string>audio</string></array>',
    );
  });

  test.each(['ringtone', 'ringback'])('bundles the %s on iOS', (tone) => {
    const project = readOutput('ios/Eloba.xcodeproj/project.pbxproj');
    expect(project).toContain(`incallmanager_${tone}.mp3 in Resources`);
  });

  test('keeps account files out of cloud backups', async () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
    expect((await listNativeModules('mobile', 'ios')).join()).toContain('backup-exclusion');
  });

  test('allows no cleartext traffic', () => {
    expect(readManifest()).toContain('android:usesCleartextTraffic="false"');
    expect(readInfoPlist()).toContain(
      'NSAppTransportSecurity</key><dict><key>NSAllowsArbitraryLoads</key><false/></dict>',
    );
  });

  test('has no Sentry upload step without a Sentry project', () => {
    expect(readOutput('android/app/build.gradle')).not.toContain('sentry');
  });
});

describe('build settings', () => {
  test('hasGoogleMapsKey is false without a Google Maps key', async () => {
    expect((await introspectConfig('mobile')).extra.hasGoogleMapsKey).toBe(false);
  });

  test('a Google Maps key reaches the manifest and the app', async () => {
    const config = await introspectConfig('mobile', BUILD_SETTINGS);
    expect(JSON.stringify(config._internal.modResults.android.manifest)).toContain('"maps-key"');
    expect(config.extra.hasGoogleMapsKey).toBe(true);
  });

  test('a Sentry project adds the Sentry plugin', async () => {
    const config = await introspectConfig('mobile', BUILD_SETTINGS);
    expect(config.plugins.flat()).toContain('@sentry/react-native/expo');
  });
});

describe('the development build', () => {
  let config;
  beforeAll(async () => {
    config = await introspectConfig('dev/phone', BUILD_SETTINGS);
  });

  test('has identifiers of its own', () => {
    expect(config.ios.bundleIdentifier).toBe('app.eloba.dev');
    expect(config.android.package).toBe('app.eloba.dev');
  });

  test('may reach servers on the local network', () => {
    expect(config.ios.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
  });

  test("has the development client's URL scheme", () => {
    expect(JSON.stringify(config.ios.infoPlist.CFBundleURLTypes)).toContain('exp+eloba');
  });

  test('never uploads to Sentry', () => {
    expect(config.plugins.flat()).not.toContain('@sentry/react-native/expo');
  });

  test.each(['android', 'ios'])(
    'links every native module of the release on %s',
    async (platform) => {
      const releaseModules = await listNativeModules('mobile', platform);
      expect(releaseModules.join()).toContain('react-native-webrtc');
      expect(await listNativeModules('dev/phone', platform)).toEqual(
        expect.arrayContaining(releaseModules),
      );
    },
  );
});
