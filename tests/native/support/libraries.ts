/** Libraries that hold none of the app's state stay loaded when it is relaunched, so tests import them as usual. */
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

function keep(name, load = () => jest.requireActual(name)) {
  let loaded;
  jest.doMock(name, () => (loaded ??= load()));
}

[
  '@noble/curves/nist.js',
  '@react-navigation/bottom-tabs',
  '@react-navigation/core',
  '@react-navigation/elements',
  '@react-navigation/native',
  '@testing-library/react-native',
  'expo',
  'expo-asset',
  'expo-constants',
  'expo-font',
  'expo-router',
  'expo-router/build/global-state/router-store',
  'expo-router/build/testing-library/mock-config',
  'luxon',
  'react',
  'react-hook-form',
  'react-native/Libraries/EventEmitter/RCTDeviceEventEmitter',
  'react-native-gesture-handler',
  'react-native-screens',
  'zod',
].forEach((name) => keep(name));

// Its exports are getters that would load a second copy after a relaunch.
keep('react-native', () => {
  const taken = {};
  return new Proxy(jest.requireActual('react-native'), { get: (actual, name) => (taken[name] ??= actual[name]) });
});
keep('react-native-safe-area-context', () => jest.requireActual('react-native-safe-area-context/jest/mock').default);
keep('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
keep('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
keep('./webView');
keep('react-native-webview', () => jest.requireMock('./webView'));
keep('react-native-maps', () => jest.requireActual('./mapKit'));
keep('@react-native-community/datetimepicker', () => 'DatePicker');
