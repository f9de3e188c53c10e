import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';
import { without } from 'es-toolkit/array/without';

import type { TeacherOwned } from '@/types/primitives';

/** Applies the differences between `base` and `edited` to `current`. */
export function mergeTeacherChanges(
  base: TeacherOwned,
  edited: TeacherOwned,
  current: TeacherOwned,
): TeacherOwned {
  const { ownerTeacherId } = edited.ownerTeacherId === base.ownerTeacherId ? current : edited;
  const addedIds = difference(edited.coTeacherIds, base.coTeacherIds);
  const removedIds = difference(base.coTeacherIds, edited.coTeacherIds);
  return {
    ownerTeacherId,
    coTeacherIds: without(union(current.coTeacherIds, addedIds), ownerTeacherId, ...removedIds),
  };
}
