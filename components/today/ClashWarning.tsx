import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useOwnStudents } from '@/hooks/schedule/useOwnStudents';
import type { DayEntry } from '@/lib/schedule/dayEntries';
import { formatClashWarning } from '@/lib/today/lessonText';

export function ClashWarning(entry: Omit<DayEntry, 'kind'>): ReactElement | null {
  const warning = formatClashWarning(entry, useOwnStudents());
  if (!warning) return null;
  return (
    <Row gap={SPACING.tiny}>
      <Icon icon={TriangleAlert} size={14} color="error" />
      <AppText variant="small" color="error" flex>
        {warning}
      </AppText>
    </Row>
  );
}
