import { compact } from 'es-toolkit/array/compact';

import { LEVELS } from '@/constants/enums';
import { formatTimeRange } from '@/lib/format/times';
import { getDefaultLevelLabel, getLevelLabel } from '@/lib/goals/levels';
import type { DatedLesson } from '@/lib/lessons/datedLesson';
import { formatPeriodName } from '@/lib/lessons/lessonLabels';
import { html, type Html, renderMultilineText } from '@/lib/printing/html';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';
import type { Goal, LessonPlan } from '@/types/teaching';

import { PLAN_SECTION_NAMES, type PlanReferences } from './planContent';

export interface PrintedLesson {
  lesson: DatedLesson;
  plan: LessonPlan;
}

export const PLAN_STYLES = `
  .goals { margin-top: 6pt; }
  .goals .level { width: 60pt; padding: 4pt 2pt; text-align: center; vertical-align: middle; }
  .goals th.level { vertical-align: top; }
  .goals small { display: block; font-size: 7.5pt; font-weight: 400; line-height: 1.2; }
  .checkbox { display: block; width: 10pt; height: 10pt; margin: 2pt auto; border: 0.75pt solid; }
`;

/** Example: "Period 2 · 9:50 – 10:30 AM · Room 104". */
export function formatTimeAndRoom({ period, scheduled }: DatedLesson): string {
  return compact([
    period !== null && formatPeriodName(period, scheduled?.periodLabel),
    scheduled && formatTimeRange(scheduled),
    scheduled?.room,
  ]).join(' · ');
}

function renderNames(label: string, people: readonly { name: string }[]): Html | null {
  if (people.length === 0) return null;
  return html`<p><strong>${label}:</strong> ${people.map(({ name }) => name).join(' · ')}</p>`;
}

function renderGoalRow(goal: Goal, student: Student): Html {
  const levelCells = LEVELS.map(
    (level) =>
      html`<td class="level">
        <span class="checkbox"></span>
        ${goal.levelLabels && html`<small>${getLevelLabel(goal, level)}</small>`}
      </td>`,
  );
  return html`<tr>
    <td><strong>${student.name}</strong><br />${goal.text}</td>
    ${levelCells}
  </tr>`;
}

/** Has a checkbox for each level, so that the lesson can be scored on paper. */
function renderGoalTable(goals: readonly Goal[], students: readonly Student[]): Html | null {
  if (goals.length === 0) return null;
  const levelHeaders = LEVELS.map(
    (level) => html`<th class="level">${level}<small>${getDefaultLevelLabel(level)}</small></th>`,
  );
  const rows = students.flatMap((student) =>
    goals
      .filter((goal) => goal.studentId === student.id)
      .map((goal) => renderGoalRow(goal, student)),
  );
  return html`<table class="goals">
    <thead>
      <tr>
        <th>${translate('plans.objectives')}</th>
        ${levelHeaders}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

export function renderPlanBody({ lesson, plan }: PrintedLesson, references: PlanReferences): Html {
  const students = compact(plan.studentIds.map((id) => references.studentsById.get(id)));
  const goals = compact(plan.goalIds.map((id) => references.goalsById.get(id)));
  const sections = PLAN_SECTION_NAMES.filter((name) => plan[name] !== '').map(
    (name) =>
      html`<h3>${translate(`plans.sections.${name}`)}</h3>
        <p>${renderMultilineText(plan[name])}</p>`,
  );
  return html`${[
    renderNames(translate('lessons.details.students', { count: students.length }), students),
    renderNames(translate('lessons.details.staff'), lesson.scheduled?.staff ?? []),
    sections,
    renderGoalTable(goals, students),
  ]}`;
}
