/** Puts the fake phone under the app. Where it can, it fakes only a library's native half, so that its JavaScript runs. */
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { disk } from './disk';
import * as phoneModule from './phone';
import { fileSystemModule, legacyFileSystemModule } from './fileSystem';
import { netInfoModule, phoneFetch, PhoneSocket } from './network';
import { currentRun, endTimersWithTheirRun } from './run';
import { asyncStorageModule, secureStoreModule } from './stores';
import * as system from './system';

const { phone } = phoneModule;
const { AppState, NativeModules } = phone.load('react-native');
const core = phone.load('expo-modules-core');

const EXPO_MODULES = {
  ExpoCrypto: system.cryptoModule,
  ExpoDevice: system.deviceModule,
  ExpoGo: () => null,
  ExpoSecureStore: secureStoreModule,
  ExponentFileSystem: legacyFileSystemModule,
  FileSystem: fileSystemModule,
};
for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const automatic = core[lookUp];
  core[lookUp] = (name) => (name in EXPO_MODULES ? EXPO_MODULES[name](currentRun()) : automatic(name));
}
Object.defineProperties(NativeModules, {
  RNCAsyncStorage: { get: () => asyncStorageModule(currentRun()) },
  RNCNetInfo: { get: () => netInfoModule(currentRun()) },
});
phone.load('expo-asset').Asset.loadAsync = async (file) => [{ localUri: disk.put(readFileSync(file)) }];
AppState.addEventListener = system.addAppStateListener;

jest.dontMock('expo-file-system/legacy');
jest.doMock('./phone', () => phoneModule);
jest.doMock('expo-modules-core', () => core);
jest.doMock('expo-background-task', system.backgroundTaskPackage);
jest.doMock('expo-location', system.locationPackage);
jest.doMock('expo-notifications', system.refusedNotificationsPackage);
jest.doMock('expo-sharing', system.sharingPackage);
jest.doMock('expo-task-manager', system.taskManagerPackage);

endTimersWithTheirRun();
Object.assign(globalThis, {
  fetch: phoneFetch,
  WebSocket: PhoneSocket,
  FormData: phone.load('react-native/Libraries/Network/FormData').default,
  // A real server answers when it likes, and not inside act().
  IS_REACT_ACT_ENVIRONMENT: false,
});
configure({ asyncUtilTimeout: 30_000 });

// react-native-modal uses InteractionManager, whose deprecation React Native announces at the first look only.
const warn = jest.spyOn(console, 'warn').mockImplementation();
void phone.load('react-native').InteractionManager;
warn.mockRestore();

system.resetSystem();
afterEach(() => phone.reset());
