import {
  chatExchangeSchema,
  chatStatusSchema,
  type ChatExchange,
  type ChatStatus,
} from '@foiquanto/contracts/chat';
import { useQuery, useQueryClient, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useApiPages } from '../../services/queries.ts';
import { useApi, useSocketEvent } from '../../services/signed-in.ts';

const STATUS_KEY = ['chat', 'status'];
const PAGE = { limit: 30 };
const LIVE_REPLIES_KEPT = 10;

export function useHistory(): UseInfiniteQueryResult<ChatExchange[]> {
  return useApiPages('/chat/messages', chatExchangeSchema, PAGE);
}

export function useChatStatus(): ChatStatus | undefined {
  const api = useApi();
  const queryFn = (): Promise<ChatStatus> => api.get('/chat/status', chatStatusSchema);
  return useQuery({ queryKey: STATUS_KEY, queryFn }).data;
}

/** The latest replies to any of the user's phones, newest first, shown before the history has them. */
export function useLiveReplies(): ChatExchange[] {
  const client = useQueryClient();
  const [replies, setReplies] = useState<ChatExchange[]>([]);

  useSocketEvent('chat:reply', (reply) => {
    if (!reply.handled) return;
    client.setQueryData(STATUS_KEY, reply.status);
    setReplies((earlier) =>
      [reply, ...earlier.filter(({ id }) => id !== reply.id)].slice(0, LIVE_REPLIES_KEPT),
    );
  });

  return replies;
}
