import {
  whatsAppNumberSchema,
  type NewWhatsAppNumber,
  type WhatsAppNumber,
} from '@foiquanto/contracts/whatsapp';
import { useServices } from '../../services/services.ts';
import { useApi, useUser } from '../../services/signed-in.ts';

interface Linking {
  askForCode: (number: NewWhatsAppNumber) => Promise<WhatsAppNumber>;
  verify: (number: WhatsAppNumber, code: string) => Promise<unknown>;
}

export function useLinking(): Linking {
  const api = useApi();
  const { storage, newId } = useServices();
  const nonceKey = `whatsapp-nonce.${useUser().id}`;

  // Stored, since the system may close the app while the user fetches the code from WhatsApp.
  async function ownNonce(): Promise<string> {
    const nonce = (await storage.getItem(nonceKey)) ?? newId();
    await storage.setItem(nonceKey, nonce);
    return nonce;
  }

  return {
    askForCode: async (number) =>
      api.post('/whatsapp-numbers', { ...number, nonce: await ownNonce() }, whatsAppNumberSchema),
    verify: async ({ id }, code) =>
      api.post(`/whatsapp-numbers/${id}/verify`, { code, nonce: await ownNonce() }),
  };
}
