import Coffee from 'lucide-react-native/icons/coffee';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SIZES, SPACING } from '@/constants/theme';
import { formatShortNames } from '@/lib/format/shortNames';
import { formatTimeRange } from '@/lib/format/times';
import { getPeriodTitle } from '@/lib/periods/periodTitle';
import type { PeriodCoverage } from '@/lib/staff/dayCoverage';
import { translate } from '@/locales/translate';

export const PeriodHeader = memo(function PeriodHeader({
  period,
  staffLessons,
  freeStaff,
}: PeriodCoverage): ReactElement {
  const title = getPeriodTitle(period);
  const names = formatShortNames(
    freeStaff,
    staffLessons.map(({ staff }) => staff),
  );
  const tone = names ? 'success' : 'neutral';
  return (
    <Column role="group" aria-label={title} gap={SPACING.small} style={styles.header}>
      <SectionLabel label={`${title} · ${formatTimeRange(period)}`} />
      <Row align="flex-start" gap={SPACING.small}>
        <Icon icon={Coffee} size={18} tone={tone} />
        <AppText flex variant="strong" tone={tone}>
          {names
            ? translate('staff.overview.free', { names })
            : translate('staff.overview.nobodyFree')}
        </AppText>
      </Row>
    </Column>
  );
});

const styles = StyleSheet.create({
  header: { maxWidth: SIZES.contentWidth, paddingTop: SPACING.tiny, paddingBottom: 10 },
});
