import type { MediaFile } from '@foiquanto/mobile/services/media';

/** A file that stays in the given cache until it is deleted. */
export function cacheFile(cache: Set<MediaFile>, bytes: Uint8Array<ArrayBuffer>): MediaFile {
  const file: MediaFile = Object.assign(new Blob([bytes]), { delete: () => cache.delete(file) });
  cache.add(file);
  return file;
}
