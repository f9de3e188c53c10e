import type { ToneName } from '@/constants/theme';

/** `shaded` is a lesson that is not attended. The legend lists each marker that a document uses. */
export type GridMarker = 'shaded' | 'clash';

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
}
