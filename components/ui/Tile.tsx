import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, type ToneName } from '@/constants/theme';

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
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Row align="flex-start" justify="space-between">
        <IconBox icon={icon} tone={tone} />
        {badge ? <Badge label={badge} variant="solid" /> : null}
      </Row>
      <Column gap={0}>
        <AppText variant="cardTitle" style={styles.title}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: RADII.tile, paddingRight: 10 },
  title: { fontSize: 15 },
});
