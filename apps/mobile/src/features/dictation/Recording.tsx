import { LIMITS } from '@foiquanto/domain/limits';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { MediaFile } from '../../services/media.ts';
import { useServices } from '../../services/services.ts';
import { showFailure, useAction } from '../../ui/action.ts';
import { Button } from '../../ui/Button.tsx';
import { Column, Inline } from '../../ui/Layout.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { EmptyState } from '../../ui/States.tsx';
import { Text } from '../../ui/Text.tsx';

const SECOND_MS = 1000;
/** It stops itself a little early, so that the server never refuses it as too long. */
const LAST_SECOND = LIMITS.audioSeconds - 3;

function stopwatch(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Records from the moment it is shown. */
export function Recording({ onDone }: { onDone: (audio: MediaFile) => void }): ReactNode {
  const { clock, recorder } = useServices();
  const microphone = recorder.useMicrophone();
  const [startedAt, setStartedAt] = useState<Date | null>(null);
  const [seconds, setSeconds] = useState(0);
  const finish = useAction(async () => onDone(await microphone.stop()));

  const tick = useEffectEvent((start: Date) => {
    const elapsed = Math.round((clock.now().getTime() - start.getTime()) / SECOND_MS);
    setSeconds(elapsed);
    if (elapsed >= LAST_SECOND) finish.run();
  });

  useEffect(() => {
    microphone.start().then(() => setStartedAt(clock.now()), showFailure);
  }, [microphone, clock]);

  useEffect(() => {
    if (!startedAt) return;
    const timer = setInterval(() => tick(startedAt), SECOND_MS);
    return () => clearInterval(timer);
  }, [startedAt]);

  return (
    <>
      <EmptyState
        icon="mic"
        title={startedAt ? 'Pode falar' : 'Ligando o microfone…'}
        message="Diga quanto foi e com o quê, como “paguei 150 de luz ontem”."
      />
      <Column gap="s">
        <ProgressBar share={seconds / LIMITS.audioSeconds} label="Tempo de gravação" />
        <Inline spread>
          <Text variant="note">Gravando · {stopwatch(seconds)}</Text>
          <Text variant="note">Até {stopwatch(LIMITS.audioSeconds)}</Text>
        </Inline>
      </Column>
      <Button
        label="Concluir"
        icon="stop"
        disabled={!startedAt}
        busy={finish.busy}
        onPress={finish.run}
      />
    </>
  );
}
