import { ApiError } from './api-error.ts';
import type { Fetch } from './network.ts';

export const TIMEOUT_MS = 15_000;
/** A photo or a recording must be sent and then read. */
const UPLOAD_TIMEOUT_MS = 90_000;

export interface Reply {
  status: number;
  bytes: Uint8Array;
}

/** One request and its whole reply, within the time limit. */
export async function exchange(fetch: Fetch, url: string, request: RequestInit): Promise<Reply> {
  const limit = new AbortController();
  const timeoutMs = request.body instanceof FormData ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS;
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
