import { LIMITS } from '@foiquanto/domain/limits';
import type { Context } from '../../context.ts';
import { Refusal } from '../../refusal.ts';
import type { Content } from '../assistant/message.ts';
import { PHOTO_TOO_LARGE } from '../receipts/photo.ts';
import { scanReceipt } from '../receipts/scan.ts';
import { getUser } from '../users/users.ts';
import { AUDIO_TOO_LARGE, transcribe } from '../voice/transcribe.ts';
import type { WhatsAppGateway } from './gateway.ts';
import type { MediaContent } from './incoming.ts';
import type { InboxRow } from './tables.ts';

const SIZE_LIMITS = {
  audio: { maxBytes: LIMITS.audioBytes, tooLarge: AUDIO_TOO_LARGE },
  image: { maxBytes: LIMITS.imageBytes, tooLarge: PHOTO_TOO_LARGE },
};

async function download(gateway: WhatsAppGateway, media: MediaContent): Promise<Uint8Array> {
  const { maxBytes, tooLarge } = SIZE_LIMITS[media.kind];
  const bytes = await gateway.download(media.mediaId, maxBytes);
  if (!bytes) throw new Refusal('tooLarge', tooLarge);
  return bytes;
}

/** Turns a recording into its words, and a photo into a receipt's fields. */
export async function readMedia(
  ctx: Context,
  gateway: WhatsAppGateway,
  message: InboxRow,
  media: MediaContent,
): Promise<Content> {
  // Only a courtesy, so nothing waits for it or minds its failure.
  gateway.showTyping(message.messageId).catch(() => undefined);

  const bytes = await download(gateway, media);
  if (media.kind === 'audio') return { kind: 'transcript', text: await transcribe(ctx, bytes) };

  const receipt = await scanReceipt(ctx, getUser(ctx, message.userId), bytes, message.sentAt);
  return { kind: 'receipt', ...receipt, caption: media.caption };
}
