import UserRound from 'lucide-react-native/icons/user-round';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/ui/createStyles';
import type { GridCell } from '@/lib/timetables/gridCells';
import { translate } from '@/locales/translate';

/** Explains the `isFaint`, `isSpecial` and `hasStaff` marks that occur in `cells`. */
export const GridLegend = memo(function GridLegend({
  cells,
}: {
  cells: readonly GridCell[];
}): ReactElement | null {
  const styles = useStyles();
  const hasFaintCell = cells.some((cell) => cell.isFaint);
  const hasSpecialCell = cells.some((cell) => cell.isSpecial);
  const hasStaffCell = cells.some((cell) => cell.hasStaff);
  if (!hasFaintCell && !hasSpecialCell && !hasStaffCell) return null;
  return (
    <Row wrap justify="center" style={styles.legend}>
      {hasFaintCell && (
        <LegendItem label={translate('timetables.legend.fromClass')}>
          <View style={styles.faintSwatch} />
        </LegendItem>
      )}
      {hasSpecialCell && (
        <LegendItem label={translate('timetables.locations.special')}>
          <View style={styles.specialSwatch} />
        </LegendItem>
      )}
      {hasStaffCell && (
        <LegendItem label={translate('timetables.slot.staff')}>
          <Icon icon={UserRound} size={12} />
        </LegendItem>
      )}
    </Row>
  );
});

function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Row gap={5}>
      {children}
      <AppText variant="small">{label}</AppText>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  legend: { rowGap: SPACING.tiny },
  faintSwatch: {
    width: 16,
    height: 13,
    borderRadius: 4,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.caption,
  },
  specialSwatch: { width: 16, height: 3, borderRadius: 2, backgroundColor: colors.caption },
}));
