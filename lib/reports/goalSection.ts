import { PAPER_COLORS } from '@/constants/paper';
import { formatDate } from '@/lib/format/dates';
import type { NumberedChange } from '@/lib/goals/history';
import { formatLevel } from '@/lib/goals/levels';
import type { GoalStanding } from '@/lib/goals/standing';
import { html, renderMultilineText, type Html } from '@/lib/printing/html';
import { translate, type TranslationKey } from '@/locales/translate';
import type { Goal, GoalEvaluation } from '@/types/teaching';

import { renderChart } from './chartHtml';
import { getRangeProgress, type RangeProgress } from './rangeProgress';
import type { ReportOptions } from './reportOptions';

export type MemberNameGetter = (userId: string) => string;

export const GOAL_SECTION_STYLES = `
  .goal { padding-top: 14pt; }
  .goal h2 { margin: 1pt 0 5pt; }
  .facts { display: flex; gap: 8pt; margin-bottom: 3pt; padding: 6pt 9pt; border-radius: 5pt; background: ${PAPER_COLORS.fill}; }
  .facts div { flex: 1; }
  .facts .muted, .comments, .change { font-size: 9pt; }
  .comments { margin-top: 4pt; }
  .comments td { padding: 3pt 8pt 3pt 0; border: 0; border-top: 0.5pt solid ${PAPER_COLORS.grid}; }
  .comments td:first-child { width: 72pt; }
  .comments td:nth-child(2) { width: 104pt; }
`;

function renderFact(labelKey: TranslationKey, value: string, detail?: string): Html {
  return html`<div>
    <p class="label">${translate(labelKey)}</p>
    <b>${value}</b>
    <p class="muted">${detail}</p>
  </div>`;
}

function renderLevelFact(
  labelKey: TranslationKey,
  goal: Goal,
  { level, date }: GoalEvaluation,
): Html {
  return renderFact(labelKey, formatLevel(goal, level), formatDate(date, 'withYear'));
}

function renderFacts(
  goal: Goal,
  { evaluations, teachingChanges, rate, trend }: RangeProgress,
): Html {
  const first = evaluations[0];
  const latest = evaluations.at(-1);
  if (!first || !latest) return html`<p class="facts">${translate('goals.chart.emptyRange')}</p>`;

  const lastChange = teachingChanges.at(-1);
  const facts = [
    renderLevelFact('reports.goal.firstLevel', goal, first),
    renderLevelFact('reports.goal.latestLevel', goal, latest),
    renderFact(
      'reports.goal.trend',
      translate(trend ? `goals.trends.${trend}` : 'reports.goal.noTrend'),
      lastChange && translate('reports.goal.sinceChange', { date: formatDate(lastChange.date) }),
    ),
    renderFact(
      'goals.rate',
      `${rate}%`,
      translate('reports.goal.evaluationCount', { count: evaluations.length }),
    ),
  ];
  return html`<div class="facts">${facts}</div>`;
}

function renderTeachingChange({ number, date, note }: NumberedChange): Html {
  const heading = `${translate('goals.teachingChange.numbered', { number })}, ${formatDate(date, 'withYear')}:`;
  return html`<p class="change"><b>${heading}</b> ${renderMultilineText(note)}</p>`;
}

function renderComments(
  goal: Goal,
  evaluations: readonly GoalEvaluation[],
  getMemberName: MemberNameGetter,
): Html {
  const rows = evaluations
    .filter(({ comment }) => comment)
    .map(({ date, level, comment, authorId }) => {
      const authorName = getMemberName(authorId);
      return html`<tr>
        <td>${formatDate(date, 'withYear')}</td>
        <td>${formatLevel(goal, level)}</td>
        <td>
          ${renderMultilineText(comment)}
          ${authorName && html`<span class="muted">(${authorName})</span>`}
        </td>
      </tr>`;
    });
  return html`<table class="comments">
    ${rows}
  </table>`;
}

function describeGoal({ area, targetDate, status, achievedDate }: Goal): string {
  return [
    translate(`goals.areas.${area}`),
    translate('goals.deadline.target', { date: formatDate(targetDate, 'withYear') }),
    achievedDate
      ? translate('goals.deadline.achieved', { date: formatDate(achievedDate, 'withYear') })
      : translate(`goals.statuses.${status}`),
  ].join(' · ');
}

/** The heading, facts and chart form one block that a page break cannot divide. */
export function renderGoalSection(
  standing: GoalStanding,
  options: ReportOptions,
  getMemberName: MemberNameGetter,
): Html {
  const { goal, evaluations } = standing;
  const progress = getRangeProgress(standing, options);
  return html`<section>
    <div class="goal block">
      <p class="label">${describeGoal(goal)}</p>
      <h2>${renderMultilineText(goal.text)}</h2>
      ${renderFacts(goal, progress)}
      ${progress.evaluations.length > 0 && renderChart({ goal, evaluations, range: options })}
    </div>
    ${progress.teachingChanges.map(renderTeachingChange)}
    ${options.includesComments && renderComments(goal, progress.evaluations, getMemberName)}
  </section>`;
}
