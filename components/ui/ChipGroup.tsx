import { xor } from 'es-toolkit/array/xor';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useGutter } from '@/hooks/ui/useGutter';
import { useIsWide } from '@/hooks/ui/useIsWide';

import { Chip } from './Chip';
import { Row } from './Layout';
import type { MultipleChoiceProps, OptionValue, SingleChoiceProps } from './options';

interface ChipRowProps {
  /** The accessible name of the group. */
  label: string;
  /** Below the wide breakpoint, scrolls horizontally through the gutters instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...rowProps
}: SingleChoiceProps<Value> & ChipRowProps): ReactElement {
  return (
    <ChipRow {...rowProps} role="radiogroup">
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

export function MultiChipGroup<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...rowProps
}: MultipleChoiceProps<Value> & ChipRowProps): ReactElement {
  return (
    <ChipRow {...rowProps} role="group">
      {options.map((option) => {
        const isSelected = value.includes(option.value);
        return (
          <Chip
            key={option.value}
            label={option.label}
            icon={isSelected ? Check : option.icon}
            isSelected={isSelected}
            onPress={() => onChange(xor(value, [option.value]))}
          />
        );
      })}
    </ChipRow>
  );
}

export function ChipRow({
  label,
  role,
  isScrollable,
  children,
}: ChipRowProps & { role: 'group' | 'radiogroup'; children: ReactNode }): ReactElement {
  const gutter = useGutter();
  const isWide = useIsWide();
  const wraps = !isScrollable || isWide;
  const row = (
    <Row role={role} aria-label={label} gap={SPACING.small} wrap={wraps}>
      {children}
    </Row>
  );
  if (wraps) return row;
  return (
    <View style={{ marginHorizontal: -gutter }}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: gutter }}
      >
        {row}
      </ScrollView>
    </View>
  );
}
