import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from 'expo-image-picker';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, ViewfinderProps } from '../camera.ts';

const quality = 0.7;

function Viewfinder({ onReady }: ViewfinderProps): ReactNode {
  const viewRef = useRef<CameraView>(null);

  function offerShutter(): void {
    const view = viewRef.current;
    if (!view) return;
    onReady({
      async takePhoto() {
        const { uri } = await view.takePictureAsync({ quality });
        return new File(uri);
      },
    });
  }

  return <CameraView ref={viewRef} onCameraReady={offerShutter} style={StyleSheet.absoluteFill} />;
}

async function pickFromGallery(): Promise<File | null> {
  const { assets } = await launchImageLibraryAsync({
    quality,
    // An iPhone would otherwise hand over HEIC, which the server cannot open.
    preferredAssetRepresentationMode: Representation.Compatible,
  });
  const photo = assets?.[0];
  return photo ? new File(photo.uri) : null;
}

export const deviceCamera: Camera = {
  getPermission: ExpoCamera.getCameraPermissionsAsync,
  requestPermission: ExpoCamera.requestCameraPermissionsAsync,
  Viewfinder,
  pickFromGallery,
};
