export type KeyedRunner = <Result>(
  key: string,
  operation: () => Promise<Result>,
) => Promise<Result>;

/** Returns a function that starts each `operation` after the previous one with its `key` has settled. */
export function createKeyedRunner(): KeyedRunner {
  const lastResultsByKey = new Map<string, Promise<unknown>>();
  return (key, operation) => {
    const result = Promise.resolve(lastResultsByKey.get(key)).then(operation, operation);
    lastResultsByKey.set(key, result);
    return result.finally(() => {
      if (lastResultsByKey.get(key) === result) lastResultsByKey.delete(key);
    });
  };
}
