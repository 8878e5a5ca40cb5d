import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Shutter } from '../../services/camera.ts';
import type { MediaFile } from '../../services/media.ts';
import { useServices } from '../../services/services.ts';
import { useAction } from '../../ui/action.ts';
import { Button } from '../../ui/Button.tsx';
import { Column } from '../../ui/Layout.tsx';
import { DeniedState } from '../../ui/States.tsx';
import { Text } from '../../ui/Text.tsx';
import { radius, useColors } from '../../ui/theme.ts';
import { usePermissionRequest } from '../capture/permission-request.ts';

/** Leaves room for both buttons on a small phone. */
const VIEWFINDER_SHARE = 0.48;

interface PhotoSourceProps {
  onPhoto: (photo: MediaFile) => void;
  onType: () => void;
}

/** The camera, and the gallery, which works even when the camera is denied. */
export function PhotoSource({ onPhoto, onType }: PhotoSourceProps): ReactNode {
  const { camera } = useServices();
  const permission = usePermissionRequest(camera);
  const [shutter, setShutter] = useState<Shutter | null>(null);
  const height = useWindowDimensions().height * VIEWFINDER_SHARE;
  const backgroundColor = useColors().well;

  const shoot = useAction(async () => {
    if (shutter) onPhoto(await shutter.takePhoto());
  });
  const pick = useAction(async () => {
    const photo = await camera.pickFromGallery();
    if (photo) onPhoto(photo);
  });

  return (
    <Column gap="m">
      {permission === 'denied' ? (
        <DeniedState
          icon="camera"
          title="Sem acesso à câmera"
          message="A câmera serve só para fotografar seus comprovantes. Libere o acesso nos ajustes."
          onType={onType}
        />
      ) : (
        <>
          <View style={[styles.viewfinder, { height, backgroundColor }]}>
            {permission === 'granted' && <camera.Viewfinder onReady={setShutter} />}
          </View>
          <Text variant="note" align="center">
            Enquadre o comprovante inteiro, de perto.
          </Text>
          <Button
            label="Tirar foto"
            icon="camera"
            disabled={!shutter}
            busy={shoot.busy}
            onPress={shoot.run}
          />
        </>
      )}
      <Button label="Escolher da galeria" icon="images" kind="secondary" onPress={pick.run} />
    </Column>
  );
}

const styles = StyleSheet.create({
  viewfinder: { borderRadius: radius.card, overflow: 'hidden' },
});
