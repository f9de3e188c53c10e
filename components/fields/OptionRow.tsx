import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';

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

const INDICATORS = {
  radio: { selected: CircleCheck, unselected: Circle },
  checkbox: { selected: SquareCheck, unselected: Square },
};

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
  const indicators = INDICATORS[role];
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Icon
        icon={isSelected ? indicators.selected : indicators.unselected}
        color={isSelected ? 'primary' : 'caption'}
        size={22}
      />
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
}));
