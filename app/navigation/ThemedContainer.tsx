import {
  DefaultTheme,
  type DocumentTitleOptions,
  type InitialState,
  type LinkingOptions,
  NavigationContainer,
} from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { useTheme } from '@/hooks/ui/useTheme';
import { translate } from '@/locales/translate';
import type { RootParamList } from '@/types/routes';

interface ThemedContainerProps {
  linking: LinkingOptions<RootParamList>;
  initialState?: InitialState;
  onReady?: () => void;
  children: ReactNode;
}

const DOCUMENT_TITLE: DocumentTitleOptions = {
  formatter: (options) =>
    options?.title
      ? translate('navigation.documentTitle', { title: options.title })
      : translate('common.appName'),
};

export function ThemedContainer(props: ThemedContainerProps): ReactElement {
  const { scheme, colors } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page, card: colors.card },
    }),
    [scheme, colors],
  );
  return <NavigationContainer {...props} theme={theme} documentTitle={DOCUMENT_TITLE} />;
}
