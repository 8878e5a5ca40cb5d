import type { Capture } from '@foiquanto/contracts/capture';
import type { ReactNode } from 'react';
import { Chip } from '../../ui/Chip.tsx';
import { Column, Inline } from '../../ui/Layout.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { useSheet } from '../../ui/sheets/use-sheet.ts';
import { DictationSheet } from '../dictation/DictationSheet.tsx';
import { ScanSheet } from './ScanSheet.tsx';

function Review({ capture: { transcript, warning } }: { capture: Capture }): ReactNode {
  return (
    <Column gap="s" aria-live="polite">
      <Notice icon="eye" message="Confira antes de salvar" />
      {transcript !== null && <Notice tone="neutral" icon="mic" message={`“${transcript}”`} />}
      {warning !== null && <Notice tone="caution" icon="alert-circle" message={warning} />}
    </Column>
  );
}

interface CaptureActionsProps {
  /** The last one, which the form is showing. */
  capture: Capture | null;
  onCapture: (capture: Capture) => void;
}

/** The form's two ways of being filled without typing. */
export function CaptureActions({ capture, onCapture }: CaptureActionsProps): ReactNode {
  const scan = useSheet();
  const dictation = useSheet();
  return (
    <Column gap="m">
      <Inline wrap>
        <Chip label="Ler comprovante" icon="scan" onPress={scan.open} />
        <Chip label="Ditar" icon="mic-outline" onPress={dictation.open} />
      </Inline>
      {capture && <Review capture={capture} />}
      <ScanSheet {...scan.props} onRead={onCapture} />
      <DictationSheet {...dictation.props} onHeard={onCapture} />
    </Column>
  );
}
