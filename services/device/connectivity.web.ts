/** NetInfo's web build ignores the `online` and `offline` events in Chromium. */
export function subscribeToConnectivity(listener: (isConnected: boolean) => void): void {
  for (const eventName of ['online', 'offline', 'focus']) {
    window.addEventListener(eventName, () => listener(navigator.onLine));
  }
}
