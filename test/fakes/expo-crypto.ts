// Stands in for expo-crypto under Jest, with real AES-GCM from Node.
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export class AESEncryptionKey {
  constructor(readonly bytes: Buffer) {}

  static async generate() {
    return new AESEncryptionKey(randomBytes(32));
  }

  static async import(text: string, encoding: BufferEncoding) {
    return new AESEncryptionKey(Buffer.from(text, encoding));
  }

  async encoded(encoding: BufferEncoding) {
    return this.bytes.toString(encoding);
  }
}

export const AESSealedData = {
  fromCombined(bytes: Uint8Array) {
    if (typeof bytes === 'string') throw new TypeError('on Android, fromCombined takes bytes only');
    return { combined: async () => bytes };
  },
};

export async function aesEncryptAsync(plaintext: Uint8Array, key: AESEncryptionKey) {
  const nonce = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', key.bytes, nonce);
  return AESSealedData.fromCombined(
    Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]),
  );
}

export async function aesDecryptAsync(sealed: ReturnType<typeof AESSealedData.fromCombined>, key: AESEncryptionKey) {
  const bytes = await sealed.combined();
  const decipher = createDecipheriv('aes-256-gcm', key.bytes, bytes.subarray(0, 12)).setAuthTag(bytes.subarray(-16));
  return new Uint8Array(Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()]));
}
