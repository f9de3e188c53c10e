import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';

import { RADII, SPACING, type ToneName } from '@/constants/theme';
import { createStyles } from '@/hooks/ui/createStyles';
import { useTheme } from '@/hooks/ui/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

interface BadgeProps {
  label: string;
  tone?: ToneName;
  icon?: LucideIcon;
  /** `surface` suits tinted cards. `solid` uses the brand color and ignores `tone`. */
  variant?: 'tinted' | 'surface' | 'solid';
}

export const Badge = memo(function Badge({
  label,
  tone = 'neutral',
  icon,
  variant = 'tinted',
}: BadgeProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const foreground = variant === 'solid' ? ({ color: 'onPrimary' } as const) : { tone };
  const background = variant === 'tinted' ? { backgroundColor: tones[tone].fill } : styles[variant];
  return (
    // The outer row keeps the badge at its content width inside a column.
    <Row style={styles.shrinkable}>
      <Row gap={SPACING.tiny} style={[styles.badge, styles.shrinkable, background]}>
        {icon && <Icon icon={icon} size={14} {...foreground} />}
        <AppText variant="small" weight="heavy" style={styles.shrinkable} {...foreground}>
          {label}
        </AppText>
      </Row>
    </Row>
  );
});

const useStyles = createStyles(({ colors }) => ({
  badge: { paddingHorizontal: 10, paddingVertical: SPACING.tiny, borderRadius: RADII.input },
  shrinkable: { flexShrink: 1 },
  surface: { backgroundColor: colors.card },
  solid: { backgroundColor: colors.primaryFill },
}));
