import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/ui/createStyles';
import { usePressHandler } from '@/hooks/ui/usePressHandler';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Omit it for a chip that acts as a button. */
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: LucideIcon;
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
  icon,
  disabled,
  'aria-label': accessibleName,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const handlePress = usePressHandler(onPress);
  const color = isSelected ? 'onPrimary' : 'body';
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      disabled={disabled}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <AppText variant="caption" weight="semibold" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
  label: { flexShrink: 1 },
}));
