import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Printer from 'lucide-react-native/icons/printer';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';

import { SearchField } from '@/components/fields/SearchField';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import type { Option } from '@/components/ui/options';
import { RECORD_CATEGORIES } from '@/constants/enums';
import { SPACING } from '@/constants/theme';
import type { CategoryCounts } from '@/hooks/records/useRecordTimeline';
import { formatDateBounds, type RecordFilter } from '@/lib/records/recordFilter';
import { translate } from '@/locales/translate';

import { DateBoundsSheet } from './DateBoundsSheet';

interface RecordFilterBarProps {
  filter: RecordFilter;
  categoryCounts: CategoryCounts;
  canPrint: boolean;
  onChange: (filter: RecordFilter) => void;
  onPrint: () => void;
}

function getCategoryOptions(counts: CategoryCounts): Option<keyof CategoryCounts>[] {
  return (['all', ...RECORD_CATEGORIES] as const).map((value) => ({
    value,
    label: translate('records.filter.categoryOption', {
      label: translate(value === 'all' ? 'common.all' : `records.categories.${value}`),
      count: counts[value] ?? 0,
    }),
  }));
}

export function RecordFilterBar({
  filter,
  categoryCounts,
  canPrint,
  onChange,
  onPrint,
}: RecordFilterBarProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dateLabel = formatDateBounds(filter);
  return (
    <>
      <Row gap={SPACING.small}>
        <SearchField
          flex
          label={translate('records.filter.search')}
          value={filter.query}
          onChange={(query) => onChange({ ...filter, query })}
        />
        <IconButton
          icon={CalendarRange}
          variant={dateLabel ? 'tinted' : 'outlined'}
          label={translate('records.filter.dates')}
          onPress={() => setIsSheetOpen(true)}
        />
        <IconButton
          icon={Printer}
          variant="outlined"
          label={translate('records.print.action')}
          disabled={!canPrint}
          onPress={onPrint}
        />
      </Row>
      <ChipGroup
        isScrollable
        label={translate('records.fields.category')}
        options={getCategoryOptions(categoryCounts)}
        value={filter.categories?.[0] ?? 'all'}
        onChange={(value) => onChange({ ...filter, categories: value === 'all' ? null : [value] })}
      />
      {dateLabel !== '' && (
        <Row>
          <Chip
            icon={X}
            label={dateLabel}
            aria-label={translate('records.filter.clearDates', { range: dateLabel })}
            onPress={() => onChange({ ...filter, startDate: null, endDate: null })}
          />
        </Row>
      )}
      {isSheetOpen && (
        <DateBoundsSheet
          bounds={filter}
          onChange={(bounds) => onChange({ ...filter, ...bounds })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
