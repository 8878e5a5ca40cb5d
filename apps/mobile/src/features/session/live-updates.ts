import { userSchema } from '@foiquanto/contracts/users';
import { useEffect } from 'react';
import { useOnline } from '../../services/online.ts';
import { useApiQuery } from '../../services/queries.ts';
import { onForeground, useSignedIn, useSocketEvent } from '../../services/signed-in.ts';
import { useSession } from './session.ts';

/** A connection counts too, since events sent while there was none are not sent again. */
const NEWS = [
  'connect',
  'data:changed',
  'chat:reply',
  'transaction:created',
  'alert:new',
  'sync:status',
] as const;

/** Keeps the user and all that is on screen as the server has them. */
export function useLiveUpdates(): void {
  const { socket, refresh } = useSignedIn();
  const { session, end, updateUser } = useSession();
  const online = useOnline();
  const { data: user } = useApiQuery('/me', userSchema);

  useEffect(() => {
    if (user) void updateUser(user);
  }, [user, updateUser]);

  useEffect(() => {
    const stops = NEWS.map((name) => socket.on(name, () => void refresh()));
    return () => stops.forEach((stop) => stop());
  }, [socket, refresh]);

  useEffect(() => {
    if (!online) return;

    function catchUp(): void {
      socket.connect();
      void refresh();
    }

    catchUp();
    const stop = onForeground(catchUp);
    return () => {
      stop();
      socket.disconnect();
    };
  }, [online, socket, refresh]);

  // The server hangs up when a session ends; trying again tells whether this one did.
  useSocketEvent('disconnect', (reason) => {
    if (reason === 'io server disconnect') socket.connect();
  });
  useSocketEvent('connect_error', (error) => {
    if (error.message === 'unauthorized' && session) void end(session.token);
  });
}
