import type { ExpoConfig } from 'expo/config';
import tokens from './tailwind.config.js';

const { forest, white } = tokens.theme.colors;
const APP_ID = process.env.APP_ID ?? 'org.biogasmonitor.app';
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Biogas Monitor',
  slug: 'biogas-monitor',
  scheme: 'biogas-monitor',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  backgroundColor: white,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // Lets a critical alert's push through a Focus, such as Sleep.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: forest },
    allowBackup: false,
    permissions: ['android.permission.VIBRATE'],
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
    ['expo-notifications', { icon: './assets/notification.png', color: forest }],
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
  ],
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID }, googleMapsApiKey: GOOGLE_MAPS_API_KEY },
};

export default config;
