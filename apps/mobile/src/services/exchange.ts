import { ApiError } from './api-error.ts';
import type { Fetch } from './network.ts';

export const TIMEOUT_MS = 15_000;
/** A photo, a recording or an export takes a while both to work on and to cross a mobile link. */
const FILE_TIMEOUT_MS = 120_000;

export type Transfer = 'json' | 'upload' | 'download';

export interface Reply {
  status: number;
  bytes: Uint8Array;
}

function join(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

async function readBody(response: Response, transfer: Transfer): Promise<Uint8Array> {
  if (transfer !== 'download' || !response.body) {
    return new Uint8Array(await response.arrayBuffer());
  }
  // When the link breaks, Android's arrayBuffer() gives half a file as if whole. The stream fails.
  const reader = response.body.getReader();
  const chunks: Uint8Array[] = [];
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    chunks.push(chunk.value);
  }
  return join(chunks);
}

/** One request and its whole reply, within the time limit. */
export function exchange(
  fetch: Fetch,
  url: string,
  request: RequestInit,
  transfer: Transfer,
): Promise<Reply> {
  const limit = new AbortController();

  async function fetchReply(): Promise<Reply> {
    const response = await fetch(url, { ...request, signal: limit.signal });
    return { status: response.status, bytes: await readBody(response, transfer) };
  }

  return new Promise((resolve, reject) => {
    function giveUp(): void {
      reject(
        new ApiError({ code: 'timeout', message: 'A resposta demorou demais. Tente de novo.' }),
      );
      limit.abort();
    }

    const timer = setTimeout(giveUp, transfer === 'json' ? TIMEOUT_MS : FILE_TIMEOUT_MS);
    fetchReply()
      .finally(() => clearTimeout(timer))
      .then(resolve)
      .catch(() => reject(new ApiError({ code: 'unreachable', message: 'Precisa de conexão' })));
  });
}
