import { useDocuments } from '@/hooks/data/useDocuments';
import { useSemesterTimetables } from '@/hooks/timetables/useSemesterTimetables';
import { useDialog } from '@/hooks/ui/useDialog';
import { translate } from '@/locales/translate';

/** Returns a function that says how many slots `periodNumbers` hold, and asks for confirmation. */
export function useConfirmPeriodDeletion(
  semesterId: string,
): (periodNumbers: number[]) => Promise<boolean> {
  const loadStatus = useSemesterTimetables(semesterId);
  const slots = useDocuments('slots');
  const { confirm } = useDialog();

  function describeOrphans(periodNumbers: number[]): string {
    const count = slots.filter(
      (slot) => slot.semesterId === semesterId && periodNumbers.includes(slot.period),
    ).length;
    if (loadStatus === 'loaded' && count === 0) return translate('periods.deletion.noSlots');
    const countText =
      loadStatus === 'loaded'
        ? translate('periods.deletion.slotCount', { count })
        : translate('periods.deletion.unknownSlotCount');
    return `${countText} ${translate('periods.deletion.reassurance')}`;
  }

  return (periodNumbers) =>
    confirm({
      title: translate('periods.deletion.title', {
        count: periodNumbers.length,
        numbers: periodNumbers.join(', '),
      }),
      message: describeOrphans(periodNumbers),
      confirmLabel: translate('common.delete'),
      isDestructive: true,
    });
}
