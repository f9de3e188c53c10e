import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import type { LabeledAction } from '@/components/ui/Button';
import { Fab } from '@/components/ui/Fab';
import { Column } from '@/components/ui/Layout';
import { useBodyStyle } from '@/components/ui/screenLayout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SPACING } from '@/constants/theme';
import { useMemberName } from '@/hooks/data/useMembers';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { usePrint } from '@/hooks/printing/usePrint';
import { useRecordTimeline } from '@/hooks/records/useRecordTimeline';
import { useProgressiveResults } from '@/hooks/ui/useProgressiveResults';
import { formatDate } from '@/lib/format/dates';
import { EMPTY_RECORD_FILTER, isFilterActive } from '@/lib/records/recordFilter';
import { buildRecordsPrintout } from '@/lib/records/recordsHtml';
import type { TimelineItem } from '@/lib/records/timeline';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';

import { MilestoneCard } from './MilestoneCard';
import { RecordCard } from './RecordCard';
import { RecordFilterBar } from './RecordFilterBar';
import { RecordsEmptyState } from './RecordsEmptyState';

const INITIAL_ITEM_COUNT = 6;

function renderTimelineItem(item: TimelineItem, student: Student): ReactElement {
  switch (item.kind) {
    case 'month':
      return <SectionLabel label={formatDate(item.date, 'month')} />;
    case 'record':
      return <RecordCard student={student} record={item.record} />;
    case 'milestone':
      return <MilestoneCard goal={item.goal} date={item.date} />;
  }
}

export function StudentRecordsTab({ student }: { student: Student }): ReactElement {
  const navigation = useNavigation();
  const { canWrite } = useWriteAccess();
  const { printDocument } = usePrint();
  const getAuthorName = useMemberName();
  const [filter, setFilter] = useState(EMPTY_RECORD_FILTER);
  const { timeline, categoryCounts, loadStatus } = useRecordTimeline(student.id, filter);
  const listedItems = useProgressiveResults(timeline, filter, INITIAL_ITEM_COUNT);
  const isFiltered = isFilterActive(filter);

  const addAction: LabeledAction = {
    label: translate('records.add'),
    onPress: () => navigation.navigate('RecordEditor', { studentId: student.id }),
  };
  const bodyStyle = useBodyStyle({ fab: addAction });

  function printTimeline(): Promise<void> {
    return printDocument(
      buildRecordsPrintout({ studentName: student.name, timeline, filter, getAuthorName }),
    );
  }

  const header = (
    <Column>
      {loadStatus === 'unavailable' && (
        <Banner tone="warning" message={translate('records.unavailable')} />
      )}
      {(isFiltered || timeline.length > 0) && (
        <RecordFilterBar
          filter={filter}
          categoryCounts={categoryCounts}
          canPrint={timeline.length > 0}
          onChange={setFilter}
          onPrint={printTimeline}
        />
      )}
    </Column>
  );
  return (
    <>
      <FlatList
        data={listedItems}
        renderItem={({ item }) => (
          <View style={styles.item}>{renderTimelineItem(item, student)}</View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <RecordsEmptyState
            loadStatus={loadStatus}
            isFiltered={isFiltered}
            onClearFilter={() => setFilter(EMPTY_RECORD_FILTER)}
          />
        }
        initialNumToRender={INITIAL_ITEM_COUNT}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={bodyStyle}
      />
      {canWrite && <Fab {...addAction} />}
    </>
  );
}

const styles = StyleSheet.create({ item: { paddingTop: SPACING.gap } });
