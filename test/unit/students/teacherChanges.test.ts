import { mergeTeacherChanges } from '@/lib/students/teacherChanges';

const base = { ownerTeacherId: 'dana', coTeacherIds: ['lee'] };
const withAddedCoTeacher = { ...base, coTeacherIds: ['lee', 'noor'] };

test('adding a co-teacher does not restore one whom a colleague removed', () => {
  const current = { ...base, coTeacherIds: [] };
  expect(mergeTeacherChanges(base, withAddedCoTeacher, current).coTeacherIds).toEqual(['noor']);
});

test('adding a co-teacher does not revert a colleague’s hand-over', () => {
  const current = { ...base, ownerTeacherId: 'sam' };
  expect(mergeTeacherChanges(base, withAddedCoTeacher, current).ownerTeacherId).toBe('sam');
});

test('a hand-over to a co-teacher keeps one whom a colleague added', () => {
  const edited = { ownerTeacherId: 'lee', coTeacherIds: [] };
  expect(mergeTeacherChanges(base, edited, withAddedCoTeacher)).toEqual({
    ownerTeacherId: 'lee',
    coTeacherIds: ['noor'],
  });
});
