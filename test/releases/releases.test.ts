import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createClient } from '../support/client.ts';
import { startTestServer } from '../support/server.ts';
import { PASSWORD } from '../support/user.ts';

const formats = readdirSync(import.meta.dirname).filter((name) => name.startsWith('format-'));

describe.each(formats)('data stored in %s', (format) => {
  const folder = join(import.meta.dirname, format);
  const { dataKey, email, token, photoPath, replies } = JSON.parse(
    readFileSync(join(folder, 'contents.json'), 'utf8'),
  );

  async function openCopy() {
    const dataDir = mkdtempSync(join(tmpdir(), 'foiquanto-'));
    onTestFinished(() => rmSync(dataDir, { recursive: true }));
    cpSync(join(folder, 'data'), dataDir, { recursive: true });
    const server = await startTestServer({ config: { dataDir, dataKey } });
    return createClient(server.url, token);
  }

  test('gives every record as it was', async () => {
    const user = await openCopy();

    for (const [path, reply] of Object.entries(replies)) {
      expect(await user.get(path), path).toMatchObject(reply);
    }
  });

  test('still takes its password', async () => {
    const user = await openCopy();

    expect(await user.post('/auth/signin', { email, password: PASSWORD })).toMatchObject({
      user: { email },
    });
  });

  test('still decrypts its receipt photo', async () => {
    const user = await openCopy();

    const photo = await user.get(photoPath);

    expect(photo.subarray(0, 2).toString('hex')).toBe('ffd8');
  });
});
