import { sessionSchema, type Session } from '@foiquanto/contracts/auth';
import type { User } from '@foiquanto/contracts/users';
import { createStore, type StoreApi } from 'zustand';
import type { Services } from '../../services/services.ts';

const TOKEN_KEY = 'session-token';
const USER_KEY = 'session-user';
export const LAST_DATA_KEY = 'last-data';

type Stores = Pick<Services, 'secureStore' | 'storage' | 'forgetSharedFile'>;

export interface SessionState {
  /** False until the phone has been asked who was signed in. */
  restored: boolean;
  session: Session | null;
  onboarding: boolean;
  restore: () => Promise<void>;
  begin: (session: Session) => Promise<void>;
  updateUser: (user: User) => Promise<void>;
  finishOnboarding: () => void;
  /** It takes the token, so that a late refusal of an old session cannot end a new one. */
  end: (token: string) => Promise<void>;
}

export async function saveSession(
  { secureStore, storage }: Stores,
  { token, user }: Session,
): Promise<void> {
  await storage.setItem(USER_KEY, JSON.stringify(user));
  await secureStore.setItem(TOKEN_KEY, token);
}

async function loadSession({ secureStore, storage }: Stores): Promise<Session | null> {
  const token = await secureStore.getItem(TOKEN_KEY);
  const savedUser = await storage.getItem(USER_KEY);
  if (token === null || savedUser === null) return null;
  const user: unknown = JSON.parse(savedUser);
  return sessionSchema.parse({ token, user });
}

async function forgetSession({ secureStore, storage, forgetSharedFile }: Stores): Promise<void> {
  await Promise.all([
    secureStore.removeItem(TOKEN_KEY),
    storage.removeItem(USER_KEY),
    storage.removeItem(LAST_DATA_KEY),
  ]);
  forgetSharedFile();
}

export function createSessionStore(stores: Stores): StoreApi<SessionState> {
  return createStore<SessionState>((set, get) => {
    function enter(session: Session | null): void {
      set({ restored: true, session, onboarding: session?.user.hasAccount === false });
    }

    return {
      restored: false,
      session: null,
      onboarding: false,
      // A session that cannot be read back only costs signing in again.
      restore: async () => enter(await loadSession(stores).catch(() => null)),
      begin: async (session) => {
        await saveSession(stores, session);
        enter(session);
      },
      updateUser: async (user) => {
        const { session } = get();
        if (session?.user.id !== user.id) return;
        set({ session: { ...session, user } });
        await stores.storage.setItem(USER_KEY, JSON.stringify(user));
      },
      finishOnboarding: () => set({ onboarding: false }),
      end: async (token) => {
        if (get().session?.token !== token) return;
        enter(null);
        await forgetSession(stores);
      },
    };
  });
}
