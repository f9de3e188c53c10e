import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, SIZES, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  titleVariant?: 'strong' | 'cardTitle';
  /** Truncates the title after this many lines. */
  titleLineCount?: number;
  subtitle?: string;
  leading?: ReactNode;
  /** Static content inside the pressable area. */
  trailing?: ReactNode;
  /** Controls, rendered outside the pressable area so that buttons do not nest. */
  actions?: ReactNode;
  /** Rendered below the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  titleColor,
  titleLineCount,
  titleVariant = 'strong',
  subtitle,
  leading,
  trailing,
  actions,
  children,
  onPress,
  hasChevron = Boolean(onPress) && !actions,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <Column flex gap={1}>
        <AppText variant={titleVariant} color={titleColor} numberOfLines={titleLineCount}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        {children}
      </Column>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {hasChevron && <Icon icon={ChevronRight} />}
    </>
  );
  return (
    <Row gap={SPACING.tiny}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
  },
  trailing: { maxWidth: '40%' },
});
