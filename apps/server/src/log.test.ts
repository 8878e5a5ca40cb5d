import { expect, test } from 'vitest';
import { createLog } from './log.ts';

function logged(err) {
  const lines = [];
  createLog('info', { write: (line) => lines.push(line) }).error({ err }, 'failed');
  return lines.join();
}

test('an error is logged by its origin, without its message or its cause’s', () => {
  const line = logged(
    new TypeError('paguei 150\n    at luz', { cause: new Error('+5511999990000') }),
  );

  expect(line).toMatch(/TypeError.*log\.test\.ts/);
  expect(line).not.toMatch(/paguei|luz|5511/);
});

test('a message that a library rewrote after throwing stays out of the log too', () => {
  const error = new Error('Recipient pessoa@example.com was refused');
  expect(error.stack).toContain('pessoa');
  error.message = 'Failed';

  expect(logged(error)).not.toContain('pessoa');
});
