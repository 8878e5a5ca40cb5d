import { createFakeClock } from '../fakes/clock.ts';
import { createClient } from '../support/client.ts';
import type { Sandbox, SandboxOptions } from '../support/sandbox.ts';
import type { TestUser, UserOptions } from '../support/user.ts';
import { callHost, remote, type Remote } from './remote.ts';

const running: Remote<Sandbox>[] = [];

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** A real server of the running test's own. Its `services` can only be switched off, with null. */
export async function startServer(options: SandboxOptions = {}) {
  const url = await callHost<string>(['start'], options);
  const sandbox = remote<Sandbox>(['sandboxes', url]);
  const phoneClock = createFakeClock(options.now);
  running.push(sandbox);

  /** Moves the server's clock and its phones' together. */
  async function setTime(instant: string | Date): Promise<void> {
    phoneClock.set(instant);
    await sandbox.clock.set(instant);
  }

  async function addUser(userOptions?: UserOptions): Promise<TestUser> {
    type Identity = Pick<TestUser, 'id' | 'email' | 'token' | 'accountId'>;
    const user = await callHost<Identity>(['addUser'], url, userOptions);
    const { record } = remote<TestUser>(['users', user.id]);
    return { ...createClient(url, user.token), ...user, record };
  }

  return {
    url,
    clock: {
      now: phoneClock.now,
      set: setTime,
      advance: (ms: number) => setTime(new Date(phoneClock.now().getTime() + ms)),
    },
    anonymous: createClient(url),
    addUser,
    fakes: sandbox.fakes,
    runDueJobs: sandbox.runDueJobs,
    restart: sandbox.restart,
  };
}

export async function stopServers(): Promise<void> {
  await Promise.all(running.splice(0).map((sandbox) => sandbox.stop()));
}
