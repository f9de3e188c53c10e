import type { ReactElement } from 'react';

import { OptionRow } from '@/components/fields/OptionRow';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { describeOverlap } from '@/lib/conflicts/describeOverlap';
import type { NamesById } from '@/lib/conflicts/formatValues';
import { translate } from '@/locales/translate';
import type { Overlap } from '@/services/sync/queue/conflicts';

const SIDES = ['mine', 'theirs'] as const;

export type OverlapSide = (typeof SIDES)[number];

interface OverlapChoiceProps {
  overlap: Overlap;
  namesById: NamesById;
  value: OverlapSide;
  onChange: (side: OverlapSide) => void;
}

export function OverlapChoice({
  overlap,
  namesById,
  value,
  onChange,
}: OverlapChoiceProps): ReactElement {
  const description = describeOverlap(overlap, namesById);
  return (
    <Column role="radiogroup" aria-label={description.title} gap={SPACING.tiny}>
      <AppText variant="label">{description.title}</AppText>
      {SIDES.map((side) => (
        <OptionRow
          key={side}
          role="radio"
          label={translate(`sync.${side}`)}
          description={description[side]}
          isSelected={side === value}
          onPress={() => onChange(side)}
        />
      ))}
    </Column>
  );
}
