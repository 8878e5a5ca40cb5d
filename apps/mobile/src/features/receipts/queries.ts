import { receiptSchema, type Receipt } from '@foiquanto/contracts/capture';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../services/queries.ts';
import { useApi } from '../../services/signed-in.ts';

export function useReceipt(receiptKey: string): UseQueryResult<Receipt> {
  return useApiQuery(`/receipts/${receiptKey}`, receiptSchema);
}

function asDataUri(jpeg: Uint8Array): string {
  const binary = Array.from(jpeg, (byte) => String.fromCharCode(byte)).join('');
  return `data:image/jpeg;base64,${btoa(binary)}`;
}

/** Held in memory only: given an address, Android's image loader would cache it unencrypted. */
export function useReceiptPhoto(receiptKey: string): UseQueryResult<string> {
  const api = useApi();
  const path = `/receipts/${receiptKey}/photo`;
  return useQuery({
    queryKey: [path],
    queryFn: async () => asDataUri(await api.download(path)),
    staleTime: 'static',
    gcTime: 0,
  });
}
