import { useRoute } from '@react-navigation/native';

import type { RootParamList, TabParamList } from '@/types/routes';

type ParamList = RootParamList & TabParamList;

const EMPTY_PARAMS = {};

/** React Navigation leaves `params` undefined for a URL that has none; this returns `{}` instead. */
export function useRouteParams<Name extends keyof ParamList>(): NonNullable<ParamList[Name]> {
  return (useRoute().params ?? EMPTY_PARAMS) as NonNullable<ParamList[Name]>;
}
