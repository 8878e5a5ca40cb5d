import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { beforeEach, expect, test, vi } from 'vitest';
import { createSealedStorage } from './storage.ts';

const { disk, keychain } = vi.hoisted(() => ({ disk: new Map(), keychain: new Map() }));

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (name) => disk.get(name) ?? null,
    setItem: async (name, value) => disk.set(name, value),
    getAllKeys: async () => [...disk.keys()],
    multiRemove: async (names) => names.forEach((name) => disk.delete(name)),
  },
}));

vi.mock('expo-secure-store', () => ({
  getItemAsync: async (name) => keychain.get(name) ?? null,
  setItemAsync: async (name, value) => keychain.set(name, value),
}));

// As on an older Android, which follows the decrypted text with 16 zeros.
vi.mock('expo-crypto', () => {
  const keyOf = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });
  return {
    AESKeySize: { AES256: 256 },
    AESEncryptionKey: {
      generate: async (bits) => keyOf(randomBytes(bits / 8)),
      import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
    },
    AESSealedData: {
      fromCombined: (bytes) => ({ bytes, combinedSize: bytes.length, ivSize: 12, tagSize: 16 }),
    },
    async aesEncryptAsync(plain, key) {
      const iv = randomBytes(12);
      const cipher = createCipheriv('aes-256-gcm', key.bytes, iv);
      const bytes = Buffer.concat([iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
      return { combined: async (encoding) => bytes.toString(encoding) };
    },
    async aesDecryptAsync({ bytes }, key) {
      const cipher = createDecipheriv('aes-256-gcm', key.bytes, bytes.subarray(0, 12));
      cipher.setAuthTag(bytes.subarray(-16));
      return Buffer.concat([
        cipher.update(bytes.subarray(12, -16)),
        cipher.final(),
        Buffer.alloc(16),
      ]);
    },
  };
});

beforeEach(() => {
  disk.clear();
  keychain.clear();
});

test('a text is unreadable on disk, and comes back exactly after a restart', async () => {
  await createSealedStorage().setItem('queue', 'Almoço de domingo');

  expect(Buffer.from(disk.get('queue'), 'base64').includes('domingo')).toBe(false);
  expect(await createSealedStorage().getItem('queue')).toBe('Almoço de domingo');
});

test('what came in a backup without its key is dropped', async () => {
  await createSealedStorage().setItem('queue', 'Almoço');

  keychain.clear();

  expect(await createSealedStorage().getItem('queue')).toBeNull();
});
