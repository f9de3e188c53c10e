import { unzip } from 'es-toolkit/array/unzip';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { WEEKDAYS } from '@/constants/enums';
import type { GridRow, PrintableGrid } from '@/lib/export/gridDocument';
import { formatWeekday } from '@/lib/format/dates';

import { PageEntry } from './PageEntry';
import { usePageStyles } from './pageStyles';
import { PageText } from './PageText';

/** Renders `grids` side by side, one row of all grids at a time, so that their rows align. */
export function PageTable({ grids }: { grids: readonly PrintableGrid[] }): ReactElement {
  const styles = usePageStyles();
  const isNarrow = grids.length > 1;
  return (
    <View style={styles.table}>
      <View style={styles.tableRow}>
        {grids.map(({ title }, gridIndex) => (
          <View key={gridIndex} style={styles.cell}>
            <PageText variant="heading" text={title} />
          </View>
        ))}
      </View>
      <View style={styles.tableRow}>
        {grids.map((_grid, gridIndex) => (
          <WeekdayHeaders key={gridIndex} isNarrow={isNarrow} />
        ))}
      </View>
      {unzip(grids.map(({ rows }) => rows)).map((alignedRows, rowIndex) => (
        <View key={rowIndex} style={[styles.tableRow, styles.bodyRow]}>
          {alignedRows.map((row, gridIndex) => (
            <RowCells key={gridIndex} row={row} isNarrow={isNarrow} />
          ))}
        </View>
      ))}
    </View>
  );
}

function WeekdayHeaders({ isNarrow }: { isNarrow: boolean }): ReactElement {
  const styles = usePageStyles();
  return (
    <View style={styles.gridSegment}>
      <View style={[styles.rowHeader, isNarrow && styles.narrowRowHeader]} />
      {WEEKDAYS.map((weekday) => (
        <View key={weekday} style={styles.cell}>
          <PageText
            variant="compactLabel"
            text={formatWeekday(weekday, isNarrow ? 'short' : 'long')}
            isCentered
          />
        </View>
      ))}
    </View>
  );
}

function RowCells({ row, isNarrow }: { row: GridRow; isNarrow: boolean }): ReactElement {
  const styles = usePageStyles();
  return (
    <View style={styles.gridSegment}>
      <View style={[styles.rowHeader, isNarrow && styles.narrowRowHeader]}>
        <PageText variant="label" text={row.label} />
        <PageText variant="detail" text={row.detail} />
      </View>
      {row.cells.map((entries, columnIndex) => (
        <View key={columnIndex} style={[styles.cell, entries.length === 0 && styles.emptyCell]}>
          {entries.map((entry, entryIndex) => (
            <PageEntry key={entryIndex} entry={entry} isCompact={isNarrow || entries.length > 1} />
          ))}
        </View>
      ))}
    </View>
  );
}
