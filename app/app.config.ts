import type { ExpoConfig } from 'expo/config';
import tokens from './tailwind.config.js';

const { forest, white } = tokens.theme.colors;
const APP_ID = process.env.APP_ID ?? 'org.biogasmonitor.app';
const BUILD_NUMBER = process.env.BUILD_NUMBER;
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY;

function isOn(name: string): boolean {
  const value = process.env[name]?.trim() ?? '';
  if (!/^(1|true|0|false|)$/i.test(value)) throw new Error(`${name} must be 1 or 0`);
  return /^(1|true)$/i.test(value);
}

const CRITICAL_ALERTS = isOn('IOS_CRITICAL_ALERTS');

if (BUILD_NUMBER && !/^[1-9]\d{0,8}$/.test(BUILD_NUMBER)) throw new Error('BUILD_NUMBER must be a whole number from 1');

const config: ExpoConfig = {
  name: 'Biogas Monitor',
  slug: 'biogas-monitor',
  scheme: 'biogas-monitor',
  version: '0.2.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  backgroundColor: white,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    buildNumber: BUILD_NUMBER || undefined,
    entitlements: {
      // Lets a critical alert's push through a Focus, such as Sleep.
      'com.apple.developer.usernotifications.time-sensitive': true,
      // And past the silent switch. Apple grants this on request, and signing fails without the grant.
      ...(CRITICAL_ALERTS && { 'com.apple.developer.usernotifications.critical-alerts': true }),
    },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER) || undefined,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: forest },
    allowBackup: false,
    // Android honours a channel's request to pass Do Not Disturb only from an app that has been given the second.
    permissions: ['android.permission.VIBRATE', 'android.permission.ACCESS_NOTIFICATION_POLICY'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: forest, lang: 'en-GB' },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: forest }],
    ['expo-notifications', { icon: './assets/notification.png', color: forest, sounds: ['./assets/alarm.wav'] }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your position is used only when you ask to place a plant where you are standing.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    '@react-native-community/datetimepicker',
    './plugins/withFirebaseCheck',
    ...(isOn('ANDROID_USER_CERTIFICATES') ? ['./plugins/withUserCertificates'] : []),
  ],
  extra: {
    eas: { projectId: process.env.EAS_PROJECT_ID },
    googleMapsApiKey: GOOGLE_MAPS_API_KEY,
    criticalAlerts: CRITICAL_ALERTS,
  },
};

export default config;
