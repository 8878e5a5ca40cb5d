export interface Reply {
  status: number;
  body: unknown;
}

export interface Client {
  /** Gives the status and body, whatever they are. */
  send(method: string, path: string, body?: unknown): Promise<Reply>;
  /** These give the body, and throw unless the call succeeded. */
  get<Body>(path: string): Promise<Body>;
  post<Body>(path: string, body?: unknown): Promise<Body>;
  patch<Body>(path: string, body: unknown): Promise<Body>;
  delete(path: string): Promise<void>;
}

export function createClient(url: string, token?: string): Client {
  async function send(method: string, path: string, body?: unknown): Promise<Reply> {
    const isForm = body instanceof FormData;
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(!isForm && { 'content-type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  async function succeed<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    const reply = await send(method, path, body);
    if (reply.status >= 300) {
      throw new Error(`${method} ${path} gave ${reply.status}: ${JSON.stringify(reply.body)}`);
    }
    return reply.body as Body;
  }

  return {
    send,
    get: (path) => succeed('GET', path),
    post: (path, body) => succeed('POST', path, body),
    patch: (path, body) => succeed('PATCH', path, body),
    delete: (path) => succeed('DELETE', path),
  };
}
