import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { BrandGradient } from '@/components/ui/BrandGradient';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Logo } from '@/components/ui/Logo';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/ui/createStyles';
import { translate } from '@/locales/translate';

import type { TabItem } from './tabItem';

const RAIL_WIDTH = 216;

export function SideRail({ items }: { items: readonly TabItem[] }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View
      role="navigation"
      aria-label={translate('navigation.mainNavigation')}
      style={[styles.rail, { width: RAIL_WIDTH + insets.left }]}
    >
      {/* The status bar's text is light, so it needs a dark background above the rail too. */}
      <BrandGradient style={{ height: insets.top }} />
      <ScrollView style={{ marginLeft: insets.left }} contentContainerStyle={styles.content}>
        <Row gap={SPACING.small}>
          <Logo size={44} />
          <AppText flex variant="title" numberOfLines={1}>
            {translate('common.appName')}
          </AppText>
        </Row>
        <Column role="tablist" gap={SPACING.tiny}>
          {items.map(({ label, icon, isSelected, onPress }) => (
            <Touchable
              key={label}
              role="tab"
              aria-selected={isSelected}
              onPress={onPress}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon icon={icon} size={22} color={isSelected ? 'primary' : 'caption'} />
              <AppText
                flex
                weight={isSelected ? 'heavy' : 'semibold'}
                color={isSelected ? 'primary' : 'body'}
              >
                {label}
              </AppText>
            </Touchable>
          ))}
        </Column>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  rail: { backgroundColor: colors.card, borderRightWidth: 1, borderRightColor: colors.border },
  content: { gap: SPACING.gutter, paddingVertical: SPACING.gutter, paddingHorizontal: SPACING.gap },
  tab: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADII.iconBox,
  },
  selectedTab: { backgroundColor: colors.primaryTint },
}));
