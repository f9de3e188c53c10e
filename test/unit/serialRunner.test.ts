import { delay } from 'es-toolkit/promise';

import { createSerialRunner } from '@/lib/serialRunner';

const OPERATION_DURATION_MS = 100;

beforeEach(() => jest.useFakeTimers());

test('an operation waits for every earlier one', async () => {
  const runSerially = createSerialRunner();
  const lastOperation = jest.fn();
  void runSerially(() => delay(OPERATION_DURATION_MS));
  void runSerially(() => delay(OPERATION_DURATION_MS));
  await jest.advanceTimersByTimeAsync(OPERATION_DURATION_MS);
  void runSerially(lastOperation);

  await jest.advanceTimersByTimeAsync(OPERATION_DURATION_MS - 1);
  expect(lastOperation).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(lastOperation).toHaveBeenCalledTimes(1);
});

test('an operation does not wait for one with another key', async () => {
  const runSerially = createSerialRunner();
  void runSerially(() => delay(OPERATION_DURATION_MS), 'key');

  expect(await runSerially(async () => 'result', 'otherKey')).toBe('result');
});

test('a rejection reaches only its own caller', async () => {
  const runSerially = createSerialRunner();
  const failedResult = runSerially(() => Promise.reject(new Error('Failure')));
  const nextResult = runSerially(async () => 'result');

  await expect(failedResult).rejects.toThrow('Failure');
  expect(await nextResult).toBe('result');
});
