/** Grays only, so that a printout reads the same from a black-and-white printer. */
export const PAPER_COLORS = {
  ink: '#111111',
  muted: '#555555',
  rule: '#9A9A9A',
  grid: '#D4D4D4',
  fill: '#F2F2F2',
  paper: '#FFFFFF',
} as const;

export const PAPER_MARGIN_POINTS = 40;
