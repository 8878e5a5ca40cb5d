import type { Page } from '@foiquanto/contracts/common';
import type { Transaction } from '@foiquanto/contracts/transactions';
import type { SandboxOptions } from './sandbox.ts';
import { startTestServer } from './server.ts';
import type { UserOptions } from './user.ts';
import { createPhone, PHONE, seedLinkedNumber } from './whatsapp.ts';

/** A test's own server, with one user whose number is linked. */
export async function startWithLinkedPhone(options: SandboxOptions & UserOptions = {}) {
  const server = await startTestServer(options);
  const user = server.addUser(options);
  return {
    server,
    user,
    whatsapp: server.fakes.whatsapp,
    numberPath: `/whatsapp-numbers/${seedLinkedNumber(server.ctx, user.id, PHONE)}`,
    phone: createPhone(server),
    /** Newest first. */
    saved: async () => (await user.get<Page<Transaction>>('/transactions')).items,
  };
}
