import { expect, test } from 'vitest';
import { levelFor, levelShare } from './rewards.ts';

test('levels begin at 100, 400 and 900 XP', () => {
  expect([0, 99, 100, 399, 400, 900].map(levelFor)).toEqual([1, 1, 2, 2, 3, 4]);
});

test('progress is measured within the current level', () => {
  expect([0, 50, 100, 250].map(levelShare)).toEqual([0, 0.5, 0, 0.5]);
});
