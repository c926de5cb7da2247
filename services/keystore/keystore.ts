/** AES-256-GCM under one user's key. The sealed form is the nonce, the ciphertext and the tag, in that order. */
export interface Cipher {
  encryptBytes(plaintext: Uint8Array): Promise<Uint8Array>;
  decryptBytes(sealed: Uint8Array): Promise<Uint8Array>;
}

export interface Keystore {
  /** Creates the user's key on first use. */
  loadCipher(userId: string): Promise<Cipher>;
  deleteKey(userId: string): Promise<void>;
}

export function getKeyName(userId: string): string {
  return `chukta.storageKey.${userId}`;
}
