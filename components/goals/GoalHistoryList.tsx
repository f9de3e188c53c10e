import { isEqual } from 'es-toolkit/predicate/isEqual';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { IconBox } from '@/components/ui/IconBox';
import { Column } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { useBodyStyle } from '@/components/ui/screenLayout';
import { RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/ui/createStyles';
import { listGoalHistory, type HistoryEntry } from '@/lib/goals/history';
import type { GoalStanding } from '@/lib/goals/standing';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';
import type { Goal } from '@/types/teaching';

import { EvaluationRow, TeachingChangeRow } from './HistoryRows';

interface GoalHistoryListProps {
  student: Student;
  standing: GoalStanding;
  isLoading: boolean;
  onEditEntry: (entry: HistoryEntry) => void;
  /** Scrolls with the list, above its first row. */
  children: ReactNode;
}

/** A virtualized list of evaluations and teaching changes, drawn as one card. */
export function GoalHistoryList({
  student,
  standing: { goal, evaluations },
  isLoading,
  onEditEntry,
  children,
}: GoalHistoryListProps): ReactElement {
  const bodyStyle = useBodyStyle();
  const styles = useStyles();
  const entries = useMemo(() => listGoalHistory(goal, evaluations), [goal, evaluations]);
  return (
    <FlatList
      data={entries}
      initialNumToRender={5}
      maxToRenderPerBatch={5}
      windowSize={3}
      contentContainerStyle={bodyStyle}
      ListHeaderComponent={<Column style={styles.header}>{children}</Column>}
      ListEmptyComponent={
        isLoading ? (
          <LoadingState />
        ) : (
          <ListCard>
            <ListRow
              leading={<IconBox icon={ChartLine} />}
              title={translate('goals.evaluation.emptyTitle')}
              subtitle={translate('goals.evaluation.emptyMessage')}
            />
          </ListCard>
        )
      }
      renderItem={({ item, index }) => (
        <HistoryItem
          student={student}
          goal={goal}
          entry={item}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
          onEditEntry={onEditEntry}
        />
      )}
    />
  );
}

interface HistoryItemProps extends Pick<GoalHistoryListProps, 'student' | 'onEditEntry'> {
  goal: Goal;
  entry: HistoryEntry;
  isFirst: boolean;
  isLast: boolean;
}

/** Props are compared by value, so a new evaluation renders only its own row. */
const HistoryItem = memo(function HistoryItem({
  student,
  goal,
  entry,
  isFirst,
  isLast,
  onEditEntry,
}: HistoryItemProps): ReactElement {
  const styles = useStyles();
  const editEntry = (): void => onEditEntry(entry);
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <Divider />}
      {entry.kind === 'evaluation' ? (
        <EvaluationRow goal={goal} evaluation={entry.evaluation} onEdit={editEntry} />
      ) : (
        <TeachingChangeRow student={student} change={entry.change} onEdit={editEntry} />
      )}
    </View>
  );
}, isEqual);

const useStyles = createStyles(({ colors }) => ({
  header: { marginBottom: SPACING.small },
  item: {
    paddingHorizontal: 14,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstItem: {
    paddingTop: 3,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastItem: {
    paddingBottom: 3,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
