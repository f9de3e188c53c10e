import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonVariant } from '@/components/ui/Button';
import { FadeUp } from '@/components/ui/FadeUp';
import { Column } from '@/components/ui/Layout';
import { RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/ui/createStyles';
import { useCurrentDialog } from '@/hooks/ui/useDialog';
import { translate } from '@/locales/translate';

import { Backdrop } from './Backdrop';
import { Overlay } from './Overlay';

function getChoiceVariant(index: number, isDestructive?: boolean): ButtonVariant {
  if (isDestructive) return 'danger';
  return index === 0 ? 'primary' : 'secondary';
}

export function DialogHost(): ReactElement | null {
  const styles = useStyles();
  const dialog = useCurrentDialog();
  if (!dialog) return null;

  const {
    title,
    message,
    choices,
    cancelLabel = translate('common.cancel'),
    resolveChoice,
  } = dialog;
  const cancelDialog = (): void => resolveChoice(null);
  return (
    <Overlay label={title} onClose={cancelDialog}>
      <View style={styles.container}>
        <Backdrop onPress={cancelDialog} />
        <FadeUp style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <Column gap={SPACING.small}>
              <AppText role="heading" aria-level={2} variant="title">
                {title}
              </AppText>
              {message ? <AppText>{message}</AppText> : null}
            </Column>
            <Column gap={SPACING.small}>
              {choices.map(({ label, isDestructive }, index) => (
                <Button
                  key={index}
                  label={label}
                  variant={getChoiceVariant(index, isDestructive)}
                  onPress={() => resolveChoice(index)}
                />
              ))}
              <Button variant="text" label={cancelLabel} onPress={cancelDialog} />
            </Column>
          </ScrollView>
        </FadeUp>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.gutter },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: RADII.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: { padding: 24, paddingBottom: SPACING.card, gap: SPACING.gutter },
}));
