import { compact } from 'es-toolkit/array/compact';

import { formatTimeRange } from '@/lib/format/times';

import type { FrameContent, TodayContent, WeeklyContent } from './content';

function formatFrameLabel({ title, detail, message }: FrameContent, sentences: string[]): string {
  return compact([title, detail, ...(message ? [message] : sentences)]).join('. ');
}

export function formatTodayLabel(content: TodayContent): string {
  const sentences = content.columns
    .flat()
    .map((slot) => compact([formatTimeRange(slot), slot.subject, slot.room]).join(', '));
  return formatFrameLabel(content, sentences);
}

export function formatWeeklyLabel(content: WeeklyContent): string {
  const sentences = content.columns.map(({ day }) =>
    compact([day.title, day.noSchoolLabel, ...day.slots.map(({ subject }) => subject)]).join(', '),
  );
  return formatFrameLabel(content, sentences);
}
