import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FONT_SCALES, RADII, SIZES, SPACING } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/ui/useIsNarrow';
import { useSidePadding } from '@/hooks/ui/useSidePadding';

import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { BrandGradient } from './BrandGradient';
import { IconButton, type IconButtonProps } from './IconButton';
import { Column, Row } from './Layout';

export type HeaderAction = Omit<IconButtonProps, 'variant'>;

export interface HeaderOptions {
  title: string;
  /** A line above the title. */
  eyebrow?: string;
  subtitle?: string;
  /** Defaults to true outside the tab navigator. */
  hasBackButton?: boolean;
  headerActions?: readonly HeaderAction[];
  /** Rendered on the gradient, below the title. */
  headerContent?: ReactNode;
}

interface ScreenHeaderProps extends HeaderOptions {
  columnStyle: StyleProp<ViewStyle>;
}

/** The character count above which a `display` title wraps beside one action at a width of 390. */
const LONG_TITLE_LENGTH = 20;

export function getTitleRowTop(topInset: number): number {
  return Math.max(topInset + SPACING.small, SPACING.gutter);
}

export function ScreenHeader({
  title,
  eyebrow,
  subtitle,
  hasBackButton,
  headerActions = [],
  headerContent,
  columnStyle,
}: ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const sidePadding = useSidePadding();
  const isNarrow = useIsNarrow();
  const hasDisplayTitle = !hasBackButton && !isNarrow;
  const paddingTop = getTitleRowTop(insets.top);
  return (
    <BrandGradient style={[styles.header, sidePadding, { paddingTop }]}>
      <Column gap={14} style={columnStyle}>
        <Row gap={isNarrow ? 6 : 10} style={styles.titleRow}>
          {hasBackButton && <BackButton />}
          <Column flex gap={1}>
            {eyebrow ? <HeaderCaption text={eyebrow} /> : null}
            <AppText
              role="heading"
              variant={hasDisplayTitle ? 'display' : 'title'}
              color="onPrimary"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALES.header}
              style={hasDisplayTitle && title.length > LONG_TITLE_LENGTH && styles.longTitle}
            >
              {title}
            </AppText>
            {subtitle ? <HeaderCaption text={subtitle} /> : null}
          </Column>
          {headerActions.map((action) => (
            <IconButton key={action.label} {...action} variant="header" />
          ))}
        </Row>
        {headerContent ? (
          <Column gap={14} style={styles.content}>
            {headerContent}
          </Column>
        ) : null}
      </Column>
    </BrandGradient>
  );
}

function HeaderCaption({ text }: { text: string }): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <AppText
      variant={isNarrow ? 'small' : 'caption'}
      weight="semibold"
      color="onPrimaryMuted"
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_FONT_SCALES.header}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingBottom: 18,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
  },
  content: { maxWidth: SIZES.contentWidth },
  longTitle: { fontSize: 23, lineHeight: 30 },
  titleRow: { minHeight: SIZES.touchTarget },
});
