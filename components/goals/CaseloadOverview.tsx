import { useNavigation } from '@react-navigation/native';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useBodyStyle } from '@/components/ui/screenLayout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SPACING } from '@/constants/theme';
import { useDocumentsById } from '@/hooks/data/useDocuments';
import { useIsSchoolLoaded } from '@/hooks/data/useScopes';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useOwnStudents } from '@/hooks/schedule/useOwnStudents';
import { useCaseloadStandings, useGoalScopes } from '@/hooks/goals/useGoalStandings';
import { groupCaseload } from '@/lib/goals/caseload';
import { translate } from '@/locales/translate';

import { AchievedPrompt } from './AchievedPrompt';
import { CaseloadSummary } from './CaseloadSummary';
import { GoalCard } from './GoalCard';
import { GoalsUnavailable } from './GoalsUnavailable';

/** The goals of all the user's students. It scrolls, so it belongs directly in a `ScreenFrame`. */
export function CaseloadOverview(): ReactElement {
  const bodyStyle = useBodyStyle();
  const { canWrite } = useWriteAccess();
  const students = useOwnStudents();
  const studentsById = useDocumentsById('students');
  const studentIds = useMemo(() => students.map(({ id }) => id), [students]);
  const standings = useCaseloadStandings(studentIds);
  const sections = useMemo(() => groupCaseload(standings), [standings]);
  const [promptGoalId, setPromptGoalId] = useState<string | null>(null);

  return (
    <>
      <SectionList
        sections={sections}
        keyExtractor={({ goal }) => goal.id}
        initialNumToRender={9}
        windowSize={5}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={bodyStyle}
        ListHeaderComponent={
          standings.length > 0 ? <CaseloadSummary standings={standings} /> : null
        }
        ListEmptyComponent={<EmptyCaseload studentIds={studentIds} />}
        renderSectionHeader={({ section }) => (
          <View style={styles.row}>
            <SectionLabel label={translate(`goals.caseload.sections.${section.key}`)} />
          </View>
        )}
        renderItem={({ item: standing }) => (
          <View style={styles.row}>
            <GoalCard
              standing={standing}
              studentName={studentsById.get(standing.goal.studentId)?.name}
            >
              {canWrite && standing.attention === 'readyToAchieve' && (
                <Button
                  compact
                  icon={Trophy}
                  label={translate('goals.actions.markAchieved')}
                  onPress={() => setPromptGoalId(standing.goal.id)}
                />
              )}
            </GoalCard>
          </View>
        )}
      />
      {promptGoalId ? (
        <AchievedPrompt goalId={promptGoalId} onClose={() => setPromptGoalId(null)} />
      ) : null}
    </>
  );
}

function EmptyCaseload({ studentIds }: { studentIds: readonly string[] }): ReactElement {
  const navigation = useNavigation();
  const scopeStatus = useGoalScopes(studentIds);
  const loadStatus = useIsSchoolLoaded() ? scopeStatus : 'loading';
  if (loadStatus !== 'loaded') return <GoalsUnavailable status={loadStatus} />;
  return (
    <EmptyState
      icon={Target}
      title={translate('goals.empty.title')}
      message={translate('goals.caseload.emptyMessage')}
      action={{
        label: translate('goals.caseload.openStudents'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Students' }, { pop: true }),
      }}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingTop: SPACING.gap } });
