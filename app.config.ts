import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { description, version } from './package.json';
import { SCHEME_COLORS } from './src/design/colors';

const { light, dark } = SCHEME_COLORS;

// The development variant has its own identifier, so a store rejects it if uploaded by mistake.
const isDevelopment = process.env.APP_VARIANT === 'development';
const applicationId = isDevelopment ? 'app.marchout.dev' : 'app.marchout';

const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];
// A development build loads its bundle from Metro and draws developer tools in an overlay.
const DEVELOPMENT_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/** Both stores require a higher number for every upload. */
const BUILD_NUMBER = 2;

const config: ExpoConfig = {
  name: isDevelopment ? 'Marchout Dev' : 'Marchout',
  slug: 'marchout',
  scheme: 'marchout',
  description,
  version,
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    // AsyncStorage opts out of device backups by default, which loses progress on a new phone.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: applicationId,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      // Android tints this layer by its alpha channel, and the foreground is one color already.
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: light.crimson,
    },
    blockedPermissions: isDevelopment
      ? UNUSED_PERMISSIONS
      : [...UNUSED_PERMISSIONS, ...DEVELOPMENT_PERMISSIONS],
  },
  web: { bundler: 'metro', output: 'single', lang: 'en-GB', favicon: './assets/favicon.png' },
  experiments: { typedRoutes: true, reactCompiler: true },
  plugins: [
    // The generated /_sitemap route renders outside the root layout, bypassing the disclaimer.
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: light.page,
        dark: { image: './assets/splash-dark.png', backgroundColor: dark.page },
      },
    ],
    // With contrast enforced, Android ignores the bar style that follows the app's theme.
    ['expo-navigation-bar', { enforceContrast: false }],
    // Built with Xcode 27, an app without the scene life cycle aborts at launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['./plugins/withAsyncStorageSize', { sizeMb: 20 }],
    './plugins/withForceDarkDisabled',
    './plugins/withRtlDisabled',
  ],
};

export default config;
