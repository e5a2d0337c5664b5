// Expo transpiles only this file. The hook lets it import other TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { listBlockedPermissions, REQUESTED_PERMISSIONS } from './plugins/android-permissions';
import { darkColors, lightColors } from './src/design-system/tokens/semantic';

const APPLICATION_ID = 'app.modicum';
const isDevelopment = process.env.APP_VARIANT === 'development';

const config: ExpoConfig = {
  name: 'Modicum',
  slug: 'modicum',
  version,
  scheme: 'modicum',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: lightColors.action,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopment,
      },
    },
    // `pod install` adds the required-reason APIs that each library declares.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    permissions: REQUESTED_PERMISSIONS,
    blockedPermissions: listBlockedPermissions(isDevelopment),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: lightColors.page,
    },
  },
  experiments: { reactCompiler: true },
  plugins: [
    // Mods run in reverse order, so the first plugin sees the changes of all the others.
    './plugins/with-local-notifications-only.ts',
    ['expo-router', { sitemap: false }],
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    [
      'expo-build-properties',
      { android: { minSdkVersion: 26 }, ios: { privacyManifestAggregationEnabled: true } },
    ],
    'expo-localization',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: lightColors.action }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        // Android masks the image to a circle of 192 dp.
        imageWidth: 160,
        backgroundColor: lightColors.page,
        dark: { image: './assets/splash-dark.png', backgroundColor: darkColors.page },
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Modicum reads the vitamins and minerals that your other apps have recorded, so they count towards your daily targets.',
        NSHealthUpdateUsageDescription:
          'Modicum saves the vitamins and minerals you log to Health, so they appear with the rest of your nutrition.',
        background: false,
      },
    ],
    'react-native-health-connect',
  ],
};

export default config;
