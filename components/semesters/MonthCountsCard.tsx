import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { SchoolDayCounts } from '@/lib/calendar/schoolDays';
import { formatDate } from '@/lib/format/dates';
import { getMonthRange } from '@/lib/time/dates';
import { translate } from '@/locales/translate';

const MAX_WEEKDAYS_PER_MONTH = 23;

export function MonthCountsCard({ counts }: { counts: SchoolDayCounts }): ReactElement {
  return (
    <Card gap={10}>
      {counts.months.map(({ month, count }) => {
        const monthName = formatDate(getMonthRange(month).startDate, 'month');
        return (
          <Row key={month}>
            <AppText flex>{monthName}</AppText>
            <View aria-hidden style={styles.bar}>
              <ProgressBar fraction={count / MAX_WEEKDAYS_PER_MONTH} label={monthName} />
            </View>
            <AppText variant="strong" align="right" style={styles.count}>
              {count}
            </AppText>
          </Row>
        );
      })}
      <Divider />
      <Row>
        <AppText flex variant="strong">
          {translate('semesters.calendar.total')}
        </AppText>
        <AppText variant="cardTitle">
          {translate('semesters.schoolDayCount', { count: counts.total })}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { width: '34%' }, count: { minWidth: 22 } });
