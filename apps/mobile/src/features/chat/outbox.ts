import type { ChatAnswer } from '@foiquanto/contracts/chat';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../services/services.ts';
import { haptics } from '../../ui/haptics.ts';
import type { OutboxState } from './outbox-store.ts';
import { useOutboxStore } from './OutboxProvider.tsx';

export interface Outbox extends Omit<OutboxState, 'send'> {
  /** A retry passes the id of the first try, so that the server saves it once. */
  send: (message: string, id?: string) => void;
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
  const { clock, newId } = useServices();
  const outbox = useStore(useOutboxStore());
  // Chosen ahead, so that two taps before the next render send one message.
  const [nextId, setNextId] = useState(newId);

  function send(message: string, id = nextId): void {
    setNextId(newId());
    haptics.tap();
    const sentAt = clock.now().toISOString();
    outbox.send({ id, message, sentAt }).then(announceAnswer, announceFailure);
  }

  return { ...outbox, send };
}
