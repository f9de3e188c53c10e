/** Registers the service worker that Workbox generates for an export, so a reload needs no network. */
export async function cacheAppFiles(): Promise<void> {
  // Metro's development server has no service worker, and answers `/sw.js` with the HTML page.
  if (__DEV__) return;
  // `serviceWorker` is undefined outside a secure context.
  await navigator.serviceWorker?.register('/sw.js');
}
