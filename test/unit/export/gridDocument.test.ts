import type { GridDocument, GridEntry } from '@/lib/export/gridDocument';
import { renderGridPaperContent } from '@/lib/export/gridHtml';
import { SINGLE_PAGE_STYLES } from '@/lib/export/gridStyles';
import { getPixelsPerUnit } from '@/lib/export/imageSize';
import { buildTimetableDocument } from '@/lib/export/timetableDocument';
import type { ScheduleData } from '@/lib/schedule/schedule';
import { buildSchoolClass, buildSlot, buildStudent, buildTimetable } from '@/test/support/builders';
import { GRIFFITHS_SCHOOL } from '@/test/support/publishedSchools';
import { buildClassSlot, buildSchedule } from '@/test/support/schedules';

function buildStudentDocument(data: Partial<ScheduleData>) {
  return buildTimetableDocument(
    buildSchedule({ students: [buildStudent()], ...data }),
    buildTimetable(),
  );
}

function buildGridDocument(rowCount: number, entryCount: number, title = 'Math'): GridDocument {
  const entries = Array<GridEntry>(entryCount).fill({ title, tone: 'sky' });
  const rows = Array.from({ length: rowCount }, () => ({ label: 'Row', cells: [entries] }));
  return { title: 'Title', subtitle: 'Subtitle', grids: [{ rows }] };
}

describe('buildTimetableDocument', () => {
  const eighthGradeData = { ...GRIFFITHS_SCHOOL, students: [buildStudent({ grade: 8 })] };

  test("labels rows with the usual times of the owner's grade", () => {
    expect(buildStudentDocument(eighthGradeData)?.grids[0]?.rows[3]?.detail).toBe('11:43–12:37');
  });

  test('notes the times of a weekday with other bells', () => {
    expect(buildStudentDocument(eighthGradeData)?.notes).toEqual([
      expect.stringContaining('Wednesday: (1) 7:55–8:32 · (2) 8:36–9:21'),
    ]);
  });

  test('includes the lessons that a student inherits from a class', () => {
    const document = buildStudentDocument({
      schoolClasses: [buildSchoolClass({ id: 'resource' })],
      students: [buildStudent({ specialClassId: 'resource' })],
      slots: [buildClassSlot('resource', { room: 'Room 104' })],
    });
    expect(document?.grids[0]?.rows[0]?.cells[0]).toMatchObject([
      { title: 'Math', detail: 'Room 104', marker: 'special' },
    ]);
  });

  test('omits slot notes', () => {
    const json = JSON.stringify(
      buildStudentDocument({ slots: [buildSlot({ note: 'Medication' })] }),
    );
    expect(json).toContain('Math');
    expect(json).not.toContain('Medication');
  });
});

describe('renderGridPaperContent', () => {
  test('escapes entry text', () => {
    const { body } = renderGridPaperContent(buildGridDocument(1, 1, '<i>Art</i>'));
    expect(body.markup).toContain('&lt;i&gt;Art&lt;/i&gt;');
  });

  test('lets a document flow over several pages by default', () => {
    const { styles } = renderGridPaperContent(buildGridDocument(60, 4));
    expect(styles).not.toContain(SINGLE_PAGE_STYLES);
  });
});

test('getPixelsPerUnit reduces the resolution only for a very large grid', () => {
  expect(getPixelsPerUnit(buildGridDocument(10, 2))).toBe(2);
  expect(getPixelsPerUnit(buildGridDocument(60, 4))).toBeLessThan(1.2);
});
