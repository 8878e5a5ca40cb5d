import { whatsAppNumberSchema, type WhatsAppNumber } from '@foiquanto/contracts/whatsapp';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiList } from '../../services/queries.ts';

export function useWhatsAppNumbers(): UseQueryResult<WhatsAppNumber[]> {
  return useApiList('/whatsapp-numbers', whatsAppNumberSchema);
}
