import AsyncStorage from '@react-native-async-storage/async-storage';
import { fromByteArray, toByteArray } from 'base64-js';

import { watchStorageKeys } from '@/services/browser-tabs';
import type { Cipher } from '@/services/keystore/keystore';

import type { Unsubscribe } from './data-source';

export interface StoredEntry {
  id: string;
  /** Undefined when the entry is corrupt or was written under another key. */
  value: unknown;
  byteCount: number;
}

async function listStorageKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Deletes every entry below `prefix`, which needs no cipher. */
export async function deleteStoredEntries(prefix: string): Promise<void> {
  const keys = await listStorageKeys(prefix);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** JSON values in AsyncStorage, each encrypted under its own key, below one prefix. */
export class EncryptedStore {
  private isDestroyed = false;

  constructor(
    private readonly prefix: string,
    private readonly cipher: Cipher,
  ) {}

  async listIds(): Promise<string[]> {
    return (await listStorageKeys(this.prefix)).map((key) => key.slice(this.prefix.length));
  }

  async readEntries(): Promise<StoredEntry[]> {
    return Promise.all((await this.listIds()).map((id) => this.readEntry(id)));
  }

  /** Returns the stored size in bytes. */
  async writeEntry(id: string, value: unknown): Promise<number> {
    const text = fromByteArray(await this.cipher.encryptBytes(new TextEncoder().encode(JSON.stringify(value))));
    if (!this.isDestroyed) await AsyncStorage.setItem(this.prefix + id, text);
    return text.length;
  }

  async deleteEntries(ids: string[]): Promise<void> {
    if (ids.length > 0) await AsyncStorage.multiRemove(ids.map((id) => this.prefix + id));
  }

  /** Deletes every entry, and drops any write that is still being encrypted. */
  async destroyStore(): Promise<void> {
    this.isDestroyed = true;
    await deleteStoredEntries(this.prefix);
  }

  /** Reports the ID of each entry that another browser tab writes or deletes. */
  watchEntries(listener: (id: string) => void): Unsubscribe {
    return watchStorageKeys((key) => {
      if (key.startsWith(this.prefix)) listener(key.slice(this.prefix.length));
    });
  }

  async readEntry(id: string): Promise<StoredEntry> {
    try {
      const text = (await AsyncStorage.getItem(this.prefix + id)) ?? '';
      const value: unknown = JSON.parse(new TextDecoder().decode(await this.cipher.decryptBytes(toByteArray(text))));
      return { id, value, byteCount: text.length };
    } catch {
      return { id, value: undefined, byteCount: 0 };
    }
  }
}
