import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_FONT_SCALES, RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/ui/createStyles';

import { AppText } from './AppText';
import type { OptionValue, SingleChoiceProps } from './options';
import { Touchable } from './Touchable';

interface SegmentedTabsProps<Value extends OptionValue> extends SingleChoiceProps<Value> {
  /** `header` suits the gradient. */
  variant?: 'page' | 'header';
}

const LABEL_COLORS = {
  page: { selected: 'onPrimary', unselected: 'body' },
  header: { selected: 'primaryFill', unselected: 'onPrimary' },
} as const;

export function SegmentedTabs<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  variant = 'page',
}: SegmentedTabsProps<Value>): ReactElement {
  const styles = useStyles();
  const labelColors = LABEL_COLORS[variant];
  return (
    <View role="tablist" aria-label={label} style={[styles.track, styles[variant]]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles[`${variant}Selected`]]}
          >
            <AppText
              variant="strong"
              align="center"
              maxFontSizeMultiplier={variant === 'header' ? MAX_FONT_SCALES.header : undefined}
              color={isSelected ? labelColors.selected : labelColors.unselected}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: RADII.input + 3 },
  page: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  header: { backgroundColor: colors.headerControl },
  tab: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.small,
    borderRadius: RADII.input,
  },
  pageSelected: { backgroundColor: colors.primaryFill },
  headerSelected: { backgroundColor: colors.onPrimary },
}));
