import { scanSchema, type Capture } from '@foiquanto/contracts/capture';
import type { ReactNode } from 'react';
import { Sheet, type SheetProps } from '../../ui/sheets/Sheet.tsx';
import { Upload } from '../capture/Upload.tsx';
import { PhotoSource } from './PhotoSource.tsx';

interface ScanSheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  onRead: (capture: Capture) => void;
}

export function ScanSheet({ visible, onClose, onRead }: ScanSheetProps): ReactNode {
  return (
    <Sheet title="Ler comprovante" visible={visible} onClose={onClose}>
      <Upload
        path="/receipts"
        schema={scanSchema}
        progressLabel="Lendo o comprovante…"
        onReply={onRead}
        onClose={onClose}
      >
        {(send) => <PhotoSource onPhoto={send} onType={onClose} />}
      </Upload>
    </Sheet>
  );
}
