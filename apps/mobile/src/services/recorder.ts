import type { MediaFile } from './media.ts';
import type { NeedsPermission } from './permission.ts';

export interface Microphone {
  start: () => Promise<void>;
  stop: () => Promise<MediaFile>;
}

export interface Recorder extends NeedsPermission {
  /** A recording that is still running when its component unmounts is thrown away. */
  useMicrophone: () => Microphone;
}
