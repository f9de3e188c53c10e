import type { Browser, BrowserContext, BrowserContextOptions, Page } from '@playwright/test';

import type { BackendExchange } from './forwarding';
import { startProxy, type NetworkProxy } from './proxy';

const proxiesByContext = new WeakMap<BrowserContext, NetworkProxy>();

/** Creates a context whose requests all pass through a proxy of its own. */
export async function createProxiedContext(
  browser: Browser,
  appOrigin: string,
  options: BrowserContextOptions,
): Promise<BrowserContext> {
  const proxy = await startProxy(appOrigin);
  const context = await browser.newContext({
    ...options,
    baseURL: appOrigin,
    proxy: { server: proxy.origin, bypass: '<-loopback>' },
  });
  proxiesByContext.set(context, proxy);
  return context.on('close', proxy.close);
}

function getProxy(context: BrowserContext): NetworkProxy {
  const proxy = proxiesByContext.get(context);
  if (!proxy) throw new Error('context must come from the openApp or createPage fixture');
  return proxy;
}

export async function closeProxiedContext(context: BrowserContext): Promise<void> {
  await context.close();
  await getProxy(context).removeListeners();
}

/** Returns an array to which each later request of `page` to the emulators is appended. */
export function recordBackendExchanges(page: Page): BackendExchange[] {
  return getProxy(page.context()).recordExchanges();
}

async function setServerReachable(page: Page, isReachable: boolean): Promise<void> {
  getProxy(page.context()).setBackendReachable(isReachable);

  // These events make the Firestore SDK restart its streams at once instead of after a backoff.
  const eventType = isReachable ? 'online' : 'offline';
  for (const tab of page.context().pages()) {
    await tab.evaluate((type) => window.dispatchEvent(new Event(type)), eventType);
  }
}

/** Drops open and future connections to the emulators. The app's files still load. */
export function disconnectServer(page: Page): Promise<void> {
  return setServerReachable(page, false);
}

/** Permanently drops all connections, including those for the app's files. */
export async function disconnectNetwork(page: Page): Promise<void> {
  getProxy(page.context()).close();
  await page.context().setOffline(true);
}

export function reconnectServer(page: Page): Promise<void> {
  return setServerReachable(page, true);
}
