import { LOCATION_TYPES } from '@/constants/enums';
import { translate } from '@/locales/translate';
import type { LocationType } from '@/types/primitives';

export function getLocationOptions(): { value: LocationType; label: string }[] {
  return LOCATION_TYPES.map((value) => ({
    value,
    label: translate(`timetables.locations.${value}`),
  }));
}
