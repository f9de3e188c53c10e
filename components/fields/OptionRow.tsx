import CircleCheck from 'lucide-react-native/icons/circle-check';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/ui/createStyles';
import { usePressHandler } from '@/hooks/ui/usePressHandler';

interface OptionRowProps {
  role: 'radio' | 'checkbox';
  label: string;
  description?: string;
  isSelected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

const SELECTED_ICONS = { radio: CircleCheck, checkbox: SquareCheck };

export function OptionRow({
  role,
  label,
  description,
  isSelected,
  disabled,
  onPress,
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  const handlePress = usePressHandler(onPress);
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.row, isSelected && styles.selected]}
    >
      {isSelected ? (
        <Icon icon={SELECTED_ICONS[role]} color="primary" size={22} />
      ) : (
        <View style={[styles.outline, styles[role]]} />
      )}
      <Column flex gap={0}>
        <AppText variant="strong">{label}</AppText>
        {description ? <AppText variant="caption">{description}</AppText> : null}
      </Column>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    marginVertical: 2,
    padding: SPACING.gap,
    borderRadius: RADII.input,
    outlineOffset: -2,
  },
  selected: { backgroundColor: colors.primaryTint },
  // The icons' outlines, as views: a long list mounts these faster than SVG.
  outline: { borderWidth: 2, borderColor: colors.caption },
  radio: { width: 20, height: 20, margin: 1, borderRadius: 10 },
  checkbox: { width: 18, height: 18, margin: 2, borderRadius: 3 },
}));
