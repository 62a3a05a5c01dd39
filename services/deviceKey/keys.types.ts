export interface DeviceKey {
  /** The uncompressed P-256 point, in hexadecimal. */
  publicKey: string;
  /** ECDSA over the SHA-256 of the text's UTF-8: r then s, in hexadecimal. */
  sign(text: string): Promise<string>;
}

/** This installation's key for a user, made on first use. A store that cannot be read rejects, and is not overwritten. */
export type LoadKey = (userId: string) => Promise<DeviceKey>;
