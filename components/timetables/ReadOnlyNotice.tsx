import { compact } from 'es-toolkit/array/compact';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { ReadOnlyLine } from '@/components/ui/ReadOnlyLine';
import { SPACING } from '@/constants/theme';
import { useMemberName } from '@/hooks/data/useMembers';
import type { ReadOnlyReason } from '@/hooks/data/useWriteAccess';
import { listTeacherIds } from '@/lib/access';
import { translate } from '@/locales/translate';
import type { TeacherOwned } from '@/types/primitives';

import { GRID_GUTTER } from './gridMetrics';

interface ReadOnlyNoticeProps {
  /** Undefined for a class that does not exist yet. */
  owner: TeacherOwned | undefined;
  reason: ReadOnlyReason;
  /** True when access was lost during an edit. */
  isDirty: boolean;
}

export function ReadOnlyNotice({ owner, reason, isDirty }: ReadOnlyNoticeProps): ReactElement {
  const getMemberName = useMemberName();
  const teacherIds = owner ? listTeacherIds(owner) : [];
  const teacherNames = compact(teacherIds.map(getMemberName));
  const message =
    reason === 'expired'
      ? translate('timetables.readOnly.expired')
      : translate('timetables.readOnly.askTeachers', {
          names: teacherNames.join(translate('timetables.readOnly.nameSeparator')),
        });

  if (isDirty)
    return (
      <Banner tone="warning" title={translate('timetables.readOnly.unsaved')} message={message} />
    );
  return (
    <View style={styles.line}>
      <ReadOnlyLine message={message} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: SPACING.gutter - GRID_GUTTER } });
