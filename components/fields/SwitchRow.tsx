import type { ReactElement, ReactNode } from 'react';
import { Platform, Switch, type ViewStyle } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';

import { Field, type FieldProps } from './Field';

export interface SwitchRowProps extends Pick<FieldProps, 'label' | 'hint' | 'error' | 'focusRef'> {
  value: boolean;
  onChange: (value: boolean) => void;
  leading?: ReactNode;
  disabled?: boolean;
}

/** react-native-web draws a track that is thinner than the thumb, and never dims the switch. */
function getWebStyle(trackColor: string, disabled = false): ViewStyle {
  return {
    height: 24,
    margin: 3,
    borderRadius: RADII.pill,
    backgroundColor: trackColor,
    boxShadow: `0 0 0 3px ${trackColor}`,
    opacity: disabled ? 0.4 : 1,
  };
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
  const trackColors = { false: colors.borderStrong, true: colors.primaryFill };
  const webProps = Platform.select({
    web: {
      activeThumbColor: colors.onPrimary,
      style: getWebStyle(value ? trackColors.true : trackColors.false, disabled),
    },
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
            trackColor={trackColors}
          />
        }
      />
    </Field>
  );
}
