import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import type { Option, OptionValue } from '@/components/ui/options';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { createSearchMatcher } from '@/lib/text/search';
import { translate } from '@/locales/translate';

import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';

interface OptionSheetProps<Value extends OptionValue> extends Pick<
  SheetProps,
  'title' | 'subtitle' | 'footer' | 'isDirty' | 'onClose'
> {
  role: 'radio' | 'checkbox';
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  onSelect: (value: Value) => void;
  /** Disables the unselected options. */
  isAtLimit?: boolean;
  /** Shown when `options` is empty. */
  emptyMessage?: string;
}

const SEARCHABLE_OPTION_COUNT = 8;

/** A sheet of options. A long list is searchable and virtualized. */
export function OptionSheet<Value extends OptionValue>({
  role,
  options,
  selectedValues,
  onSelect,
  isAtLimit,
  emptyMessage,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const [query, setQuery] = useState('');
  const matchingOptions = useMemo(() => {
    const matchesQuery = createSearchMatcher(query);
    return options.filter((option) => matchesQuery(option.label, option.description ?? ''));
  }, [options, query]);

  function renderOption({ value, label, description }: Option<Value>): ReactElement {
    const isSelected = selectedValues.includes(value);
    return (
      <OptionRow
        key={value}
        role={role}
        label={label}
        description={description}
        isSelected={isSelected}
        disabled={isAtLimit && !isSelected}
        onPress={() => onSelect(value)}
      />
    );
  }

  if (options.length < SEARCHABLE_OPTION_COUNT) {
    return (
      <Sheet {...sheetProps}>
        {options.length === 0 ? (
          <EmptyState icon={Search} title={translate('fields.noOptions')} message={emptyMessage} />
        ) : (
          <View>{options.map(renderOption)}</View>
        )}
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetProps} hasList>
      <SearchField label={translate('common.search')} value={query} onChange={setQuery} />
      <FlatList
        data={matchingOptions}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon={Search}
            title={translate('fields.noMatches')}
            message={translate('fields.noMatchesHint')}
          />
        }
      />
    </Sheet>
  );
}
