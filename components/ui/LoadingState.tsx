import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/ui/useTheme';
import { translate } from '@/locales/translate';

import { AppText } from './AppText';
import { Column } from './Layout';

export function LoadingState({
  message = translate('common.loading'),
}: {
  message?: string;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Column role="status" align="center" justify="center" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <AppText align="center">{message}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, paddingVertical: 48 } });
