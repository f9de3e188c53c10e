import * as v from 'valibot';

import { LIMITS } from '@/constants/limits';
import { EMPTY_RECORD_FILTER, filterRecords, isFilterActive } from '@/lib/records/recordFilter';
import { dateBoundsSchema, recordSchema } from '@/lib/records/recordForm';
import { renderRecordsSection } from '@/lib/records/recordsHtml';
import { buildTimeline } from '@/lib/records/timeline';
import { buildGoal, buildRecord } from '@/test/support/builders';

const RECORDS = [
  buildRecord({
    id: 'september',
    date: '2026-09-30',
    category: 'behavior',
    text: 'Waited for José’s turn',
  }),
  buildRecord({ id: 'morning', date: '2026-10-05', createdAt: 1 }),
  buildRecord({
    id: 'afternoon',
    date: '2026-10-05',
    createdAt: 2,
    attachment: { name: 'Worksheet.pdf' },
  }),
];

describe('filterRecords', () => {
  test.each([
    [{ categories: ['behavior'] }, ['september']],
    [{ categories: [] }, []],
    [{ startDate: '2026-10-05' }, ['morning', 'afternoon']],
    [{ endDate: '2026-09-30' }, ['september']],
    [{ query: " TURN jose's" }, ['september']],
    [{ query: 'worksheet' }, ['afternoon']],
    [{ query: 'worksheet', categories: ['behavior'] }, []],
  ])('%j matches %j', (filter, expectedIds) => {
    expect(filterRecords(RECORDS, filter).map(({ id }) => id)).toEqual(expectedIds);
  });

  test('a blank query is not an active filter', () => {
    expect(isFilterActive({ ...EMPTY_RECORD_FILTER, query: '  ' })).toBe(false);
  });
});

describe('buildTimeline', () => {
  test('orders records newest first under their months', () => {
    const keys = buildTimeline(RECORDS, []).map(({ key }) => key);
    expect(keys).toEqual(['2026-10', 'afternoon', 'morning', '2026-09', 'september']);
  });

  test('inserts only achieved goals, at their dates', () => {
    const goals = [
      buildGoal({ id: 'active' }),
      buildGoal({ id: 'achieved', status: 'achieved', achievedDate: '2026-10-01' }),
    ];
    const keys = buildTimeline(RECORDS, goals).map(({ key }) => key);
    expect(keys).toEqual(['2026-10', 'afternoon', 'morning', 'achieved', '2026-09', 'september']);
  });
});

describe('recordSchema', () => {
  const input = { date: '2026-10-05', category: 'other', text: ' ', attachment: null };

  test('rejects a record without text or an attachment', () => {
    expect(v.safeParse(recordSchema, input).issues).toMatchObject([{ path: [{ key: 'text' }] }]);
  });

  test('accepts an attachment without text', () => {
    expect(v.safeParse(recordSchema, { ...input, attachment: { id: 'attachment1' } }).success).toBe(
      true,
    );
  });

  test('names the limit when the text is too long', () => {
    const text = 'x'.repeat(LIMITS.longTextLength + 1);
    expect(v.safeParse(recordSchema, { ...input, text }).issues[0].message).toContain('20,000');
  });
});

test('dateBoundsSchema rejects an end before the start', () => {
  const result = v.safeParse(dateBoundsSchema, { startDate: '2026-10-05', endDate: '2026-10-04' });
  expect(result.issues).toMatchObject([{ path: [{ key: 'endDate' }] }]);
});

test('renderRecordsSection escapes the text, the file name and the author name', () => {
  const record = buildRecord({ text: '<b>text', attachment: { name: '<b>file' } });
  const { markup } = renderRecordsSection([record], () => '<b>author');
  expect(markup.match(/&lt;b&gt;\w+/g)).toEqual([
    '&lt;b&gt;author',
    '&lt;b&gt;text',
    '&lt;b&gt;file',
  ]);
});
