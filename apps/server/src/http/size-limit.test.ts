import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { startTestServer } from '@foiquanto/test/support/server';
import { expect, test } from 'vitest';

const LARGE_BODY = 'a'.repeat(1_000_000);

test('a JSON body past 64 KB is refused, naming the limit', async () => {
  const { anonymous } = await startTestServer();

  await expect(anonymous.post('/auth/signin', 'a'.repeat(65_536))).rejects.toThrow(/413.*64 KB/);
});

test('a body that does not declare its length is refused too', async () => {
  const { url } = await startTestServer();
  const body = new Blob(['a'.repeat(65_537)]).stream();

  const reply = await fetch(`${url}/auth/signin`, { method: 'POST', body, duplex: 'half' });

  expect(reply.status).toBe(413);
});

test('the request after a refused one, on the same connection, is answered', async () => {
  const { port, hostname } = new URL((await startTestServer()).url);
  const connection = connect(Number(port), hostname);

  connection.write(
    `POST /auth/signin HTTP/1.1\r\nhost: a\r\ncontent-length: ${LARGE_BODY.length}\r\n\r\n` +
      LARGE_BODY +
      'GET /health HTTP/1.1\r\nhost: a\r\nconnection: close\r\n\r\n',
  );

  expect((await text(connection)).match(/(?<=HTTP\/1.1 )\d+/g)).toEqual(['413', '200']);
});
