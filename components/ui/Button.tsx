import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ColorName, RADII, SIZES, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/ui/createStyles';
import { usePressHandler } from '@/hooks/ui/usePressHandler';
import { useTheme } from '@/hooks/ui/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'dashed' | 'text' | 'danger';

export interface LabeledAction {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
}

interface ButtonProps
  extends
    LabeledAction,
    Pick<TouchableProps, 'aria-label' | 'aria-expanded' | 'disabled' | 'style'> {
  variant?: ButtonVariant;
  compact?: boolean;
  isLoading?: boolean;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'heading',
  dashed: 'primary',
  text: 'primary',
  danger: 'error',
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  compact = false,
  isLoading = false,
  disabled,
  style,
  'aria-label': accessibleName,
  'aria-expanded': isExpanded,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const handlePress = usePressHandler(onPress);
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];
  const hasSmallLabel = compact || variant === 'text' || variant === 'dashed';
  return (
    <Touchable
      aria-label={accessibleName}
      aria-expanded={isExpanded}
      onPress={handlePress}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[styles.base, compact && styles.compact, styles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isLoading && <Icon icon={icon} color={labelColor} size={hasSmallLabel ? 18 : 20} />}
      <AppText
        variant={hasSmallLabel ? 'strong' : 'cardTitle'}
        weight={variant === 'secondary' || variant === 'text' ? 'semibold' : 'heavy'}
        color={labelColor}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones, shadows }) => ({
  base: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.small,
    borderRadius: RADII.button,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: 14, borderRadius: RADII.input },
  primary: { backgroundColor: colors.primaryFill, boxShadow: shadows.primary },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.borderStrong },
  dashed: {
    minHeight: 46,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primaryOutline,
  },
  text: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.small },
  danger: { backgroundColor: tones.error.fill, borderWidth: 1, borderColor: colors.clash },
  label: { flexShrink: 1, textAlign: 'center' },
}));
