import { LIMITS } from '@/constants/limits';
import { useEdits } from '@/hooks/data/useEdits';
import { useMember } from '@/hooks/session/useSession';
import { buildCreate, buildUpdate } from '@/lib/documents/changes';
import { formatDate } from '@/lib/format/dates';
import type { RecordableLesson } from '@/lib/lessons/datedLesson';
import { translate } from '@/locales/translate';
import type { LessonLog } from '@/types/teaching';

type LogChanges = Partial<Pick<LessonLog, 'absentStudentIds' | 'taught' | 'reflection'>>;

/** Each action resolves to whether its edit was stored. */
interface LessonLogEdits {
  updateLog: (log: LessonLog, changes: LogChanges) => Promise<boolean>;
  /** Creates the lesson's log when `log` is null. */
  saveLog: (
    lesson: RecordableLesson,
    log: LessonLog | null,
    changes: LogChanges,
  ) => Promise<boolean>;
}

function formatLogSummary({ subject, date }: Pick<LessonLog, 'subject' | 'date'>): string {
  return translate('lessons.editSummary', { subject, date: formatDate(date) });
}

export function useLessonLogEdits(): LessonLogEdits {
  const { saveEdit, createId } = useEdits();
  const { userId } = useMember();

  function updateLog(log: LessonLog, changes: LogChanges): Promise<boolean> {
    return saveEdit({
      summary: formatLogSummary(log),
      change: buildUpdate('lessonLogs', log, changes),
    });
  }

  function saveLog(
    lesson: RecordableLesson,
    log: LessonLog | null,
    changes: LogChanges,
  ): Promise<boolean> {
    if (log) return updateLog(log, changes);
    const change = buildCreate('lessonLogs', createId(), {
      date: lesson.date,
      period: lesson.period,
      subject: lesson.subject,
      studentIds: lesson.studentIds.slice(0, LIMITS.planStudentCount),
      absentStudentIds: [],
      taught: false,
      reflection: '',
      authorId: userId,
      ...changes,
    });
    return saveEdit({ summary: formatLogSummary(lesson), change });
  }

  return { updateLog, saveLog };
}
