import { compact } from 'es-toolkit/array/compact';

import { formatDate, formatDateRange } from '@/lib/format/dates';
import { getSearchTerms, normalizeText } from '@/lib/text/search';
import { translate } from '@/locales/translate';
import type { IsoDate } from '@/types/primitives';
import type { RecordCategory, StudentRecord } from '@/types/teaching';

/** Inclusive bounds. Null leaves that side unbounded. */
export interface DateBounds {
  startDate: IsoDate | null;
  endDate: IsoDate | null;
}

export interface RecordFilter extends DateBounds {
  /** Null matches every category. */
  categories: readonly RecordCategory[] | null;
  query: string;
}

export const EMPTY_RECORD_FILTER: RecordFilter = {
  categories: null,
  startDate: null,
  endDate: null,
  query: '',
};

// Normalizing 1,000 long texts on each keystroke would exceed the response time budget.
const searchTextCache = new WeakMap<StudentRecord, string>();

function getSearchText(record: StudentRecord): string {
  const searchText =
    searchTextCache.get(record) ?? normalizeText(`${record.text},${record.attachment?.name ?? ''}`);
  searchTextCache.set(record, searchText);
  return searchText;
}

export function isFilterActive({ categories, startDate, endDate, query }: RecordFilter): boolean {
  return Boolean(categories || startDate || endDate || query.trim());
}

export function filterRecords(
  records: readonly StudentRecord[],
  filter: Partial<RecordFilter>,
): StudentRecord[] {
  const { categories, startDate, endDate, query = '' } = filter;
  const searchTerms = getSearchTerms(query);
  return records.filter(
    (record) =>
      (!categories || categories.includes(record.category)) &&
      (!startDate || record.date >= startDate) &&
      (!endDate || record.date <= endDate) &&
      searchTerms.every((term) => getSearchText(record).includes(term)),
  );
}

/** Returns '' when both sides are unbounded. */
export function formatDateBounds({ startDate, endDate }: DateBounds): string {
  if (startDate && endDate) return formatDateRange({ startDate, endDate }, 'withYear');
  if (startDate)
    return translate('records.filter.since', { date: formatDate(startDate, 'withYear') });
  if (endDate) return translate('records.filter.until', { date: formatDate(endDate, 'withYear') });
  return '';
}

/** Returns one label for each active criterion. */
export function listFilterLabels(filter: RecordFilter): string[] {
  const query = filter.query.trim();
  return compact([
    ...(filter.categories ?? []).map((category) => translate(`records.categories.${category}`)),
    formatDateBounds(filter),
    query && translate('records.filter.query', { query }),
  ]);
}
