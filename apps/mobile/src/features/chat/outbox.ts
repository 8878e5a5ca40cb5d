import type { ChatAnswer } from '@foiquanto/contracts/chat';
import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../services/services.ts';
import { useSignedIn } from '../../services/signed-in.ts';
import { haptics } from '../../ui/haptics.ts';
import { deliver } from './deliver.ts';
import type { Unanswered } from './thread.ts';

// Held as a query, so that it is sealed on the phone with the rest and dropped at sign-out.
const UNANSWERED_KEY = ['chat', 'unanswered'];
const NONE: Unanswered[] = [];

export interface Outbox {
  /** Newest first. */
  unanswered: Unanswered[];
  sendingIds: string[];
  /** A retry passes the id of the first try, so that the server saves it once. */
  send: (message: string, id?: string) => void;
  discard: (id: string) => void;
}

function announceAnswer({ text, transactions, appointment, overLimit }: ChatAnswer): void {
  AccessibilityInfo.announceForAccessibility(text);
  if (overLimit) haptics.warning();
  else if (transactions.length > 0 || appointment) haptics.success();
}

function announceFailure(): void {
  AccessibilityInfo.announceForAccessibility('Mensagem não enviada.');
  haptics.warning();
}

export function useOutbox(): Outbox {
  const client = useQueryClient();
  const { socket } = useSignedIn();
  const { clock, newId, network } = useServices();
  const [sendingIds, setSendingIds] = useState<string[]>([]);
  // Chosen ahead, so that two taps before the next render send one message.
  const [nextId, setNextId] = useState(newId);
  const { data: unanswered = NONE } = useQuery<Unanswered[]>({
    queryKey: UNANSWERED_KEY,
    queryFn: skipToken,
  });

  const discard = useCallback(
    (id: string) => {
      client.setQueryData<Unanswered[]>(UNANSWERED_KEY, (all) =>
        all?.filter((one) => one.id !== id),
      );
    },
    [client],
  );

  const { mutate } = useMutation({
    mutationFn: (message: Unanswered) =>
      network.isOnline() ? deliver(socket, message) : Promise.reject(new Error('Offline.')),
    onSuccess(answer) {
      discard(answer.id);
      announceAnswer(answer);
    },
    onError: announceFailure,
    onSettled: (_answer, _error, { id }) => setSendingIds((ids) => ids.filter((one) => one !== id)),
  });

  function send(message: string, id = nextId): void {
    setNextId(newId());
    const outgoing = { id, message, sentAt: clock.now().toISOString() };
    haptics.tap();
    discard(id);
    client.setQueryData<Unanswered[]>(UNANSWERED_KEY, (all = []) => [outgoing, ...all]);
    setSendingIds((ids) => [...ids, id]);
    mutate(outgoing);
  }

  return { unanswered, sendingIds, send, discard };
}
