type SerialRunner = <Result>(
  operation: () => Result | Promise<Result>,
  key?: string,
) => Promise<Result>;

/**
 * Returns a function that starts each `operation` after the previous one has settled. Operations
 * with different `key` values do not wait for each other.
 */
export function createSerialRunner(): SerialRunner {
  const lastResultsByKey = new Map<string | undefined, Promise<unknown>>();
  return (operation, key) => {
    const result = Promise.resolve(lastResultsByKey.get(key)).then(operation, operation);
    lastResultsByKey.set(key, result);
    return result.finally(() => {
      if (lastResultsByKey.get(key) === result) lastResultsByKey.delete(key);
    });
  };
}
