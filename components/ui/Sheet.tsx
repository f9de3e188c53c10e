import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FONT_SCALES, RADII, SIZES, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/ui/createStyles';
import { useConfirmDiscard } from '@/hooks/ui/useDiscardGuard';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { translate } from '@/locales/translate';

import { AppText } from './AppText';
import { FadeUp } from './FadeUp';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Backdrop } from './overlay/Backdrop';
import { Overlay } from './overlay/Overlay';
import { ScrollBody } from './ScrollBody';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Asks "Discard changes?" before a dismissal calls `onClose`. */
  isDirty?: boolean;
  footer?: ReactNode;
  /** Gives the sheet a fixed height and no scroll view, for a virtualized list. */
  hasList?: boolean;
  children: ReactNode;
}

/** A bottom sheet, or a centered one on wide screens. It is open while it is mounted. */
export function Sheet({
  title,
  subtitle,
  onClose,
  isDirty,
  footer,
  hasList,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const confirmDiscard = useConfirmDiscard();

  async function dismissSheet(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Overlay label={title} onClose={dismissSheet}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.container,
          isWide && styles.centered,
          { paddingTop: insets.top + SPACING.gutter },
        ]}
      >
        <Backdrop onPress={dismissSheet} />
        <FadeUp
          style={[
            styles.sheet,
            isWide ? styles.wideSheet : { paddingBottom: insets.bottom },
            hasList && styles.listSheet,
          ]}
        >
          <Row style={styles.header}>
            <Column flex gap={0}>
              <AppText
                role="heading"
                aria-level={2}
                variant="title"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_FONT_SCALES.header}
              >
                {title}
              </AppText>
              {subtitle ? (
                <AppText
                  variant="caption"
                  numberOfLines={3}
                  maxFontSizeMultiplier={MAX_FONT_SCALES.header}
                >
                  {subtitle}
                </AppText>
              ) : null}
            </Column>
            <IconButton icon={X} label={translate('common.close')} onPress={dismissSheet} />
          </Row>
          {hasList ? (
            <View style={styles.list}>{children}</View>
          ) : (
            <ScrollBody contentStyle={styles.content}>{children}</ScrollBody>
          )}
          {footer ? (
            <Column gap={SPACING.small} style={styles.footer}>
              {footer}
            </Column>
          ) : null}
        </FadeUp>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.sheetWidth,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  wideSheet: {
    borderRadius: RADII.sheet,
    marginBottom: SPACING.gutter,
    paddingBottom: SPACING.small,
  },
  listSheet: { flexBasis: 640 },
  header: {
    paddingTop: SPACING.card,
    paddingBottom: SPACING.small,
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.gap,
  },
  content: { padding: SPACING.gutter, paddingTop: SPACING.small },
  list: {
    flex: 1,
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.small,
  },
  footer: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
