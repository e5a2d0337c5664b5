import { execFileSync } from 'node:child_process';

import { darkColors, lightColors } from '@/design-system/tokens/semantic';

import { version } from '../../package.json';

/** Runs every config plugin and returns the plists and manifest that prebuild would write. */
function introspectConfig(appVariant) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, APP_VARIANT: appVariant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const { _internal, ...expoConfig } = JSON.parse(output);
  const { ios, android } = _internal.modResults;
  const { manifest } = android.manifest;
  const permissions = manifest['uses-permission'].map((element) => element.$);
  const listPermissions = (mergeRule) =>
    permissions
      .filter((attributes) => attributes['tools:node'] === mergeRule)
      .map((attributes) => attributes['android:name'])
      .sort();
  return {
    expoConfig,
    ios,
    android,
    application: manifest.application[0],
    requestedPermissions: listPermissions(undefined),
    blockedPermissions: listPermissions('remove'),
  };
}

function findResourceValue(elements, name) {
  return elements.find((element) => element.$.name === name)?._;
}

const releaseConfig = introspectConfig(undefined);
const developmentConfig = introspectConfig('development');

describe.each([
  ['release', releaseConfig],
  ['development', developmentConfig],
])('%s variant', (_, config) => {
  const { expoConfig, ios, android, application, requestedPermissions, blockedPermissions } =
    config;

  it('has the name, identifiers and package version', () => {
    expect(expoConfig).toMatchObject({
      name: 'Modicum',
      version,
      scheme: 'modicum',
      ios: { bundleIdentifier: 'app.modicum' },
      android: { package: 'app.modicum' },
    });
  });

  it('follows the system theme', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
    expect(
      findResourceValue(android.strings.resources.string, 'expo_system_ui_user_interface_style'),
    ).toBe('automatic');
  });

  it("uses each theme's page colour for the splash screen", () => {
    const splashColors = [android.colors, android.colorsNight].map(({ resources }) =>
      findResourceValue(resources.color, 'splashscreen_background'),
    );
    expect(splashColors).toEqual([lightColors.page, darkColors.page]);
  });

  it('is portrait only', () => {
    expect(ios.infoPlist.UISupportedInterfaceOrientations.join()).not.toContain('Landscape');
    expect(application.activity[0].$['android:screenOrientation']).toBe('portrait');
  });

  it('has no sitemap route', () => {
    expect(expoConfig.extra.router.sitemap).toBe(false);
  });

  it('disables Android cloud backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it.each([
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.READ_APP_BADGE',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('blocks %s', (permission) => {
    expect(blockedPermissions).toContain(permission);
    expect(requestedPermissions).not.toContain(permission);
  });

  it('does not block the permissions that reminders need', () => {
    expect(blockedPermissions).not.toContain('android.permission.POST_NOTIFICATIONS');
    expect(blockedPermissions).not.toContain('android.permission.RECEIVE_BOOT_COMPLETED');
  });

  it('has the HealthKit entitlement, without push or background delivery', () => {
    expect(ios.entitlements).toEqual({ 'com.apple.developer.healthkit': true });
  });

  it('declares no iOS background mode', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('declares no collection or tracking in the privacy manifest', () => {
    expect(expoConfig.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it('explains both directions of HealthKit access', () => {
    expect(ios.infoPlist.NSHealthShareUsageDescription).toContain(
      'reads the vitamins and minerals',
    );
    expect(ios.infoPlist.NSHealthUpdateUsageDescription).toContain(
      'saves the vitamins and minerals',
    );
  });

  it('has the minimum SDK that Health Connect requires', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'android.minSdkVersion',
      value: '26',
    });
  });

  it("handles Health Connect's rationale intents", () => {
    const actionNames = [...application.activity, ...application['activity-alias']]
      .flatMap((activity) => activity['intent-filter'])
      .map((intentFilter) => intentFilter.action[0].$['android:name']);
    expect(actionNames).toContain('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE');
    expect(actionNames).toContain('android.intent.action.VIEW_PERMISSION_USAGE');
  });
});

describe('release variant only', () => {
  it('requests only the alarm, vibration and nutrition permissions', () => {
    expect(releaseConfig.requestedPermissions).toEqual([
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.health.READ_NUTRITION',
      'android.permission.health.WRITE_NUTRITION',
    ]);
  });

  it.each(['android.permission.INTERNET', 'android.permission.SYSTEM_ALERT_WINDOW'])(
    'blocks %s',
    (permission) => {
      expect(releaseConfig.blockedPermissions).toContain(permission);
    },
  );

  it('has no App Transport Security exception', () => {
    expect(releaseConfig.ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });
});

describe('development variant only', () => {
  it('can reach Metro on Android', () => {
    expect(developmentConfig.requestedPermissions).toContain('android.permission.INTERNET');
    expect(developmentConfig.blockedPermissions).not.toContain('android.permission.INTERNET');
  });

  it('can reach Metro on iOS', () => {
    expect(developmentConfig.ios.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(
      true,
    );
  });
});
