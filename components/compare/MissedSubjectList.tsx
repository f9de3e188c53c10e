import { isEqual } from 'es-toolkit/predicate/isEqual';
import { memo, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconBox } from '@/components/ui/IconBox';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import type { MissedSubject } from '@/lib/compare/summary';
import { getSubjectTone } from '@/lib/subjectTone';
import { translate } from '@/locales/translate';

interface MissedSubjectListProps {
  studentName: string;
  missedSubjects: readonly MissedSubject[];
}

export const MissedSubjectList = memo(function MissedSubjectList({
  studentName,
  missedSubjects,
}: MissedSubjectListProps): ReactElement {
  if (missedSubjects.length === 0) {
    return (
      <Card>
        <AppText>{translate('compare.missed.none', { name: studentName })}</AppText>
      </Card>
    );
  }
  return (
    <ListCard>
      {missedSubjects.map(({ subject, missedCount, periodCount, missedMinuteCount }) => (
        <ListRow
          key={subject}
          leading={<IconBox text={String(missedCount)} tone={getSubjectTone(subject)} />}
          title={subject}
          subtitle={translate('compare.missed.periods', {
            count: periodCount,
            missedCount,
            missedMinuteCount,
          })}
          trailing={
            missedCount === periodCount && (
              <Badge tone="warning" label={translate('compare.missed.all')} />
            )
          }
        />
      ))}
    </ListCard>
  );
}, isEqual);
