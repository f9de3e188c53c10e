import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { BrandGradient } from '@/components/ui/BrandGradient';
import { Column } from '@/components/ui/Layout';
import { Logo } from '@/components/ui/Logo';
import { RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/ui/createStyles';

interface BrandScreenProps {
  title: string;
  subtitle?: string;
  hasLargeHeading?: boolean;
  /** Rendered on the gradient, below the card. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The layout of screens outside a school: a logo, a heading and one card on the gradient. */
export function BrandScreen({
  title,
  subtitle,
  hasLargeHeading = false,
  footer,
  children,
}: BrandScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <BrandGradient role="main" style={styles.screen}>
      <View style={styles.circle} />
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <SafeAreaView style={styles.screen}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <View style={styles.topSpacer} />
            <Column align="center" gap={SPACING.card}>
              <Logo size={hasLargeHeading ? 88 : 64} />
              <Column gap={SPACING.tiny}>
                <AppText
                  role="heading"
                  variant="display"
                  color="onPrimary"
                  align="center"
                  style={hasLargeHeading && styles.largeTitle}
                >
                  {title}
                </AppText>
                {subtitle ? (
                  <AppText
                    weight="semibold"
                    color="onPrimaryMuted"
                    align="center"
                    style={styles.subtitle}
                  >
                    {subtitle}
                  </AppText>
                ) : null}
              </Column>
            </Column>
            <Column style={styles.card}>{children}</Column>
            {footer}
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </BrandGradient>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    top: -80,
    right: -90,
    width: 280,
    height: 280,
    borderRadius: 140,
    opacity: 0.6,
    backgroundColor: colors.headerControl,
  },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    padding: SPACING.gutter,
  },
  topSpacer: { flexGrow: 1, maxHeight: 64 },
  largeTitle: { fontSize: 32, lineHeight: 38 },
  subtitle: { fontSize: 15, lineHeight: 22 },
  card: {
    marginTop: 26,
    marginBottom: 10,
    padding: SPACING.gutter,
    borderRadius: RADII.tile,
    backgroundColor: colors.card,
  },
}));
