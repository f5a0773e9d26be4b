import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { SCHEME_COLORS } from '@/design/colors';

function runJsonCommand(command, env = {}) {
  return JSON.parse(execSync(command, { env: { ...process.env, ...env }, encoding: 'utf8' }));
}

/** The native files' contents after every config plugin has run. */
function resolveNativeConfig(variant) {
  const command = 'npx expo config --type introspect --json';
  return runJsonCommand(command, { APP_VARIANT: variant })._internal.modResults;
}

function listLibraryPermissions() {
  const runAutolinking = (command) =>
    runJsonCommand(`npx expo-modules-autolinking ${command} --platform android --json`);
  const expoProjects = runAutolinking('resolve').modules.flatMap(({ projects }) => projects);
  const otherProjects = Object.values(runAutolinking('react-native-config').dependencies).map(
    ({ platforms }) => platforms.android,
  );
  return [...expoProjects, ...otherProjects]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'))
    .flatMap((xml) => [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map((match) => match[1]);
}

/** As in Gradle's manifest merge: the app's and the libraries' permissions, less those removed. */
function listMergedPermissions({ android }) {
  const entries = android.manifest.manifest['uses-permission'].map((entry) => entry.$);
  const permissions = new Set(listLibraryPermissions());
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
    else permissions.add(entry['android:name']);
  }
  return [...permissions];
}

function findResource(resources, name) {
  return resources.find((resource) => resource.$.name === name);
}

test('every dependency passes the version check of `expo start`', () => {
  const result = runJsonCommand('npx expo install --check --json', { EXPO_OFFLINE: '1' });
  expect(result.dependencies).toEqual([]);
});

describe('the default variant', () => {
  let config;
  beforeAll(() => {
    config = resolveNativeConfig(undefined);
  });

  test('requests only VIBRATE on Android', () => {
    expect(listMergedPermissions(config)).toEqual(['android.permission.VIBRATE']);
  });

  test('requests no permission on iOS', () => {
    const keys = Object.keys(config.ios.infoPlist);
    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  test('includes saved progress in device backups', () => {
    expect(config.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
    expect(config.android.manifest.manifest.application[0].$['android:allowBackup']).toBe('true');
  });

  test('raises the Android database limit to 20 MB', () => {
    expect(config.android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '20',
    });
  });

  test("disables Android's forced dark mode", () => {
    const appTheme = findResource(config.android.styles.resources.style, 'AppTheme');
    expect(findResource(appTheme.item, 'android:forceDarkAllowed')._).toBe('false');
  });

  test('adopts the scene life cycle that iOS 27 requires', () => {
    const { UISceneConfigurations } = config.ios.infoPlist.UIApplicationSceneManifest;
    const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    expect(scene.UISceneDelegateClassName).toBe('EXExpoAppSceneDelegate');
  });

  test('lays out left to right in every Android locale', () => {
    expect(config.android.manifest.manifest.application[0].$['android:supportsRtl']).toBe('false');
  });

  test('allows landscape', () => {
    const [activity] = config.android.manifest.manifest.application[0].activity;
    expect(activity.$['android:screenOrientation']).toBe('unspecified');
    expect(config.ios.infoPlist.UISupportedInterfaceOrientations).toContain(
      'UIInterfaceOrientationLandscapeLeft',
    );
  });

  test.each([
    ['light', 'colors'],
    ['dark', 'colorsNight'],
  ])('shows the %s splash screen on the page color', (scheme, resourceFile) => {
    const colors = config.android[resourceFile].resources.color;
    expect(findResource(colors, 'splashscreen_background')._).toBe(SCHEME_COLORS[scheme].page);
  });
});

describe('the development variant', () => {
  let config;
  beforeAll(() => {
    config = resolveNativeConfig('development');
  });

  test('keeps INTERNET to reach Metro', () => {
    expect(listMergedPermissions(config)).toContain('android.permission.INTERNET');
  });

  test('has its own application id', () => {
    expect(config.android.manifest.manifest.$.package).toBe('app.marchout.dev');
  });
});
