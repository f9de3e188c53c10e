import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';

import { OptionSheet } from '@/components/fields/OptionSheet';
import { SearchField } from '@/components/fields/SearchField';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import type { Option } from '@/components/ui/options';
import { SPACING } from '@/constants/theme';
import { useDocument, useDocuments } from '@/hooks/data/useDocuments';
import type { StudentFilter } from '@/lib/students/studentFilter';
import { sortByName } from '@/lib/text/search';
import { translate } from '@/locales/translate';
import type { SchoolClass } from '@/types/roster';

interface StudentFilterBarProps {
  filter: StudentFilter;
  onChange: (filter: StudentFilter) => void;
}

const ALL_CLASSES = '';

function getClassOptions(classes: readonly SchoolClass[]): Option[] {
  return [
    { value: ALL_CLASSES, label: translate('students.allClasses') },
    ...sortByName(classes).map(({ id, name, kind }) => ({
      value: id,
      label: name,
      description: translate(`timetables.locations.${kind}`),
    })),
  ];
}

export function StudentFilterBar({ filter, onChange }: StudentFilterBarProps): ReactElement {
  const enrolledClassIds = new Set(
    useDocuments('students').flatMap((student) => [
      student.inclusiveClassId,
      student.specialClassId,
    ]),
  );
  const classes = useDocuments('schoolClasses').filter(({ id }) => enrolledClassIds.has(id));
  const selectedClass = useDocument('schoolClasses', filter.classId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectClass(value: string): void {
    setIsSheetOpen(false);
    onChange({ ...filter, classId: value === ALL_CLASSES ? null : value });
  }

  return (
    <>
      <Row gap={SPACING.small}>
        <SearchField
          flex
          label={translate('students.search')}
          value={filter.query}
          onChange={(query) => onChange({ ...filter, query })}
        />
        {classes.length > 0 && (
          <IconButton
            icon={ListFilter}
            variant={selectedClass ? 'tinted' : 'outlined'}
            label={translate('students.classFilter')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Row>
      {selectedClass && (
        <Row>
          <Chip
            icon={X}
            label={selectedClass.name}
            aria-label={translate('students.clearClassFilter', { name: selectedClass.name })}
            onPress={() => selectClass(ALL_CLASSES)}
          />
        </Row>
      )}
      {isSheetOpen && (
        <OptionSheet
          role="radio"
          title={translate('students.classFilter')}
          options={getClassOptions(classes)}
          selectedValues={[filter.classId ?? ALL_CLASSES]}
          onSelect={selectClass}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
