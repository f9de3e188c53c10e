import { PAPER_COLORS, PAPER_MARGIN_POINTS } from '@/constants/paper';
import { formatDate } from '@/lib/format/dates';
import { translate } from '@/locales/translate';
import type { IsoDate } from '@/types/primitives';

import { html, type Html } from './html';

export type PaperOrientation = 'portrait' | 'landscape';

export interface PaperContent {
  title: string;
  subtitle?: string;
  orientation?: PaperOrientation;
  /** CSS appended to the base styles. It is not escaped, so it must not contain user input. */
  styles?: string;
  body: Html;
}

export interface PaperDocument {
  title: string;
  orientation: PaperOrientation;
  /** A complete HTML document that references no external resource. */
  markup: string;
}

const { ink, muted, rule, fill } = PAPER_COLORS;

const BASE_STYLES = `
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: ${ink}; overflow-wrap: anywhere;
    font: 10pt/1.4 Inter, -apple-system, Roboto, "Segoe UI", Helvetica, Arial, sans-serif; }
  h1, h2, h3, p { margin: 0; }
  h1 { font-size: 19pt; line-height: 1.2; }
  h2 { font-size: 12.5pt; margin: 14pt 0 4pt; break-after: avoid; }
  h3 { font-size: 10.5pt; margin: 8pt 0 2pt; break-after: avoid; }
  table { width: calc(100% - 1px); border-collapse: collapse; table-layout: fixed; }
  th, td { border: 0.5pt solid ${rule}; padding: 4pt 6pt; text-align: left; vertical-align: top; }
  thead th { background: ${fill}; }
  tr, .block { break-inside: avoid; }
  .page-break { break-before: page; }
  .muted { color: ${muted}; }
  .label { color: ${muted}; font-size: 8pt; font-weight: 700; letter-spacing: 0.5pt; text-transform: uppercase; }
  .paper-header { margin-bottom: 12pt; padding-bottom: 8pt; border-bottom: 1.5pt solid ${ink}; }
  .paper-meta { display: flex; justify-content: space-between; gap: 12pt; margin-bottom: 4pt; }
  .paper-meta time { flex: none; }
`;

/** Wraps `content` in the layout that every printout shares. It fits both A4 and Letter. */
export function renderPaperDocument(
  { title, subtitle, orientation = 'portrait', styles = '', body }: PaperContent,
  { schoolName, today }: { schoolName: string; today: IsoDate },
): PaperDocument {
  const pageRule = `@page { size: ${orientation}; margin: ${PAPER_MARGIN_POINTS}pt; }`;
  const head = html`<meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>${title}</title>`;
  const header = html`<header class="paper-header">
    <p class="paper-meta label">
      <span>${schoolName}</span>
      <time>${translate('printing.printedOn', { date: formatDate(today, 'withYear') })}</time>
    </p>
    <h1>${title}</h1>
    ${subtitle && html`<p class="muted">${subtitle}</p>`}
  </header>`;
  const markup = `<!DOCTYPE html><html lang="en">
    <head>${head.markup}<style>${pageRule}${BASE_STYLES}${styles}</style></head>
    <body>${header.markup}${body.markup}</body></html>`;
  return { title, orientation, markup };
}
