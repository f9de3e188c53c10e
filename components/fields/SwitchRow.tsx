import type { ReactElement, ReactNode } from 'react';
import { Platform, Switch } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';

import { Field, type FieldProps } from './Field';

export interface SwitchRowProps extends Pick<FieldProps, 'label' | 'hint' | 'error' | 'focusRef'> {
  value: boolean;
  onChange: (value: boolean) => void;
  leading?: ReactNode;
  disabled?: boolean;
}

export function SwitchRow({
  label,
  hint,
  error,
  focusRef,
  value,
  onChange,
  leading,
  disabled,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  // react-native-web draws a smaller switch, never dims it, and colors the active thumb separately.
  const webProps = Platform.select({
    web: { activeThumbColor: colors.onPrimary, style: { height: 26, opacity: disabled ? 0.4 : 1 } },
  });
  return (
    <Field label={label} isLabelHidden error={error} focusRef={focusRef}>
      <ListRow
        title={label}
        subtitle={hint}
        leading={leading}
        actions={
          <Switch
            {...webProps}
            // The native Switch ignores aria-label.
            accessibilityLabel={label}
            value={value}
            onValueChange={onChange}
            disabled={disabled}
            hitSlop={SPACING.gap}
            thumbColor={colors.onPrimary}
            trackColor={{ false: colors.borderStrong, true: colors.primaryFill }}
          />
        }
      />
    </Field>
  );
}
