import { deserialize, serialize } from 'node:v8';

export interface Call {
  path: string[];
  args: unknown[];
}

type Data = string | number | boolean | null | undefined | readonly unknown[];

/** An object in the server's process. Its methods are awaited, and its data is read by a call. */
export type Remote<Member> = Member extends (...args: infer Args) => infer Result
  ? (...args: Args) => Promise<Awaited<Result>>
  : RemoteValue<Member>;

type RemoteValue<Member> = Member extends Data
  ? () => Promise<Member>
  : { [Name in keyof Member]: Remote<Member[Name]> };

export async function callHost<Result>(path: string[], ...args: unknown[]): Promise<Result> {
  const response = await fetch(String(process.env.SANDBOX_HOST_URL), {
    method: 'POST',
    headers: { connection: 'close' },
    body: new Uint8Array(serialize({ path, args } satisfies Call)),
  });
  const { value, error } = deserialize(Buffer.from(await response.arrayBuffer()));
  if (error) throw new Error(error);
  return value;
}

export function remote<Member>(path: string[]): Remote<Member> {
  const call = (...args: unknown[]) => callHost(path, ...args);
  return new Proxy(call, {
    get: (_call, name) => remote([...path, String(name)]),
  }) as Remote<Member>;
}
