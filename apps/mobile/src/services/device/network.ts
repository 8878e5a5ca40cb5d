import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import type { Network } from '../network.ts';
import { createSocket } from '../socket.ts';

export function createDeviceNetwork(): Network {
  // Its probe would call a Google address; a request to our own server tells us as much.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  return {
    isOnline: () => onlineManager.isOnline(),
    onChange: (listener) => onlineManager.subscribe(listener),
    fetch,
    createSocket,
  };
}
