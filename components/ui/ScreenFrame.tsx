import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { ScreenNoticesContext } from '@/contexts/ScreenNoticesContext';
import { createStyles } from '@/hooks/ui/createStyles';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { useSidePadding } from '@/hooks/ui/useSidePadding';

import { Fab } from './Fab';
import { Column } from './Layout';
import { type HeaderOptions, ScreenHeader } from './ScreenHeader';
import { type ScreenLayoutOptions, useColumnStyle } from './screenLayout';

export interface ScreenFrameProps extends HeaderOptions, ScreenLayoutOptions {
  /** The action bar, pinned above the keyboard and the safe area. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Header, notices and pinned actions around a body that manages its own scrolling. */
export function ScreenFrame({
  footer,
  fab,
  wide,
  children,
  hasBackButton,
  ...headerOptions
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const sidePadding = useSidePadding();
  const notices = useContext(ScreenNoticesContext);
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  // The bottom tab bar already covers the bottom inset.
  const bottomInset = isTabScreen && !isWide ? 0 : insets.bottom;
  const columnStyle = useColumnStyle({ wide });
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <ScreenHeader
        {...headerOptions}
        hasBackButton={hasBackButton ?? !isTabScreen}
        columnStyle={columnStyle}
      />
      <View style={[styles.body, sidePadding]}>
        <Column style={columnStyle}>
          {/* The empty first child produces a top gap only while a notice is rendered. */}
          <View />
          {notices}
        </Column>
        <View style={[styles.body, !footer && { marginBottom: bottomInset }]}>
          {children}
          {fab && <Fab {...fab} wide={wide} />}
        </View>
      </View>
      {footer ? (
        <View style={[styles.footer, sidePadding, { paddingBottom: bottomInset + SPACING.gap }]}>
          <Column gap={SPACING.small} style={columnStyle}>
            {footer}
          </Column>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  footer: {
    paddingTop: SPACING.gap,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
