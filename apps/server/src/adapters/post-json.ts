import http, { type IncomingMessage, type OutgoingHttpHeaders } from 'node:http';
import https from 'node:https';
import { json } from 'node:stream/consumers';

interface JsonPost {
  headers: OutgoingHttpHeaders;
  payload: object;
  timeoutMs: number;
}

/** Gives the reply's body, whatever its status. `fetch` takes several times the CPU and memory. */
export async function postJson(
  url: string,
  { headers, payload, timeoutMs }: JsonPost,
): Promise<unknown> {
  const request = (url.startsWith('https:') ? https : http).request(url, {
    method: 'POST',
    headers: { ...headers, 'content-type': 'application/json' },
  });
  const deadline = setTimeout(() => request.destroy(), timeoutMs);
  try {
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      request.on('response', resolve).on('error', reject).end(JSON.stringify(payload));
    });
    return await json(response);
  } finally {
    clearTimeout(deadline);
  }
}
