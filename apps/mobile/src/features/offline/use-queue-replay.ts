import { useEffect } from 'react';
import { useServices } from '../../services/services.ts';
import { onForeground, useSignedIn } from '../../services/signed-in.ts';
import { toast } from '../../ui/toast.tsx';
import { useQueue } from './QueueProvider.tsx';
import { startReplay } from './replay.ts';

export function useQueueReplay(): void {
  const { network } = useServices();
  const { api, refresh, socket } = useSignedIn();
  const queue = useQueue();

  useEffect(() => {
    const { wake, stop } = startReplay({ queue, api, refresh, tell: toast });
    const cleanUps = [stop, network.onChange(wake), socket.on('connect', wake), onForeground(wake)];
    return () => cleanUps.forEach((cleanUp) => cleanUp());
  }, [queue, api, refresh, network, socket]);
}
