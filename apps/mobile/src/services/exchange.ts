import { ApiError } from './api-error.ts';
import type { Fetch } from './network.ts';

export const TIMEOUT_MS = 15_000;
/** A photo, a recording or an export takes a while both to work on and to cross a mobile link. */
export const FILE_TIMEOUT_MS = 120_000;

export interface Reply {
  status: number;
  bytes: Uint8Array;
}

/** One request and its whole reply, within the time limit. */
export async function exchange(
  fetch: Fetch,
  url: string,
  request: RequestInit,
  timeoutMs: number,
): Promise<Reply> {
  const limit = new AbortController();
  const timer = setTimeout(() => limit.abort(), timeoutMs);
  try {
    const response = await fetch(url, { ...request, signal: limit.signal });
    return { status: response.status, bytes: new Uint8Array(await response.arrayBuffer()) };
  } catch {
    throw limit.signal.aborted
      ? new ApiError({ code: 'timeout', message: 'A resposta demorou demais. Tente de novo.' })
      : new ApiError({ code: 'unreachable', message: 'Precisa de conexão' });
  } finally {
    clearTimeout(timer);
  }
}
