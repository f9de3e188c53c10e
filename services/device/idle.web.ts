/** Safari lacks `requestIdleCallback`, so this yields to pending input and rendering instead. */
export function waitUntilIdle(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
