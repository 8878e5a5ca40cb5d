import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createLanes, type Step, type StepResult } from './lanes.ts';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Lanes that play back the results scripted for each key, and then idle. */
function scripted(script: Record<string, (StepResult | Promise<StepResult> | Error)[]>, width = 1) {
  const steps: string[] = [];
  const onError = vi.fn();
  const step: Step = (key) => {
    steps.push(key);
    const result = script[key]?.shift() ?? 'idle';
    if (result instanceof Error) throw result;
    return result;
  };
  const lanes = createLanes({ width, step, onError });
  for (const key of Object.keys(script)) lanes.wake(key);
  return { lanes, steps, onError };
}

function idleAfter(ms: number) {
  return new Promise<StepResult>((resolve) => setTimeout(resolve, ms, 'idle'));
}

test('keys take turns, so a long queue starves nobody', async () => {
  const { steps } = scripted({ a: ['next', 'next'], b: [] });

  await vi.runAllTimersAsync();

  expect(steps).toEqual(['a', 'b', 'a', 'a']);
});

test('a key woken during its step takes another step only after it', async () => {
  const { lanes, steps } = scripted({ a: [idleAfter(100)] }, 2);
  await vi.advanceTimersByTimeAsync(10);

  lanes.wake('a');

  await vi.advanceTimersByTimeAsync(10);
  expect(steps).toEqual(['a']);
  await vi.runAllTimersAsync();
  expect(steps).toEqual(['a', 'a']);
});

test('a key that waits to retry leaves its place to others', async () => {
  const { steps } = scripted({ a: [{ retryInMs: 1000 }], b: [] });

  await vi.advanceTimersByTimeAsync(900);

  expect(steps).toEqual(['a', 'b']);
});

test('a pause holds every key until it is over', async () => {
  const { steps } = scripted({ a: [{ retryInMs: 1000, pauseAll: true }], b: [] });

  await vi.advanceTimersByTimeAsync(900);
  expect(steps).toEqual(['a']);
  await vi.runAllTimersAsync();
  expect(steps).toEqual(['a', 'b', 'a']);
});

test('a step that throws is reported and tried again, each time later', async () => {
  const { steps, onError } = scripted({ a: [new Error(), new Error(), new Error()] });

  await vi.advanceTimersByTimeAsync(700);
  expect(steps).toHaveLength(2);
  await vi.runAllTimersAsync();
  expect(steps).toHaveLength(4);
  expect(onError).toHaveBeenCalledTimes(3);
});

test('stopped lanes start no more steps', async () => {
  const { lanes, steps } = scripted({ a: [idleAfter(100)], b: [] });
  await vi.advanceTimersByTimeAsync(10);

  await Promise.all([lanes.stop(), vi.runAllTimersAsync()]);

  expect(steps).toEqual(['a']);
});
