import type { ReactElement } from 'react';

import { WeekGrid } from '@/components/timetables/WeekGrid';
import { Column, Row } from '@/components/ui/Layout';
import { LOCATION_TYPES } from '@/constants/enums';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { type Comparison, toGridCell } from '@/lib/compare/comparison';
import type { CellPosition } from '@/lib/timetables/cellPosition';

export interface ComparisonGridsProps {
  comparison: Comparison;
  /** Undefined when the user cannot resolve clashes. */
  onClashPress: ((position: CellPosition) => void) | undefined;
}

/** Both grids: side by side on wide screens, otherwise stacked. */
export function WeekComparison({ comparison, onClashPress }: ComparisonGridsProps): ReactElement {
  const isWide = useIsWide();
  const Container = isWide ? Row : Column;
  return (
    <Container align={isWide ? 'flex-end' : 'stretch'}>
      {LOCATION_TYPES.map((location) => (
        <Column key={location} flex={isWide}>
          <WeekGrid
            label={comparison.grids[location].title}
            showsTitle
            periods={comparison.periods}
            cells={comparison.grids[location].cells.map(toGridCell)}
            onCellPress={onClashPress}
            isCellPressable={(cell) => Boolean(cell?.hasClash)}
          />
        </Column>
      ))}
    </Container>
  );
}
