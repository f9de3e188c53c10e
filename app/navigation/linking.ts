import {
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';
import { memoize } from 'es-toolkit/function/memoize';
import { createURL } from 'expo-linking';

import type { RootParamList } from '@/types/routes';

import type { RouteDefinition, StackRouteName } from './routeDefinition';
import type { RoleRoutes } from './routeRegistry';

type AppLinking = LinkingOptions<RootParamList>;

function getLinkPrefixes(): string[] {
  return ['stepbell://', createURL('', { scheme: 'stepbell' })];
}

function getPathsByName(routes: readonly RouteDefinition[]): Record<string, string> {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

/** Memoized, because React Navigation caches the parsed paths by the identity of the config. */
const getMemberConfig = memoize(({ tabRoutes, stackRoutes }: RoleRoutes): AppLinking['config'] => ({
  // Puts the tabs under a deep-linked screen, so that Back has a destination.
  initialRouteName: 'Tabs',
  screens: { Tabs: { screens: getPathsByName(tabRoutes) }, ...getPathsByName(stackRoutes) },
}));

/** Returns null for a URL that is not one of the app's links, such as an OAuth redirect. */
export function getLinkPath(url: string): string | null {
  const prefix = getLinkPrefixes().find((candidate) => url.startsWith(candidate));
  return prefix === undefined ? null : url.slice(prefix.length);
}

/** A `path` that matches none of `routes` resolves to the first tab. */
export function getMemberState(path: string, routes: RoleRoutes): PartialState<NavigationState> {
  const firstTabState = { routes: routes.tabRoutes.slice(0, 1).map(({ name }) => ({ name })) };
  const fallbackState = { routes: [{ name: 'Tabs', state: firstTabState }] };
  try {
    return getStateFromPath(path, getMemberConfig(routes)) ?? fallbackState;
  } catch (error) {
    // A truncated link can end inside a percent-encoded sequence.
    if (error instanceof URIError) return fallbackState;
    throw error;
  }
}

export function createMemberLinking(routes: RoleRoutes): AppLinking {
  return {
    prefixes: getLinkPrefixes(),
    config: getMemberConfig(routes),
    getStateFromPath: (path) => getMemberState(path, routes),
    // pendingLink.ts supplies the launch URL once, so a later sign-in does not reopen it.
    getInitialURL: () => null,
  };
}

export function createGuestLinking(routes: readonly RouteDefinition<StackRouteName>[]): AppLinking {
  return {
    prefixes: getLinkPrefixes(),
    config: { initialRouteName: routes[0]?.name, screens: getPathsByName(routes) },
  };
}
