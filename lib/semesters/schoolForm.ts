import { union } from 'es-toolkit/array/union';
import * as v from 'valibot';

import { LIMITS } from '@/constants/limits';
import { listTimeZones } from '@/lib/time/zones';
import { createRequiredTextSchema } from '@/lib/validation/fields';
import { translate } from '@/locales/translate';

/** Excludes abbreviations and `Etc/GMT±N`, whose sign is the reverse of the usual notation. */
const REGIONAL_ZONE_PATTERN = /^(?!Etc\/)\w+\//;

export const schoolSchema = v.object({
  name: createRequiredTextSchema(
    LIMITS.shortTextLength,
    translate('semesters.schoolDetails.nameRequired'),
  ),
  timeZone: v.string(),
});

export function formatTimeZone(name: string): string {
  return name.replaceAll('_', ' ').replaceAll('/', ' / ');
}

/** Lists `currentTimeZone` first. */
export function getTimeZoneOptions(currentTimeZone: string): { value: string; label: string }[] {
  const regionalZones = listTimeZones().filter((name) => REGIONAL_ZONE_PATTERN.test(name));
  return union([currentTimeZone], regionalZones).map((name) => ({
    value: name,
    label: formatTimeZone(name),
  }));
}
