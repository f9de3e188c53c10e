import { WEEKDAYS } from '@/constants/enums';
import { formatWeekday } from '@/lib/format/dates';
import { html, type Html } from '@/lib/printing/html';
import type { PaperContent } from '@/lib/printing/paperLayout';
import { translate } from '@/locales/translate';

import {
  type GridDocument,
  type GridEntry,
  type GridMarker,
  type GridRow,
  listMarkers,
  type PrintableGrid,
} from './gridDocument';
import { GRID_STYLES, SINGLE_PAGE_STYLES } from './gridStyles';

/** A longer title gets a smaller font on a single page. */
const MAX_FULL_SIZE_TITLE_LENGTH = 20;

/** From this many rows, a cell on a single page has room for only two lines. */
const DENSE_ROW_COUNT = 7;

const CLASH_ICON = html`<svg viewBox="0 0 12 12">
  <path d="M6 1L11.5 11H0.5ZM6 4.5V7.5M6 8.5V9.5" />
</svg>`;

function renderDetail(detail: string | undefined): Html | null {
  return detail ? html`<span class="detail">${detail}</span>` : null;
}

function renderEntry({ title, detail, tone, marker }: GridEntry): Html {
  return html`<div class="entry tone-${tone} ${marker}">
    <b class="${title.length > MAX_FULL_SIZE_TITLE_LENGTH && 'long'}"
      >${marker === 'clash' && CLASH_ICON}${title}</b
    >
    ${renderDetail(detail)}
  </div>`;
}

function renderCell(entries: GridEntry[]): Html {
  return html`<td class="${entries.length > 1 && 'stacked'}">${entries.map(renderEntry)}</td>`;
}

function renderRow({ label, detail, cells }: GridRow): Html {
  return html`<tr>
    <th scope="row">${label} ${renderDetail(detail)}</th>
    ${cells.map(renderCell)}
  </tr>`;
}

function renderGrid({ title, rows }: PrintableGrid, isSideBySide: boolean): Html {
  const columnLabels = WEEKDAYS.map((weekday) =>
    formatWeekday(weekday, isSideBySide ? 'short' : 'long'),
  );
  return html`<section class="${rows.length >= DENSE_ROW_COUNT && 'dense'}">
    ${title && html`<h2>${title}</h2>`}
    <table>
      <thead>
        <tr>
          <td></td>
          ${columnLabels.map((label) => html`<th scope="col">${label}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(renderRow)}
      </tbody>
    </table>
  </section>`;
}

function renderLegendItem(marker: GridMarker): Html {
  return html`<span>
    <span class="swatch tone-indigo ${marker}">${marker === 'clash' && CLASH_ICON}</span>
    ${translate(`exporting.legend.${marker}`)}
  </span>`;
}

export function renderGridPaperContent({
  title,
  subtitle,
  grids,
  notes = [],
  isSinglePage,
}: GridDocument): PaperContent {
  const isSideBySide = grids.length > 1;
  return {
    title,
    subtitle,
    orientation: 'landscape',
    styles: isSinglePage ? GRID_STYLES + SINGLE_PAGE_STYLES : GRID_STYLES,
    body: html`<main class="grids ${isSideBySide && 'side-by-side'}">
        ${grids.map((grid) => renderGrid(grid, isSideBySide))}
      </main>
      <footer class="block">
        <p class="legend">${listMarkers(grids).map(renderLegendItem)}</p>
        ${notes.map((note) => html`<p class="muted">${note}</p>`)}
      </footer>`,
  };
}
