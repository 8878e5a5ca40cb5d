import type { ComponentType } from 'react';
import type { MediaFile } from './media.ts';
import type { NeedsPermission } from './permission.ts';

export interface Shutter {
  takePhoto: () => Promise<MediaFile>;
}

export interface ViewfinderProps {
  onReady: (shutter: Shutter) => void;
}

export interface Camera extends NeedsPermission {
  /** The live picture, which fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** Needs no permission. Null when the user picks nothing. */
  pickFromGallery: () => Promise<MediaFile | null>;
}
