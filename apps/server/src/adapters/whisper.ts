import { fold } from '@foiquanto/domain/text';
import { z } from 'zod';
import type { Speech } from '../features/voice/speech.ts';

const TIMEOUT_MS = 50_000;

const replySchema = z.object({ text: z.string() });

/** Whisper learned from subtitled videos, and fills silence with their credits and sound tags. */
const INVENTED_SEGMENTS = [
  /^[[(*♪].*[\])*♪]$/,
  /^legenda(s|do)?\b/,
  /amara\.org/,
  /obrigad[oa] por assistir/,
  /inscreva(-se)? no (nosso )?canal/,
  /ate o proximo video/,
];

function isSpeech(segment: string): boolean {
  const folded = fold(segment).trim();
  return /\w/.test(folded) && !INVENTED_SEGMENTS.some((pattern) => pattern.test(folded));
}

function inferenceForm(audio: Uint8Array): FormData {
  const form = new FormData();
  form.set('file', new Blob([audio]), 'audio');
  form.set('language', 'pt');
  form.set('response_format', 'json');
  return form;
}

/** Speaks to whisper.cpp's `whisper-server`, which needs `--convert` to take Opus and M4A. */
export function createWhisper(url: string, timeoutMs: number = TIMEOUT_MS): Speech {
  return {
    async transcribe(audio) {
      const response = await fetch(`${url}/inference`, {
        method: 'POST',
        body: inferenceForm(audio),
        signal: AbortSignal.timeout(timeoutMs),
      });
      const body = await response.text();
      if (!response.ok) {
        throw Object.assign(new Error('whisper-server refused'), { code: response.status });
      }
      const segments = replySchema.parse(JSON.parse(body)).text.split('\n');
      // A segment brings its own leading space, and one without it continues a word or a number.
      return segments.filter(isSpeech).join('').trim();
    },
  };
}
