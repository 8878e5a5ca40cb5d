import { LIMITS } from '@foiquanto/domain/limits';
import { parseBuffer } from 'music-metadata';
import type { Context } from '../../context.ts';
import { Refusal } from '../../refusal.ts';

export const AUDIO_TOO_LARGE = 'O áudio passa do limite de 16 MB. Mande um mais curto.';

const TOO_LONG = 'O áudio passa de 2 minutos, então não anotei nada. Mande um mais curto.';
const UNREADABLE = 'Não consegui abrir esse áudio. Grave de novo ou escreva o que foi.';
const SILENT = 'Não ouvi nada nesse áudio. Grave de novo ou escreva o que foi.';
const UNAVAILABLE = 'O áudio está indisponível no momento. Escreva o que foi, como "mercado 85".';

/** The length is measured in the file, since a sender can claim anything. */
async function checkAudio(audio: Uint8Array): Promise<void> {
  if (audio.length > LIMITS.audioBytes) throw new Refusal('tooLarge', AUDIO_TOO_LARGE);

  const metadata = await parseBuffer(audio, undefined, { duration: true }).catch(() => null);
  const seconds = metadata?.format.duration;
  if (!seconds) throw new Refusal('invalid', UNREADABLE);
  if (seconds > LIMITS.audioSeconds) throw new Refusal('tooLarge', TOO_LONG);
}

/** What was said. The audio is only ever held in memory. */
export async function transcribe(ctx: Context, audio: Uint8Array): Promise<string> {
  if (!ctx.speech) throw new Refusal('unavailable', UNAVAILABLE);
  await checkAudio(audio);

  const transcript = await ctx.speech.transcribe(audio).catch((error: unknown) => {
    ctx.log.error({ err: error }, 'transcription failed');
    throw new Refusal('unavailable', UNAVAILABLE);
  });
  if (transcript === '') throw new Refusal('invalid', SILENT);
  // Nobody says this much in two minutes: the model got stuck repeating itself.
  if (transcript.length > LIMITS.messageCharacters) throw new Refusal('invalid', UNREADABLE);
  return transcript;
}
