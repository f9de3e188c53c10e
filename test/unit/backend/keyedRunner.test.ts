import { delay } from 'es-toolkit/promise';

import { createKeyedRunner } from '@/backend/src/keyedRunner';

const OPERATION_DURATION_MS = 100;

beforeEach(() => jest.useFakeTimers());

test('an operation waits for every earlier one with the same key', async () => {
  const runByKey = createKeyedRunner();
  const lastOperation = jest.fn();
  void runByKey('key', () => delay(OPERATION_DURATION_MS));
  void runByKey('key', () => delay(OPERATION_DURATION_MS));
  await jest.advanceTimersByTimeAsync(OPERATION_DURATION_MS);
  void runByKey('key', lastOperation);

  await jest.advanceTimersByTimeAsync(OPERATION_DURATION_MS - 1);
  expect(lastOperation).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(lastOperation).toHaveBeenCalledTimes(1);
});

test('an operation does not wait for one with another key', async () => {
  const runByKey = createKeyedRunner();
  void runByKey('key', () => delay(OPERATION_DURATION_MS));

  expect(await runByKey('otherKey', async () => 'result')).toBe('result');
});

test('a rejection reaches only its own caller', async () => {
  const runByKey = createKeyedRunner();
  const failedResult = runByKey('key', () => Promise.reject(new Error('Failure')));
  const nextResult = runByKey('key', async () => 'result');

  await expect(failedResult).rejects.toThrow('Failure');
  expect(await nextResult).toBe('result');
});
