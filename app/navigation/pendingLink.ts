import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';

import { getLinkPath } from './linking';

/** The path that the member's navigator opens when it next mounts. */
let pendingPath = getLinkPath(getLinkingURL() ?? '');

export function getPendingPath(): string | null {
  return pendingPath;
}

export function setPendingPath(path: string | null): void {
  pendingPath = path;
}

/** Stores each incoming link as the pending path, until the returned function is called. */
export function deferIncomingLinks(): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    pendingPath = getLinkPath(url) ?? pendingPath;
  });
  return () => subscription.remove();
}
