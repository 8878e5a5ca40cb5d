import { ERROR_STATUS, errorReplySchema } from '@foiquanto/contracts/errors';
import type { z } from 'zod';
import { ApiError } from './api-error.ts';
import { exchange, type Reply, type Transfer } from './exchange.ts';
import type { Fetch } from './network.ts';

export type Query = Record<string, string | number | undefined>;

/** Its body is JSON or a FormData. Without a schema, the reply is not read. */
interface Write {
  (path: string, body?: unknown): Promise<unknown>;
  <Body>(path: string, body: unknown, schema: z.ZodType<Body>): Promise<Body>;
}

export interface Api {
  get: <Body>(path: string, schema: z.ZodType<Body>) => Promise<Body>;
  post: Write;
  patch: Write;
  delete: Write;
  download: (path: string) => Promise<Uint8Array>;
}

interface ApiOptions {
  url: string;
  fetch: Fetch;
  token?: string;
  onUnauthorized?: (token: string) => void;
  onWrite?: () => void;
}

export function withQuery(path: string, query: Query): string {
  const params = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) params.set(name, String(value));
  }
  const search = params.toString();
  return search ? `${path}?${search}` : path;
}

function read<Body>({ status, bytes }: Reply, schema: z.ZodType<Body>): Body {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    throw new ApiError({
      code: 'unreadable',
      status,
      message: 'Não deu para entender a resposta do servidor. Tente de novo.',
    });
  }
}

export function createApi({ url, fetch, token, onUnauthorized, onWrite }: ApiOptions): Api {
  async function send(path: string, request: RequestInit, transfer: Transfer): Promise<Reply> {
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(typeof request.body === 'string' && { 'content-type': 'application/json' }),
    };
    const reply = await exchange(fetch, url + path, { ...request, headers }, transfer);
    if (reply.status < 300) return reply;
    if (reply.status === ERROR_STATUS.unauthorized && token) onUnauthorized?.(token);
    throw new ApiError({ ...read(reply, errorReplySchema).error, status: reply.status });
  }

  function writer(method: string): Write {
    return async <Body>(path: string, body?: unknown, schema?: z.ZodType<Body>) => {
      const reply =
        body instanceof FormData
          ? await send(path, { method, body }, 'upload')
          : await send(path, { method, body: JSON.stringify(body) }, 'json');
      onWrite?.();
      return schema && read(reply, schema);
    };
  }

  return {
    get: async (path, schema) => read(await send(path, { method: 'GET' }, 'json'), schema),
    post: writer('POST'),
    patch: writer('PATCH'),
    delete: writer('DELETE'),
    download: async (path) => (await send(path, { method: 'GET' }, 'download')).bytes,
  };
}
