import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { deserialize, serialize } from 'node:v8';
import { startSandbox, type Sandbox, type SandboxOptions } from '../support/sandbox.ts';
import type { TestUser, UserOptions } from '../support/user.ts';
import type { Call } from './remote.ts';

const sandboxes: Record<string, Sandbox> = {};
const users: Record<string, TestUser> = {};

/** All that a screen test can reach from its own process. */
const host = {
  sandboxes,
  users,
  async start(options: SandboxOptions) {
    const sandbox = await startSandbox(options);
    sandboxes[sandbox.url] = sandbox;
    return sandbox.url;
  },
  addUser(url: string, options?: UserOptions) {
    const user = sandboxes[url]?.addUser(options);
    if (!user) throw new Error(`No server runs at ${url}.`);
    users[user.id] = user;
    return { id: user.id, email: user.email, token: user.token, accountId: user.accountId };
  },
};

async function perform({ path, args }: Call): Promise<unknown> {
  let owner: unknown;
  let member: unknown = host;
  for (const name of path) {
    owner = member;
    member = Reflect.get(Object(owner), name);
  }
  if (member === undefined) throw new Error(`There is no ${path.join('.')}.`);
  return typeof member === 'function' ? member.apply(owner, args) : member;
}

const server = createServer(async (request, response) => {
  try {
    const value = await perform(deserialize(await buffer(request)));
    response.end(serialize({ value }));
  } catch (error) {
    response.end(serialize({ error: String(error) }));
  }
});

server.listen(0, '127.0.0.1', () => {
  process.send?.(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
});
process.on('disconnect', () => process.exit());
