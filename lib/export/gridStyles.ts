import { PAPER_COLORS } from '@/constants/paper';
import { LIGHT_THEME } from '@/constants/theme';

const { colors, tones } = LIGHT_THEME;
const { fill, grid, muted, paper, rule } = PAPER_COLORS;

const TONE_STYLES = Object.entries(tones)
  .map(([name, tone]) => `.tone-${name} { background: ${tone.fill}; --accent: ${tone.accent}; }`)
  .join('\n');

/** Each marker differs in shape, so that it remains visible in a grayscale printout. */
export const GRID_STYLES = `
  .grids { display: flex; gap: 14pt; }
  .grids section { flex: 1; min-width: 0; }
  .grids h2 { margin-top: 0; }
  th, td { border: 0; border-bottom: 0.5pt solid ${grid}; padding: 1.5pt; line-height: 1.2; }
  thead th { padding: 3pt 1.5pt; background: none; text-align: center; }
  tr > :first-child { width: 80pt; }
  .entry { padding: 2pt 4pt; border-radius: 4pt; }
  .entry + .entry { margin-top: 1.5pt; }
  .detail { color: ${muted}; font-size: 8pt; font-weight: 400; }
  th .detail { display: block; }
  .side-by-side td, .stacked { font-size: 8.5pt; }
  ${TONE_STYLES}
  .special { border-left: 3pt solid var(--accent); }
  .shaded { background: repeating-linear-gradient(135deg, ${grid} 0 2pt, ${fill} 2pt 6pt); }
  .faint { border: 0.75pt dashed ${rule}; background: ${paper}; color: ${muted}; }
  .shaded b, .faint b { font-weight: 400; }
  .clash { border: 1.5pt solid ${colors.clash}; }
  .clash svg { width: 8pt; height: 8pt; margin-right: 1pt; fill: none; stroke: ${colors.clash}; }
  footer { margin-top: 8pt; font-size: 8pt; }
  .legend { display: flex; gap: 14pt; margin-bottom: 3pt; }
  .legend > span, .swatch { display: flex; align-items: center; justify-content: center; gap: 4pt; }
  .swatch { width: 20pt; height: 13pt; border-radius: 3pt; }
`;

/** The rows share a fixed height that fits A4 and Letter, and text that exceeds it is truncated. */
export const SINGLE_PAGE_STYLES = `
  body { height: 475pt; overflow: hidden; }
  body, .grids section, table, tbody, th, td { display: flex; flex-direction: column; }
  .grids, table, tbody, tbody tr, th, td, .entry { flex: 1 1 0; min-width: 0; min-height: 0; }
  thead { display: block; }
  tr { display: flex; }
  tbody tr { max-height: 70pt; }
  tr > :first-child { flex: none; width: 56pt; justify-content: center; overflow: hidden; }
  .entry { display: flex; flex-direction: column; justify-content: center; padding: 0 2pt; overflow: hidden; text-align: center; }
  .entry > * { display: -webkit-box; flex: none; overflow: hidden; -webkit-box-orient: vertical; -webkit-line-clamp: 2; }
  .long { font-size: 7.5pt; }
  .dense .entry > :not(:only-child):not(.long), .stacked .entry > * { -webkit-line-clamp: 1; }
  .dense .stacked .detail { display: none; }
`;
