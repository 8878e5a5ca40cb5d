import type { Clock } from '@foiquanto/domain/time';
import type { MessageReader } from './features/assistant/reader.ts';
import type { Mailer } from './features/auth/mailer.ts';
import type { BankGateway } from './features/bank/gateway.ts';
import type { Stores } from './features/billing/stores.ts';
import type { Ocr } from './features/receipts/ocr.ts';
import type { Speech } from './features/voice/speech.ts';
import type { WhatsAppGateway } from './features/whatsapp/gateway.ts';

/** Everything outside the server, handed in by an entry point. Null means switched off. */
export interface Services {
  clock: Clock;
  reader: MessageReader;
  ocr: Ocr;
  mailer: Mailer | null;
  whatsapp: WhatsAppGateway | null;
  speech: Speech | null;
  bank: BankGateway | null;
  stores: Stores | null;
}
