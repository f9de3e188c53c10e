import { formatDate } from '@/lib/format/dates';
import { html, type Html, renderMultilineText } from '@/lib/printing/html';
import type { PaperContent } from '@/lib/printing/paperLayout';
import { translate } from '@/locales/translate';
import type { StudentRecord } from '@/types/teaching';

import { isFilterActive, listFilterLabels, type RecordFilter } from './recordFilter';
import { buildTimeline, type TimelineItem } from './timeline';

type AuthorNameGetter = (userId: string) => string;

interface RecordsPrintInput {
  studentName: string;
  timeline: readonly TimelineItem[];
  filter: RecordFilter;
  getAuthorName: AuthorNameGetter;
}

function renderRecord(record: StudentRecord, getAuthorName: AuthorNameGetter): Html {
  const date = formatDate(record.date, 'withYear');
  const category = translate(`records.categories.${record.category}`);
  const authorName = getAuthorName(record.authorId) || translate('records.unknownAuthor');
  const attachmentNote =
    record.attachment && translate('records.print.attachment', { name: record.attachment.name });
  return html`<h3>${date} · ${category} <span class="muted">· ${authorName}</span></h3>
    <p>${renderMultilineText(record.text)}</p>
    ${attachmentNote && html`<p class="muted">${attachmentNote}</p>`}`;
}

function renderTimelineItem(item: TimelineItem, getAuthorName: AuthorNameGetter): Html {
  switch (item.kind) {
    case 'month':
      return html`<h2>${formatDate(item.date, 'month')}</h2>`;
    case 'record':
      return renderRecord(item.record, getAuthorName);
    case 'milestone':
      return html`<h3>${formatDate(item.date, 'withYear')} · ${translate('records.milestone')}</h3>
        <p>${renderMultilineText(item.goal.text)}</p>`;
  }
}

/** Renders `records`, newest first, as a section of another document. Empty without records. */
export function renderRecordsSection(
  records: readonly StudentRecord[],
  getAuthorName: AuthorNameGetter,
): Html {
  if (records.length === 0) return html``;
  const items = buildTimeline(records, []).filter(({ kind }) => kind === 'record');
  return html`<h2>${translate('records.print.section')}</h2>
    ${items.map((item) => renderTimelineItem(item, getAuthorName))}`;
}

export function buildRecordsPrintout({
  studentName,
  timeline,
  filter,
  getAuthorName,
}: RecordsPrintInput): PaperContent {
  const documentName = translate(
    isFilterActive(filter) ? 'records.print.section' : 'records.print.title',
  );
  return {
    title: studentName,
    subtitle: [documentName, ...listFilterLabels(filter)].join(' · '),
    body: html`${timeline.map((item) => renderTimelineItem(item, getAuthorName))}`,
  };
}
