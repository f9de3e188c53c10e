import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING, type ToneName } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/ui/useIsNarrow';

import { AppText } from './AppText';
import { Badge } from './Badge';
import { Card } from './Card';
import { IconBox } from './IconBox';
import { Column, Row } from './Layout';

export interface TileProps {
  icon: LucideIcon;
  tone?: ToneName;
  title: string;
  subtitle?: string;
  badge?: string;
  onPress: () => void;
}

export function Tile({ icon, tone, title, subtitle, badge, onPress }: TileProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Card onPress={onPress} style={[styles.tile, isNarrow && styles.narrowTile]}>
      <Row align="flex-start" justify="space-between">
        <IconBox icon={icon} tone={tone} />
        {badge ? <Badge label={badge} variant="solid" /> : null}
      </Row>
      <Column gap={0}>
        <AppText variant="cardTitle" style={isNarrow ? styles.narrowTitle : styles.title}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: RADII.tile, paddingRight: 10 },
  narrowTile: { padding: SPACING.gap, paddingRight: SPACING.small },
  title: { fontSize: 15 },
  narrowTitle: { fontSize: 14 },
});
