import type { MediaFile } from '@foiquanto/mobile/services/media';
import type { Microphone, Recorder } from '@foiquanto/mobile/services/recorder';
import { silentAudio } from '../media.ts';
import { cacheFile } from './media.ts';
import { createFakePermission } from './permission.ts';

export function createFakeRecorder() {
  const cache = new Set<MediaFile>();
  const microphone: Microphone = {
    start: async () => {},
    stop: async () => cacheFile(cache, silentAudio(2)),
  };
  const recorder = {
    ...createFakePermission(),
    useMicrophone: () => microphone,
  } satisfies Recorder;
  return { ...recorder, cache };
}
