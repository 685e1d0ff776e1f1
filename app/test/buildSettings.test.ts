import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { ALARM_SOUND } from '@biogas/core';
import { Platform } from 'react-native';
import withFirebaseCheck from '../plugins/withFirebaseCheck';

const APP = dirname(require.resolve('../package.json'));

function configWith(settings) {
  const environment = jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...settings });
  try {
    let config;
    jest.isolateModules(() => (config = jest.requireActual('../app.config').default));
    return config;
  } finally {
    environment.restore();
  }
}

test('a build declares what waking someone needs, and no other permission', () => {
  const settings = { IOS_CRITICAL_ALERTS: '1', ANDROID_USER_CERTIFICATES: 'true', BUILD_NUMBER: '7' };
  const env = { ...process.env, ...settings, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const config = JSON.parse(String(execFileSync(process.execPath, command, { cwd: APP, env })));
  const { ios, android } = config._internal.modResults;
  expect(config.plugins).toContainEqual([
    'expo-notifications',
    expect.objectContaining({ sounds: [`./assets/${ALARM_SOUND}`] }),
  ]);

  if (Platform.OS === 'ios') {
    expect(ios.entitlements['com.apple.developer.usernotifications.critical-alerts']).toBe(true);
    expect(ios.infoPlist.CFBundleVersion).toBe('7');
    const asked = Object.keys(ios.infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key));
    expect(asked).toEqual(['NSLocationWhenInUseUsageDescription']);
  } else {
    const { application, 'uses-permission': permissions } = android.manifest.manifest;
    expect(application[0].$['android:networkSecurityConfig']).toBe('@xml/network_security_config');
    expect(config.android.versionCode).toBe(7);
    const asked = permissions.filter(({ $ }) => !$['tools:node']).map(({ $ }) => $['android:name'].split('.').at(-1));
    expect(asked.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NOTIFICATION_POLICY',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]);
  }
});

test.each([{}, { IOS_CRITICAL_ALERTS: '0', ANDROID_USER_CERTIFICATES: 'false' }])(
  'the options are off with %j',
  (given) => {
    expect(JSON.stringify(configWith(given))).not.toMatch(/critical-alerts|withUserCertificates/);
  },
);

test('a setting that would spoil the build is refused at once', () => {
  const folder = mkdtempSync(join(tmpdir(), 'biogas-firebase-'));
  const GOOGLE_SERVICES_JSON = join(folder, 'google-services.json');
  const client = { client_info: { android_client_info: { package_name: 'com.example.biogas' } } };
  writeFileSync(GOOGLE_SERVICES_JSON, JSON.stringify({ client: [client] }));
  const check = (settings) => withFirebaseCheck(configWith({ GOOGLE_SERVICES_JSON, ...settings }));
  expect(() => check({})).toThrow('Set APP_ID');
  expect(check({ APP_ID: 'com.example.biogas' }).android.package).toBe('com.example.biogas');
  rmSync(folder, { recursive: true });
  expect(() => configWith({ BUILD_NUMBER: '1.2' })).toThrow('whole number');
  expect(() => configWith({ IOS_CRITICAL_ALERTS: 'yes please' })).toThrow('1 or 0');
});

test('the alarm is as long as iOS allows', () => {
  const wav = readFileSync(join(APP, 'assets', ALARM_SOUND));
  const seconds = wav.readUInt32LE(40) / wav.readUInt32LE(28);
  expect(seconds).toBeGreaterThan(28);
  expect(seconds).toBeLessThan(30);
});
