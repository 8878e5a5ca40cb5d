import { onTestFinished } from 'vitest';
import { startSandbox, type Sandbox, type SandboxOptions } from './sandbox.ts';

/** A server of the running test's own, stopped when the test ends. */
export async function startTestServer(options?: SandboxOptions): Promise<Sandbox> {
  const sandbox = await startSandbox(options);
  onTestFinished(() => sandbox.stop());
  return sandbox;
}
