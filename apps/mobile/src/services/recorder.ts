import type { MediaFile, Permission } from './media.ts';

export interface Microphone {
  start: () => Promise<void>;
  stop: () => Promise<MediaFile>;
}

export interface Recorder {
  permission: Permission;
  /** A recording that is still running when its component unmounts is thrown away. */
  useMicrophone: () => Microphone;
}
