import { LEVELS, WEEKDAYS } from '@/constants/enums';
import { PAPER_COLORS } from '@/constants/paper';
import { formatWeekday } from '@/lib/format/dates';
import { getLevelLabel } from '@/lib/goals/levels';
import { html, renderMultilineText, type Html } from '@/lib/printing/html';
import type { PaperContent } from '@/lib/printing/paperLayout';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';
import type { Goal } from '@/types/teaching';

const STYLES = `
  .blanks { display: flex; gap: 20pt; }
  .blanks p { flex: 1; padding: 10pt 0 3pt; border-bottom: 0.5pt solid ${PAPER_COLORS.ink}; }
  .level-key { display: flex; flex-wrap: wrap; gap: 0 12pt; margin-bottom: 5pt; font-size: 9pt; }
  .choices { display: flex; justify-content: space-between; padding: 4pt 2pt; font-size: 11pt; }
  .notes td { height: 56pt; font-size: 8pt; }
  th { text-align: center; }
`;

function renderGoalGrid(goal: Goal): Html {
  const marks = [...LEVELS, translate('reports.dataSheet.absentMark')];
  const choices = html`<div class="choices">
    ${marks.map((mark) => html`<span>${mark}</span>`)}
  </div>`;
  return html`<section class="block">
    <h2>${renderMultilineText(goal.text)}</h2>
    <p class="level-key">
      ${LEVELS.map((level) => html`<span><b>${level}</b> ${getLevelLabel(goal, level)}</span>`)}
    </p>
    <table>
      <thead>
        <tr>
          ${WEEKDAYS.map((weekday) => html`<th>${formatWeekday(weekday)}</th>`)}
        </tr>
      </thead>
      <tr>
        ${WEEKDAYS.map(() => html`<td>${choices}</td>`)}
      </tr>
      <tr class="notes muted">
        ${WEEKDAYS.map(() => html`<td>${translate('reports.dataSheet.notes')}</td>`)}
      </tr>
    </table>
  </section>`;
}

/** An undated sheet, so that one printout can be photocopied for any week. */
export function renderDataSheet(student: Student, goals: readonly Goal[]): PaperContent {
  return {
    title: translate('reports.dataSheet.title', { name: student.name }),
    subtitle: translate('reports.dataSheet.instructions'),
    styles: STYLES,
    body: html`<div class="blanks label">
        <p>${translate('reports.dataSheet.week')}</p>
        <p>${translate('reports.dataSheet.recordedBy')}</p>
      </div>
      ${goals.map(renderGoalGrid)}`,
  };
}
