import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/ui/createStyles';
import { translate } from '@/locales/translate';

import type { TabItem } from './tabItem';

/** Five labels share a 320-point row, so they cannot grow with the system text size. */
const LABEL_MAX_FONT_SCALE = 1.15;

export function BottomTabBar({ items }: { items: readonly TabItem[] }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingBottom: Math.max(insets.bottom, SPACING.gap),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View
      role="navigation"
      aria-label={translate('navigation.mainNavigation')}
      style={[styles.bar, safeAreaPadding]}
    >
      <View role="tablist" style={styles.tabs}>
        {items.map(({ label, icon, isSelected, onPress }) => (
          <Touchable
            key={label}
            role="tab"
            aria-selected={isSelected}
            onPress={onPress}
            style={styles.tab}
          >
            <View
              collapsable={false}
              style={[styles.indicator, isSelected && styles.selectedIndicator]}
            >
              <Icon icon={icon} size={22} color={isSelected ? 'primary' : 'caption'} />
            </View>
            <AppText
              variant="small"
              weight={isSelected ? 'heavy' : 'semibold'}
              color={isSelected ? 'primary' : 'caption'}
              numberOfLines={1}
              maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
            >
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  tabs: { flexDirection: 'row', paddingHorizontal: SPACING.tiny },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.small },
  indicator: {
    width: 52,
    height: 30,
    borderRadius: 15,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedIndicator: { backgroundColor: colors.primaryTint },
}));
