import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from '../services.ts';

const folder = new Directory(Paths.cache, 'shared');

export function forgetSharedFile(): void {
  if (folder.exists) folder.delete();
}

/** The receiving app may read it after the share sheet closes, so it stays until the next one. */
export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  forgetSharedFile();
  folder.create();

  const file = new File(folder, name);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}
