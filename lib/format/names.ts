import { translate } from '@/locales/translate';

const KINDERGARTEN_GRADE = 0;

export function formatGrade(grade: number): string {
  return grade === KINDERGARTEN_GRADE
    ? translate('common.kindergarten')
    : translate('common.grade', { grade });
}

export function formatShortGrade(grade: number): string {
  return grade === KINDERGARTEN_GRADE ? translate('common.kindergartenShort') : String(grade);
}

/** Returns the first character of the first and last words, in uppercase. */
export function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return (firstInitial + (otherInitials.at(-1) ?? '')).toUpperCase();
}
