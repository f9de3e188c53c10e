import { delay } from 'es-toolkit/promise';

import { createSerialRunner } from '@/services/serialRunner';

test('an operation starts after the previous one has finished', async () => {
  const runSerially = createSerialRunner();
  const finishedNames = [];
  const createOperation = (name, durationMs) => async () => {
    await delay(durationMs);
    finishedNames.push(name);
  };
  await Promise.all([
    runSerially(createOperation('slow', 20)),
    runSerially(createOperation('fast', 0)),
  ]);
  expect(finishedNames).toEqual(['slow', 'fast']);
});

test('a failure rejects only the call whose operation failed', async () => {
  const runSerially = createSerialRunner();
  const results = await Promise.allSettled([
    runSerially(() => Promise.reject(new Error('operation failed'))),
    runSerially(() => Promise.resolve()),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
