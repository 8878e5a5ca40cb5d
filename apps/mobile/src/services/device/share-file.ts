import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from '../services.ts';

export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  // The receiving app may read a file after the share sheet closes, so it stays until the next one.
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();

  const file = new File(folder, name);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}
