import type { Camera, ViewfinderProps } from '@foiquanto/mobile/services/camera';
import type { MediaFile } from '@foiquanto/mobile/services/media';
import { useEffect } from 'react';
import { blankPhoto } from '../media.ts';
import { cacheFile } from './media.ts';
import { createFakePermission } from './permission.ts';

export function createFakeCamera() {
  const cache = new Set<MediaFile>();
  const gallery = { photo: blankPhoto() };
  const shutter = { takePhoto: async () => cacheFile(cache, blankPhoto()) };

  function Viewfinder({ onReady }: ViewfinderProps): null {
    useEffect(() => onReady(shutter), [onReady]);
    return null;
  }

  const camera = {
    ...createFakePermission(),
    Viewfinder,
    pickFromGallery: async () => cacheFile(cache, gallery.photo),
  } satisfies Camera;
  return { ...camera, gallery, cache };
}
