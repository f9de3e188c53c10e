import { RECORD_CATEGORIES } from '@/constants/enums';
import { translate } from '@/locales/translate';

export const RECORD_CATEGORY_OPTIONS = RECORD_CATEGORIES.map((category) => ({
  value: category,
  label: translate(`records.categories.${category}`),
}));
