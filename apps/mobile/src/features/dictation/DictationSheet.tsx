import { dictationSchema, type Dictation } from '@foiquanto/contracts/capture';
import type { ReactNode } from 'react';
import type { MediaFile } from '../../services/media.ts';
import { useServices } from '../../services/services.ts';
import { useUser } from '../../services/signed-in.ts';
import { Sheet, type SheetProps } from '../../ui/sheets/Sheet.tsx';
import { DeniedState, UnavailableState } from '../../ui/States.tsx';
import { Upload } from '../capture/Upload.tsx';
import { usePermissionRequest } from '../capture/permission-request.ts';
import { Recording } from './Recording.tsx';

interface AudioSourceProps {
  onAudio: (audio: MediaFile) => void;
  onType: () => void;
}

function AudioSource({ onAudio, onType }: AudioSourceProps): ReactNode {
  const permission = usePermissionRequest(useServices().recorder);
  if (permission === 'pending') return null;
  if (permission === 'granted') return <Recording onDone={onAudio} />;
  return (
    <DeniedState
      icon="mic-off"
      title="Sem acesso ao microfone"
      message="O microfone serve só para você ditar seus gastos. Libere o acesso nos ajustes."
      onType={onType}
    />
  );
}

interface DictationSheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  onHeard: (dictation: Dictation) => void;
}

export function DictationSheet({ visible, onClose, onHeard }: DictationSheetProps): ReactNode {
  const { available } = useUser();
  return (
    <Sheet title="Ditar" visible={visible} onClose={onClose}>
      {available.speech ? (
        <Upload
          path="/dictations"
          schema={dictationSchema}
          progressLabel="Ouvindo o áudio…"
          onReply={onHeard}
          onClose={onClose}
        >
          {(send) => <AudioSource onAudio={send} onType={onClose} />}
        </Upload>
      ) : (
        <UnavailableState
          icon="mic-off"
          message="Por enquanto não dá para anotar por áudio, mas é só escrever."
          action={{ label: 'Digitar', onPress: onClose }}
        />
      )}
    </Sheet>
  );
}
