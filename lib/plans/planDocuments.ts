import { compact } from 'es-toolkit/array/compact';

import { PAPER_COLORS } from '@/constants/paper';
import { formatDate } from '@/lib/format/dates';
import { formatTimeRange } from '@/lib/format/times';
import { formatPeriodName } from '@/lib/lessons/lessonLabels';
import { html, type Html } from '@/lib/printing/html';
import type { PaperContent } from '@/lib/printing/paperLayout';
import type { DayEntry } from '@/lib/schedule/dayEntries';
import type { DayPeriod } from '@/lib/schedule/userDay';
import { formatLessonDetails, formatLine } from '@/lib/today/lessonText';
import { translate } from '@/locales/translate';
import type { IsoDate } from '@/types/primitives';

import type { PlanReferences } from './planContent';
import { formatTimeAndRoom, PLAN_STYLES, type PrintedLesson, renderPlanBody } from './planHtml';
import type { PlannerDay } from './planner';

const DAY_STYLES = `
  .overview th { width: 120pt; }
  .overview th p { font-weight: 400; }
  .lesson { margin-top: 16pt; border-top: 1pt solid; }
  .lesson h2 { margin: 8pt 0 0; }
  .notes { height: 150pt; border: 0.5pt solid ${PAPER_COLORS.rule}; }
`;

function formatFullDate(date: IsoDate): string {
  return `${formatDate(date, 'weekdayLong')}, ${formatDate(date, 'withYear')}`;
}

export function buildPlanDocument(
  printedLesson: PrintedLesson,
  references: PlanReferences,
): PaperContent {
  const { lesson, plan } = printedLesson;
  return {
    title: translate('plans.print.planTitle', { subject: plan.subject }),
    subtitle: compact([formatFullDate(plan.date), formatTimeAndRoom(lesson)]).join(' · '),
    styles: PLAN_STYLES,
    body: renderPlanBody(printedLesson, references),
  };
}

function renderOverviewEntry(entry: DayEntry, day: PlannerDay): Html {
  const dayStudents = day.periods.flatMap(({ entries }) =>
    entries.flatMap(({ students }) => students),
  );
  if (entry.kind === 'line') return html`<p class="muted">${formatLine(entry, dayStudents)}</p>`;
  const hasPlan = day.entries.some(
    ({ lesson, plan }) => plan !== null && lesson.scheduled?.slotId === entry.lesson.slotId,
  );
  const details = compact([
    formatLessonDetails(entry.lesson, dayStudents),
    !hasPlan && translate('plans.print.noPlan'),
  ]);
  return html`<p>
    <strong>${entry.lesson.subject}</strong>${details.map((text) => ` · ${text}`)}
  </p>`;
}

function renderOverviewRow(period: DayPeriod, day: PlannerDay): Html {
  return html`<tr>
    <th>
      ${formatTimeRange(period)}
      <p class="muted">${formatPeriodName(period.number, period.label)}</p>
    </th>
    <td>${period.entries.map((entry) => renderOverviewEntry(entry, day))}</td>
  </tr>`;
}

function renderLessonSection(printedLesson: PrintedLesson, references: PlanReferences): Html {
  return html`<section class="lesson block">
    <h2>${printedLesson.plan.subject}</h2>
    <p class="muted">${formatTimeAndRoom(printedLesson.lesson)}</p>
    ${renderPlanBody(printedLesson, references)}
  </section>`;
}

/** For a substitute: the day's schedule with each student's location, every plan, and space for notes. */
export function buildDayDocument(
  day: PlannerDay,
  teacherName: string,
  references: PlanReferences,
): PaperContent {
  return {
    title: translate('plans.print.dayTitle', { date: formatFullDate(day.date) }),
    subtitle: translate('plans.print.daySubtitle', { name: teacherName }),
    styles: PLAN_STYLES + DAY_STYLES,
    body: html`<table class="overview">
        ${day.periods.map((period) => renderOverviewRow(period, day))}
      </table>
      <section class="block">
        <h2>${translate('plans.print.notes', { name: teacherName })}</h2>
        <div class="notes"></div>
      </section>
      ${day.entries.map(({ lesson, plan }) => plan && renderLessonSection({ lesson, plan }, references))}`,
  };
}
