import { sumBy } from 'es-toolkit/math/sumBy';

import type { GridDocument, GridRow } from './gridDocument';

/** A landscape Letter page, in layout units. An image with more rows grows in height. */
export const PAGE_SIZE = { width: 1100, height: 850 } as const;

const MAX_PIXELS_PER_UNIT = 2;
/** Safari refuses a larger canvas, and a larger bitmap can exhaust Android's heap. */
const MAX_PIXEL_COUNT = 16_000_000;
const ESTIMATED_ENTRY_HEIGHT = 48;

/** The number of entries in the fullest cell of `row`. */
function getMaxEntryCount(row: GridRow): number {
  return Math.max(...row.cells.map((entries) => entries.length));
}

/** The resolution of the PNG. It is reduced only for a document of several hundred entries. */
export function getPixelsPerUnit({ grids }: GridDocument): number {
  const entryCounts = grids.map(({ rows }) => sumBy(rows, (row) => getMaxEntryCount(row) || 1));
  const height = PAGE_SIZE.height + Math.max(0, ...entryCounts) * ESTIMATED_ENTRY_HEIGHT;
  return Math.min(MAX_PIXELS_PER_UNIT, Math.sqrt(MAX_PIXEL_COUNT / (PAGE_SIZE.width * height)));
}
