import type { Speech } from '@foiquanto/server/features/voice/speech';

export interface FakeSpeech extends Speech {
  /** Sets what every recording says from now on. */
  willHear(text: string): void;
}

export function createFakeSpeech(): FakeSpeech {
  // Labelled, so that nobody trying the app takes it for what they said.
  let transcript = 'Gastei 32 reais no almoço. (Transcrição simulada.)';
  return {
    transcribe: () => Promise.resolve(transcript),
    willHear(text) {
      transcript = text;
    },
  };
}
