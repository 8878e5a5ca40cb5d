import type { MediaFile, Permission } from '@foiquanto/mobile/services/media';

/** Granted, until a test says otherwise. */
export function createFakePermission(): Permission & { granted: boolean } {
  const answer = async (): Promise<{ granted: boolean }> => ({ granted: permission.granted });
  const permission = { granted: true, check: answer, request: answer };
  return permission;
}

/** A file that stays in the given cache until it is deleted. */
export function cacheFile(cache: Set<MediaFile>, bytes: Uint8Array<ArrayBuffer>): MediaFile {
  const file: MediaFile = Object.assign(new Blob([bytes]), { delete: () => cache.delete(file) });
  cache.add(file);
  return file;
}
