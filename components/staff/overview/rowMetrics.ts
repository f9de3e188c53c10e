/** Shared by the weekday header and the rows, so that their columns align. */
export const ROW_PADDING = 7;

/** The width of the name column on wide screens. */
export const NAME_COLUMN_WIDTH = 220;
