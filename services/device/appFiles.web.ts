/** Registers the service worker that Workbox generates for an export, so a reload needs no network. */
export async function cacheAppFiles(): Promise<void> {
  // `serviceWorker` is undefined outside a secure context.
  await navigator.serviceWorker?.register('/sw.js');
}
