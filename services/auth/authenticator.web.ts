import * as passkeys from 'react-native-passkeys';
import type { Authenticator } from './authenticator.types';

const IP_ADDRESS = /^[\d.]+$|:/;

export const authenticator: Authenticator = {
  serves: (domain) => !IP_ADDRESS.test(domain) && passkeys.isSupported(),
  isBuiltIn: () => PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable(),
  library: () => passkeys,
};
