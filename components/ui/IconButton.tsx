import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { type ColorName, MAX_FONT_SCALES, RADII } from '@/constants/theme';
import { createStyles } from '@/hooks/ui/createStyles';
import { usePressHandler } from '@/hooks/ui/usePressHandler';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'plain' | 'outlined' | 'tinted' | 'header';

export interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  disabled?: boolean;
  badgeCount?: number;
}

const ICON_COLORS: Record<IconButtonVariant, ColorName> = {
  plain: 'caption',
  outlined: 'heading',
  tinted: 'primary',
  header: 'onPrimary',
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  disabled,
  badgeCount = 0,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const handlePress = usePressHandler(onPress);
  return (
    <Touchable
      aria-label={label}
      onPress={handlePress}
      disabled={disabled}
      style={[styles.base, styles[variant]]}
    >
      <Icon icon={icon} color={ICON_COLORS[variant]} />
      {badgeCount > 0 && (
        <AppText
          variant="small"
          weight="heavy"
          maxFontSizeMultiplier={MAX_FONT_SCALES.header}
          style={styles.badge}
        >
          {badgeCount}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  base: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.iconBox },
  plain: {},
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.borderStrong },
  tinted: { backgroundColor: colors.primaryTint },
  header: { backgroundColor: colors.headerControl },
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: 9,
    overflow: 'hidden',
    textAlign: 'center',
    color: colors.primaryFill,
    backgroundColor: colors.onPrimary,
  },
}));
