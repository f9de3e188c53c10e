import Clock from 'lucide-react-native/icons/clock';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { type ReactElement, useState } from 'react';

import { SettingsSaveButton } from '@/components/semesters/SettingsSaveButton';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useBellsEditor } from '@/hooks/periods/useBellsEditor';
import { useSchedulePeriods } from '@/hooks/periods/useSchedulePeriods';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { useToast } from '@/hooks/ui/useToast';
import { findSchedule, getScheduleName, REGULAR_SCHEDULE_ID } from '@/lib/periods/bellsDraft';
import { listInvalidScheduleIds } from '@/lib/periods/bellsErrors';
import { translate } from '@/locales/translate';
import type { Semester } from '@/types/calendar';

import { BellPreviewLink } from './BellPreviewLink';
import { DayTimeline } from './DayTimeline';
import { GeneratorSheet } from './GeneratorSheet';
import { PeriodList } from './PeriodList';
import { PeriodTable } from './PeriodTable';
import { ScheduleSelector } from './ScheduleSelector';

export function PeriodTimesEditor({ semester }: { semester: Semester }): ReactElement {
  const goBack = useGoBack();
  const { showToast } = useToast();
  const { canWrite } = useWriteAccess('admin');
  const editor = useBellsEditor(semester);
  const { draft, isDirty } = editor;
  const { allowLeaving } = useDiscardGuard(isDirty);
  const [selectedId, setSelectedId] = useState(REGULAR_SCHEDULE_ID);
  const [isGeneratorOpen, setIsGeneratorOpen] = useState(false);

  // `selectedId` can name a schedule that has since been deleted.
  const scheduleId = findSchedule(draft, selectedId)?.id ?? REGULAR_SCHEDULE_ID;
  const isRegular = scheduleId === REGULAR_SCHEDULE_ID;
  const schedulePeriods = useSchedulePeriods(editor, scheduleId);
  const { periods } = schedulePeriods;
  const invalidScheduleIds = listInvalidScheduleIds(editor.draftSettings);
  const hasRegularPeriods = draft.periods.length > 0;

  async function saveAndClose(): Promise<void> {
    const [invalidScheduleId] = invalidScheduleIds;
    if (invalidScheduleId) {
      const name = getScheduleName(draft, invalidScheduleId);
      setSelectedId(invalidScheduleId);
      showToast(translate('periods.errors.notSaved', { name }), { tone: 'error' });
      return;
    }
    if (isDirty && !(await editor.saveDraft())) return;
    showToast(translate('periods.saved'));
    allowLeaving();
    goBack();
  }

  const generateAction = {
    icon: WandSparkles,
    label: translate('periods.generator.title'),
    onPress: () => setIsGeneratorOpen(true),
  };
  return (
    <Screen
      title={translate('periods.title')}
      subtitle={editor.semester.name}
      headerActions={canWrite && hasRegularPeriods ? [generateAction] : []}
      footer={
        (hasRegularPeriods || isDirty || !canWrite) && (
          <SettingsSaveButton
            label={translate('periods.save')}
            isLoading={editor.isSaving}
            onPress={saveAndClose}
          />
        )
      }
    >
      {(hasRegularPeriods || draft.bellSchedules.length > 0) && (
        <ScheduleSelector
          editor={editor}
          scheduleId={scheduleId}
          invalidScheduleIds={invalidScheduleIds}
          onSelect={setSelectedId}
        />
      )}
      {isRegular && !hasRegularPeriods && (
        <EmptyState
          icon={Clock}
          tone="orange"
          title={translate('periods.empty.title')}
          message={translate('periods.empty.message')}
          action={canWrite ? generateAction : undefined}
        />
      )}
      {periods.length > 0 && (
        <Card>
          <DayTimeline periods={periods} />
        </Card>
      )}
      {canWrite && (
        <PeriodTable key={scheduleId} schedulePeriods={schedulePeriods} isRegular={isRegular} />
      )}
      {!canWrite && periods.length > 0 && <PeriodList periods={periods} />}
      {hasRegularPeriods && <BellPreviewLink editor={editor} />}
      {isGeneratorOpen && (
        <GeneratorSheet
          scheduleName={getScheduleName(draft, scheduleId)}
          periodCount={periods.length}
          availableNumbers={isRegular ? undefined : draft.periods.map(({ number }) => number)}
          onApply={schedulePeriods.replacePeriods}
          onClose={() => setIsGeneratorOpen(false)}
        />
      )}
    </Screen>
  );
}
