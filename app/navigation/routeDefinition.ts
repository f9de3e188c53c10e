import type { ComponentType } from 'react';

import type { TranslationKey } from '@/locales/translate';
import type { Role } from '@/types/primitives';
import type { RootParamList, TabParamList } from '@/types/routes';

export type TabName = keyof TabParamList;
export type StackRouteName = Exclude<keyof RootParamList, 'Tabs'>;

export interface RouteDefinition<Name = TabName | StackRouteName> {
  name: Name;
  /** URL pattern without a leading slash. Parameters that it omits go in the query string. */
  path: string;
  /** The document title. It is static, so browser history never holds a student's name. */
  titleKey: TranslationKey;
  component: ComponentType;
}

export interface MemberRoute<Name = TabName | StackRouteName> extends RouteDefinition<Name> {
  roles: readonly Role[];
}
