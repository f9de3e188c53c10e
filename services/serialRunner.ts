type SerialRunner = (operation: () => Promise<void> | undefined) => Promise<void>;

/** Returns a function that starts each `operation` after the previous one has settled. */
export function createSerialRunner(): SerialRunner {
  let lastResult: Promise<void> = Promise.resolve();
  return (operation) => {
    lastResult = lastResult.then(operation, operation);
    return lastResult;
  };
}
