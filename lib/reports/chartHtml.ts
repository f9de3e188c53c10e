import { PAPER_COLORS } from '@/constants/paper';
import { describeChart } from '@/lib/goals/chart/describeChart';
import { getChartGeometry, type ChartData } from '@/lib/goals/chart/geometry';
import { truncateLabel } from '@/lib/goals/chart/labels';
import type { Position } from '@/lib/goals/chart/scale';
import { getLevelLabel } from '@/lib/goals/levels';
import { html, type Html } from '@/lib/printing/html';
import { translate } from '@/locales/translate';

const WIDTH = 700;
const HEIGHT = 166;
const BOUNDS = { left: 146, right: WIDTH - 2, top: 28, bottom: HEIGHT - 26 };
const MAX_LEVEL_LABEL_LENGTH = 20;

const { ink, muted, grid, paper } = PAPER_COLORS;

/** Each series differs in shape or dash pattern, so that none depends on color. */
export const CHART_STYLES = `
  .chart { display: block; width: 100%; font-size: 11px; }
  svg { overflow: visible; fill: ${ink}; }
  .chart-grid { stroke: ${grid}; }
  .chart-aim { fill: none; stroke: ${muted}; stroke-width: 1.25; stroke-dasharray: 5 4; }
  .chart-line { fill: none; stroke: ${ink}; stroke-linejoin: round; }
  .chart-marker { fill: ${paper}; stroke: ${ink}; stroke-width: 1.5; }
  .legend { display: flex; flex-wrap: wrap; gap: 0 12pt; font-size: 8.5pt; }
  .legend svg { width: 24px; height: 14px; vertical-align: middle; }
`;

function renderBaseline({ x, y }: Position): Html {
  return html`<rect class="chart-marker" x="${x - 6}" y="${y - 6}" width="12" height="12" />`;
}

function renderTarget({ x, y }: Position): Html {
  return html`<circle class="chart-marker" cx="${x}" cy="${y}" r="6" />`;
}

export function renderChart(data: ChartData): Html {
  const geometry = getChartGeometry(data, BOUNDS);
  const { paths, baseline, target } = geometry;
  const levelLabels = geometry.levelLines.map(({ level, y }) => {
    const label = truncateLabel(getLevelLabel(data.goal, level), MAX_LEVEL_LABEL_LENGTH);
    return html`<text y="${y + 4}" font-weight="700">${level}</text
      ><text x="14" y="${y + 4}">${label}</text>`;
  });
  const dateLabels = geometry.dateLabels.map(
    ({ text, x, isTarget }) =>
      html`<text x="${x}" y="${HEIGHT - 6}" font-weight="${isTarget ? 700 : 400}">${text}</text>`,
  );
  const changeLabels = geometry.changeMarkers.map(
    ({ label }) =>
      label &&
      html`<text x="${label.x}" y="${BOUNDS.top - 14}" font-style="italic">${label.text}</text>`,
  );
  return html`<svg
    class="chart"
    viewBox="0 0 ${WIDTH} ${HEIGHT}"
    role="img"
    aria-label="${describeChart(data, geometry)}"
  >
    <path class="chart-grid" d="${paths.grid}" />
    <path class="chart-aim" d="${paths.aim}" />
    <path class="chart-line" d="${paths.changes}" />
    ${baseline && renderBaseline(baseline)} ${target && renderTarget(target)}
    <path
      class="chart-line"
      d="${paths.line}"
      stroke-width="${geometry.lineWidth}"
      stroke-opacity="${geometry.lineOpacity}"
    />
    <path d="${paths.points}" />
    ${levelLabels}
    <g text-anchor="middle">${dateLabels}${changeLabels}</g>
  </svg>`;
}

export function renderChartLegend(): Html {
  const center = { x: 12, y: 7 };
  const entries = [
    {
      label: translate('goals.chart.legend.evaluation'),
      symbol: html`<circle cx="12" cy="7" r="4" />`,
    },
    {
      label: translate('goals.chart.legend.aim'),
      symbol: html`<path class="chart-aim" d="M0 7H23" />`,
    },
    { label: translate('goals.chart.legend.baseline'), symbol: renderBaseline(center) },
    { label: translate('goals.chart.legend.target'), symbol: renderTarget(center) },
    {
      label: translate('goals.teachingChange.title'),
      symbol: html`<path class="chart-line" d="M16 0V14" />`,
    },
  ];
  return html`<p class="legend muted">
    ${entries.map(({ label, symbol }) => html`<span><svg>${symbol}</svg> ${label}</span>`)}
  </p>`;
}
