export interface Authenticator {
  /** Whether this browser, or this build of the app, can use the passkeys of a domain. */
  serves(domain: string): boolean;
  /** Whether the device itself can hold a passkey, with no phone or security key beside it. */
  isBuiltIn(): Promise<boolean>;
  library(): Pick<typeof import('react-native-passkeys'), 'create' | 'get'>;
}
