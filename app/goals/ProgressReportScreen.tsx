import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FormMultiChipField } from '@/components/forms/FormMultiChipField';
import { FormSwitchRow } from '@/components/forms/FormSwitchRow';
import { FormTextField } from '@/components/forms/FormTextField';
import { MissingGoalScreen } from '@/components/goals/MissingGoalScreen';
import { ReportDatesCard } from '@/components/reports/ReportDatesCard';
import { ReportGoalsCard } from '@/components/reports/ReportGoalsCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SPACING } from '@/constants/theme';
import { useDocument } from '@/hooks/data/useDocuments';
import { useHasSchoolLoaded } from '@/hooks/data/useHasSchoolLoaded';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { usePrint } from '@/hooks/printing/usePrint';
import { useProgressReport } from '@/hooks/reports/useProgressReport';
import { useReportForm } from '@/hooks/reports/useReportForm';
import { RECORD_CATEGORY_OPTIONS } from '@/lib/records/categoryOptions';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';

export function ProgressReportScreen(): ReactElement {
  const { studentId } = useRouteParams<'ProgressReport'>();
  const student = useDocument('students', studentId);
  // The form reads its default date range from the semesters once, on mount.
  const hasSchoolLoaded = useHasSchoolLoaded();
  if (!student || !hasSchoolLoaded)
    return (
      <MissingGoalScreen
        title={translate('reports.title')}
        missingDocument="student"
        loadStatus="loaded"
      />
    );
  return <ProgressReportForm key={student.id} student={student} />;
}

function ProgressReportForm({ student }: { student: Student }): ReactElement {
  const { loadStatus, standings, rangeOptions, renderReport } = useProgressReport(student);
  const { printDocument, sharePdf } = usePrint();
  const form = useReportForm(student.id, rangeOptions);
  const { control, handleSubmit, formState } = form;
  const isBusy = formState.isSubmitting || loadStatus === 'loading';

  return (
    <Screen
      title={translate('reports.title')}
      subtitle={student.name}
      footer={
        <Row wrap gap={SPACING.small}>
          {sharePdf && (
            <Button
              variant="secondary"
              icon={Share}
              label={translate('printing.sharePdf')}
              disabled={isBusy}
              onPress={handleSubmit((options) => sharePdf(renderReport(options)))}
              style={styles.button}
            />
          )}
          <Button
            icon={Printer}
            label={translate('common.print')}
            isLoading={isBusy}
            onPress={handleSubmit((options) => printDocument(renderReport(options)))}
            style={styles.button}
          />
        </Row>
      }
    >
      {loadStatus === 'unavailable' && (
        <Banner tone="warning" message={translate('reports.incomplete')} />
      )}
      <ReportDatesCard form={form} rangeOptions={rangeOptions} />
      {standings.length > 0 && <ReportGoalsCard form={form} standings={standings} />}
      <SectionLabel label={translate('reports.form.extras')} />
      <Card>
        <FormSwitchRow
          control={control}
          name="includesComments"
          label={translate('reports.form.comments')}
        />
        <FormMultiChipField
          control={control}
          name="recordCategories"
          label={translate('reports.form.recordCategories')}
          hint={translate('reports.form.recordsHint')}
          options={RECORD_CATEGORY_OPTIONS}
        />
        <FormTextField
          control={control}
          name="summary"
          label={translate('reports.form.summary')}
          hint={translate('reports.form.summaryHint')}
          multiline
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
