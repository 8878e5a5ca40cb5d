import { z } from 'zod';
import { readContent } from './content.ts';
import { phoneOf, type Notification, type Sender } from './incoming.ts';

/** Drops the items that do not fit, so that one odd update costs a batch nothing else. */
function listOf<Item>(item: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(item.nullable().catch(null))
    .catch([])
    .transform((items) => items.filter((kept) => kept !== null));
}

const idSchema = z.string().min(1);
const optionalId = idSchema.optional().catch(undefined);

const messageSchema = z.looseObject({
  id: idSchema,
  type: z.string().catch('unknown'),
  from: optionalId,
  from_user_id: optionalId,
  timestamp: z.coerce.number().pipe(z.uint32().positive()).optional().catch(undefined),
  context: z.object({ id: optionalId }).catch({}),
  system: z.object({ previous_user_id: optionalId }).catch({}),
});
type Message = z.infer<typeof messageSchema>;

const failedStatusSchema = z.object({
  id: idSchema,
  status: z.literal('failed'),
  recipient_id: optionalId,
  errors: z.tuple([z.object({ code: z.number() })], z.unknown()),
});

const updateSchema = z.object({
  metadata: z.object({ phone_number_id: z.string() }),
  messages: listOf(messageSchema),
  statuses: listOf(failedStatusSchema),
});

const envelopeSchema = z
  .object({ entry: listOf(z.object({ changes: listOf(z.object({ value: updateSchema })) })) })
  .catch({ entry: [] });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function senderOf(message: Message): Sender | null {
  const phone = phoneOf(message.from);
  const waUserId = message.system.previous_user_id ?? message.from_user_id ?? null;
  const address = phone ?? waUserId;
  return address ? { phone, waUserId, address } : null;
}

function addMessage(notification: Notification, message: Message, arrivedAt: Date): void {
  const { id, type, timestamp, context } = message;
  const sender = senderOf(message);
  if (!sender || type === 'reaction') return;
  if (type === 'system') {
    notification.numberChanges.push({ id, sender });
    return;
  }
  notification.messages.push({
    id,
    sender,
    sentAt: timestamp ? new Date(timestamp * 1000) : arrivedAt,
    quotedId: context.id ?? null,
    content: readContent(message),
  });
}

/** Never throws: refusing what we cannot read would only make Meta send it again for a week. */
export function readNotification(
  body: string,
  phoneNumberId: string,
  arrivedAt: Date,
): Notification {
  const updates = envelopeSchema
    .parse(parseJson(body))
    .entry.flatMap((entry) => entry.changes.map((change) => change.value))
    .filter((update) => update.metadata.phone_number_id === phoneNumberId);

  const failedDeliveries = updates
    .flatMap((update) => update.statuses)
    .map((status) => ({
      messageId: status.id,
      phone: phoneOf(status.recipient_id),
      code: status.errors[0].code,
    }));

  const notification: Notification = { messages: [], numberChanges: [], failedDeliveries };
  for (const message of updates.flatMap((update) => update.messages)) {
    addMessage(notification, message, arrivedAt);
  }
  return notification;
}
