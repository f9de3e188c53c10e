import { translate } from '@/locales/translate';

/** The period's label, or "Period 2" when it has none. */
export function getPeriodTitle({ number, label }: { number: number; label?: string }): string {
  return label || translate('periods.period', { number });
}
