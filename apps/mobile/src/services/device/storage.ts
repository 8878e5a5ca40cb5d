import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESKeySize,
  AESSealedData,
} from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import type { KeyValueStore } from '../services.ts';
import { createTurns } from '../turns.ts';

const KEY_NAME = 'storage-key';

export const secureStore: KeyValueStore = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) => SecureStore.setItemAsync(key, value),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};

async function loadKey(): Promise<AESEncryptionKey> {
  const saved = await secureStore.getItem(KEY_NAME);
  if (saved !== null) return AESEncryptionKey.import(saved, 'hex');

  // Whatever a backup brought from another phone was sealed under a key that stayed there.
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
  const key = await AESEncryptionKey.generate(AESKeySize.AES256);
  await secureStore.setItem(KEY_NAME, await key.encoded('hex'));
  return key;
}

async function readSealed(name: string, key: AESEncryptionKey): Promise<string | null> {
  const base64 = await AsyncStorage.getItem(name);
  if (base64 === null) return null;
  // Its type also allows base64, but on Android fromCombined takes only bytes.
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  const sealed = AESSealedData.fromCombined(bytes);
  const opened = await aesDecryptAsync(sealed, key);
  // Older versions of Android leave the tag's length in zeros after the text.
  const length = sealed.combinedSize - sealed.ivSize - sealed.tagSize;
  return new TextDecoder().decode(opened.slice(0, length));
}

async function writeSealed(name: string, text: string, key: AESEncryptionKey): Promise<void> {
  const sealed = await aesEncryptAsync(new TextEncoder().encode(text), key);
  await AsyncStorage.setItem(name, await sealed.combined('base64'));
}

export function createSealedStorage(): KeyValueStore {
  let key: AESEncryptionKey | undefined;
  // Sealing takes time, and without turns an older value could be written over a newer one.
  const inTurn = createTurns();

  function withKey<Result>(work: (key: AESEncryptionKey) => Promise<Result>): Promise<Result> {
    return inTurn(async () => {
      key ??= await loadKey();
      return work(key);
    });
  }

  return {
    getItem: (name) => withKey((key) => readSealed(name, key)),
    setItem: (name, text) => withKey((key) => writeSealed(name, text, key)),
    removeItem: (name) => inTurn(() => AsyncStorage.removeItem(name)),
  };
}
