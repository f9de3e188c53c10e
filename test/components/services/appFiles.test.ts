import { cacheAppFiles } from '@/services/device/appFiles.web';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['an export registers the service worker', false, [['/sw.js']]],
  ['a development bundle registers no service worker', true, []],
])('%s', async (_description, isDevelopment, expectedCalls) => {
  const register = jest.fn();
  globalThis.navigator = { serviceWorker: { register } };
  jest.replaceProperty(globalThis, '__DEV__', isDevelopment);

  await cacheAppFiles();

  expect(register.mock.calls).toEqual(expectedCalls);
});
