import type { User } from '@foiquanto/contracts/users';
import type { Day } from '@foiquanto/domain/calendar';
import { dayAt } from '@foiquanto/domain/time';
import { createContext, useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { BillingService } from '../features/billing/billing-service.ts';
import type { Api } from './api.ts';
import { useProvided } from './provided.ts';
import { useServices } from './services.ts';
import type { Socket, SocketEvents } from './socket.ts';

/** What exists only while someone is signed in. */
export interface SignedIn {
  user: User;
  api: Api;
  socket: Socket;
  billing: BillingService;
  /** Fetches again all that is on screen. Writes and the server's events already do. */
  refresh: () => Promise<void>;
}

export const SignedInContext = createContext<SignedIn | null>(null);

export function useSignedIn(): SignedIn {
  return useProvided(SignedInContext, 'SignedInContext');
}

export function useApi(): Api {
  return useSignedIn().api;
}

export function useUser(): User {
  return useSignedIn().user;
}

/** Gives the function that stops listening. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

export function useToday(): Day {
  const { clock } = useServices();
  const { timezone } = useUser();
  return useSyncExternalStore(onForeground, () => dayAt(clock.now(), timezone));
}

export function useSocketEvent<Name extends keyof SocketEvents>(
  name: Name,
  listener: SocketEvents[Name],
): void {
  const { socket } = useSignedIn();
  useEffect(() => socket.on(name, listener), [socket, name, listener]);
}
