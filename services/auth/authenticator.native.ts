import { requireOptionalNativeModule } from 'expo';
import type { Authenticator } from './authenticator.types';

// Importing it throws in Expo Go, which lacks its native half.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const library = (): typeof import('react-native-passkeys') => require('react-native-passkeys');

export const authenticator: Authenticator = {
  serves: (domain) =>
    domain === process.env.EXPO_PUBLIC_PASSKEY_DOMAIN &&
    Boolean(requireOptionalNativeModule('ReactNativePasskeys')) &&
    library().isSupported(),
  isBuiltIn: async () => true,
  library,
};
