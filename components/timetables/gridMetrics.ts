/** The `gutter` of a screen that shows a week grid, so that five columns fit 320 points. */
export const GRID_GUTTER = 10;

export const CELL_GAP = 3;

export const CELL_RADIUS = 10;

/** Five columns cannot grow with the font, so grid text scales less than other text. */
export const GRID_MAX_FONT_SCALE = 1.3;
