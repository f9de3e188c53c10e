import { compact } from 'es-toolkit/array/compact';
import { range } from 'es-toolkit/math/range';

import { PAPER_COLORS } from '@/constants/paper';
import { listTeacherIds } from '@/lib/access';
import { formatDateRange } from '@/lib/format/dates';
import { formatGrade } from '@/lib/format/names';
import type { GoalStanding } from '@/lib/goals/standing';
import { html, renderMultilineText, type Html } from '@/lib/printing/html';
import type { PaperContent } from '@/lib/printing/paperLayout';
import { filterRecords } from '@/lib/records/recordFilter';
import { renderRecordsSection } from '@/lib/records/recordsHtml';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';
import type { StudentRecord } from '@/types/teaching';

import { CHART_STYLES, renderChartLegend } from './chartHtml';
import { GOAL_SECTION_STYLES, renderGoalSection, type MemberNameGetter } from './goalSection';
import { isGoalIncluded, type ReportOptions } from './reportOptions';

interface ReportData {
  student: Student;
  standings: readonly GoalStanding[];
  records: readonly StudentRecord[];
  getMemberName: MemberNameGetter;
}

const BLANK_SUMMARY_LINE_COUNT = 5;

const SIGNATORIES = ['teacher', 'guardian', 'administrator'] as const;

const PAGE_STYLES = `
  @page { @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; } }
  .writing-line { height: 21pt; border-bottom: 0.5pt solid ${PAPER_COLORS.rule}; }
  .signatures { display: flex; gap: 18pt; padding-top: 44pt; }
  .signatures p { flex: 1; padding-top: 3pt; border-top: 0.75pt solid ${PAPER_COLORS.ink}; font-size: 9pt; }
`;

/** `caption` identifies the report, because the signatures may fall on a page of their own. */
function renderClosing(summary: string, caption: string): Html {
  const writingLines = range(BLANK_SUMMARY_LINE_COUNT).map(
    () => html`<div class="writing-line"></div>`,
  );
  const signatureLines = SIGNATORIES.map(
    (signatory) =>
      html`<p>
        <b>${translate(`reports.signatures.${signatory}`)}</b><br /><span class="muted"
          >${translate('reports.signatureCaption')}</span
        >
      </p>`,
  );
  return html`<section class="block">
    <h2>${translate('reports.summary')}</h2>
    <p class="muted">${caption}</p>
    ${summary ? html`<p>${renderMultilineText(summary)}</p>` : writingLines}
    <div class="signatures block">${signatureLines}</div>
  </section>`;
}

export function renderProgressReport(
  { student, standings, records, getMemberName }: ReportData,
  options: ReportOptions,
): PaperContent {
  const { startDate, endDate, recordCategories } = options;
  const period = formatDateRange(options, 'withYear');
  const teacherNames = compact(listTeacherIds(student).map(getMemberName));
  const goalSections = standings
    .filter((standing) => isGoalIncluded(standing, options))
    .map((standing) => renderGoalSection(standing, options, getMemberName));
  const includedRecords = filterRecords(records, {
    startDate,
    endDate,
    categories: recordCategories,
  });
  const sections = [
    goalSections.length > 0 && renderChartLegend(),
    goalSections,
    renderRecordsSection(includedRecords, getMemberName),
    renderClosing(options.summary, `${student.name} · ${period}`),
  ];
  return {
    title: translate('reports.documentTitle', { name: student.name }),
    subtitle: compact([formatGrade(student.grade), period, teacherNames.join(', ')]).join(' · '),
    styles: CHART_STYLES + GOAL_SECTION_STYLES + PAGE_STYLES,
    body: html`${sections}`,
  };
}
