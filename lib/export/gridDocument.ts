import type { ToneName } from '@/constants/theme';

/** In legend order. `shaded` means pulled out; `faint` is a special lesson that is not attended. */
const GRID_MARKERS = ['inclusive', 'special', 'shaded', 'faint', 'clash'] as const;

export type GridMarker = (typeof GRID_MARKERS)[number];

export interface GridEntry {
  title: string;
  detail?: string;
  tone: ToneName;
  marker?: GridMarker;
}

export interface GridRow {
  label: string;
  detail?: string;
  /** The entries of Monday to Friday. */
  cells: GridEntry[][];
}

export interface PrintableGrid {
  title?: string;
  rows: GridRow[];
}

/** One or more grids with weekday columns. The PNG and the printed page both render this model. */
export interface GridDocument {
  title: string;
  subtitle: string;
  /** Laid out side by side. */
  grids: PrintableGrid[];
  /** Lines below the legend. */
  notes?: string[];
  /** Prints on one page by truncating long text. It suits up to ten rows. */
  isSinglePage?: boolean;
}

/** The markers that `grids` use, for the legend. */
export function listMarkers(grids: readonly PrintableGrid[]): GridMarker[] {
  const entries = grids.flatMap(({ rows }) => rows).flatMap(({ cells }) => cells.flat());
  return GRID_MARKERS.filter((marker) => entries.some((entry) => entry.marker === marker));
}
