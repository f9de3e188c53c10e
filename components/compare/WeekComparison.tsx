import type { ReactElement } from 'react';

import { WeekGrid } from '@/components/timetables/WeekGrid';
import { Column, Row } from '@/components/ui/Layout';
import { LOCATION_TYPES } from '@/constants/enums';
import { useIsSideBySide } from '@/hooks/compare/useIsSideBySide';
import { type Comparison, toGridCell } from '@/lib/compare/comparison';
import type { CellPosition } from '@/lib/timetables/cellPosition';

export interface ComparisonGridsProps {
  comparison: Comparison;
  /** Undefined when the user cannot resolve clashes. */
  onClashPress: ((position: CellPosition) => void) | undefined;
}

/** Both grids: side by side on wide screens, otherwise stacked. */
export function WeekComparison({ comparison, onClashPress }: ComparisonGridsProps): ReactElement {
  const isSideBySide = useIsSideBySide();
  const Container = isSideBySide ? Row : Column;
  return (
    <Container align={isSideBySide ? 'flex-end' : 'stretch'}>
      {LOCATION_TYPES.map((location) => (
        <Column key={location} flex={isSideBySide}>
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
