// Each native library, as a stand-in. Those with state keep it in `device`, where a test can set and read it.
/* eslint-disable @typescript-eslint/no-require-imports -- a mock's factory cannot use imports */

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-maps', () => {
  const { Component, createElement } = require('react');
  class MapView extends Component {
    animateToRegion = jest.fn();
    animateCamera = jest.fn();
    fitToCoordinates = jest.fn();
    render() {
      return createElement('MapView', this.props);
    }
  }
  return { __esModule: true, default: MapView, Marker: 'Marker', Callout: 'Callout' };
});

jest.mock('@react-native-async-storage/async-storage', () => {
  const { device } = require('./device');
  return {
    getItem: async (key) => device.storage.get(key) ?? null,
    getAllKeys: async () => [...device.storage.keys()],
    removeItem: async (key) => void device.storage.delete(key),
    async setItem(key, value) {
      if (device.storageFull) throw new Error('database or disk is full');
      device.storage.set(key, value);
    },
  };
});
jest.mock('expo-secure-store', () => {
  const { device } = require('./device');
  return {
    getItemAsync: async (key) => device.keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void device.keychain.set(key, value),
    deleteItemAsync: async (key) => void device.keychain.delete(key),
  };
});
jest.mock('@react-native-community/netinfo', () => {
  const { device, listen } = require('./device');
  return {
    configure: jest.fn(),
    addEventListener(listener) {
      listener(device.network);
      return listen('network', listener).remove;
    },
  };
});
jest.mock('expo-constants', () => {
  const { device } = require('./device');
  return {
    __esModule: true,
    default: {
      get expoConfig() {
        return { extra: device.extra };
      },
    },
  };
});
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-notifications', () => require('./notificationsMock'));
jest.mock('../../assets/alarm_short.wav', () => 'alarm_short.wav');
jest.mock('../../assets/warning.wav', () => 'warning.wav');
jest.mock('expo-audio', () => {
  const { device } = require('./device');
  let mode = {};
  return {
    setAudioModeAsync: async (next) => void (mode = next),
    createAudioPlayer: (file) => ({
      currentTime: 0,
      async seekTo(seconds) {
        this.currentTime = seconds;
      },
      // A player that has reached its end stays there.
      play() {
        if (this.currentTime === 0) device.sounds.push({ file, onSilent: mode.playsInSilentMode === true });
        this.currentTime = 5;
      },
    }),
  };
});
jest.mock('expo-keep-awake', () => {
  const { device } = require('./device');
  return {
    isAvailableAsync: async () => true,
    activateKeepAwakeAsync: async (tag) => void device.screenHolds.add(tag),
    deactivateKeepAwake: async (tag) => void device.screenHolds.delete(tag),
  };
});

jest.mock('expo-crypto', () => ({ getRandomValues: (array) => require('node:crypto').randomFillSync(array) }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true, loadAsync: async () => {} }));
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(async () => true),
  hideAsync: jest.fn(async () => {}),
  hide: jest.fn(),
}));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(async () => true), shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-file-system', () => {
  class File {
    static downloadFileAsync = jest.fn(async (_url, destination) => destination);
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
  }
  return { File, Paths: { cache: { uri: 'file:///cache' } } };
});
jest.mock('expo-location', () => {
  const { device } = require('./device');
  const permission = async () => ({
    status: device.locationPermission,
    granted: device.locationPermission === 'granted',
    canAskAgain: device.locationPermission !== 'denied',
  });
  return {
    Accuracy: { Balanced: 3, High: 4 },
    PermissionStatus: { GRANTED: 'granted', DENIED: 'denied', UNDETERMINED: 'undetermined' },
    getForegroundPermissionsAsync: jest.fn(permission),
    requestForegroundPermissionsAsync: jest.fn(permission),
    getCurrentPositionAsync: jest.fn(async () => ({ coords: device.position })),
  };
});
