import { z } from 'zod';
import type { ReceivedMessage, UnreadableKind } from './incoming.ts';

type Content = ReceivedMessage['content'];

const mediaSchema = z.object({
  id: z.string().min(1),
  mime_type: z.string().catch(''),
  caption: z.string().optional().catch(undefined),
});
type Media = z.infer<typeof mediaSchema>;

const tapSchema = z.object({ id: z.string() });

/** A message has one of these, named after its type. */
const partsSchema = z
  .object({
    text: z.object({ body: z.string() }),
    audio: mediaSchema,
    image: mediaSchema,
    document: mediaSchema,
    interactive: z.object({ button_reply: tapSchema, list_reply: tapSchema }).partial(),
    button: z.object({ text: z.string() }),
    unsupported: z.object({ type: z.string() }),
  })
  .partial()
  .catch({});

function unreadable(what: UnreadableKind): Content {
  return { kind: 'unreadable', what };
}

/** A photo or a recording can be sent as a file. */
function readDocument({ id, mime_type, caption }: Media): Content {
  if (mime_type.startsWith('image/')) return { kind: 'image', mediaId: id, caption };
  if (mime_type.startsWith('audio/')) return { kind: 'audio', mediaId: id };
  return unreadable('document');
}

export function readContent(message: { type: string }): Content {
  const { text, audio, image, document, interactive, button, unsupported } =
    partsSchema.parse(message);
  const type = unsupported?.type ?? message.type;
  const tap = interactive?.button_reply ?? interactive?.list_reply;

  if (type === 'edit') return unreadable('edit');
  if (type === 'revoke') return unreadable('deletion');
  if (text) return { kind: 'text', text: text.body };
  if (tap) return { kind: 'button', buttonId: tap.id };
  // A template's quick reply, such as "Parar", means what its words say.
  if (button) return { kind: 'text', text: button.text };
  if (audio) return { kind: 'audio', mediaId: audio.id };
  if (image) return { kind: 'image', mediaId: image.id, caption: image.caption };
  if (document) return readDocument(document);
  return unreadable('other');
}
