import type { Position } from './scale';

function formatPosition(x: number, y: number): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** SVG path data for a line through `positions`. Empty for fewer than two. */
export function buildLinePath(positions: readonly Position[]): string {
  if (positions.length < 2) return '';
  return `M${positions.map(({ x, y }) => formatPosition(x, y)).join('L')}`;
}

/** SVG path data for a circle at each position, so that 500 points cost one native view. */
export function buildCirclesPath(positions: readonly Position[], radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return positions
    .map(
      ({ x, y }) =>
        `M${formatPosition(x - radius, y)}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`,
    )
    .join('');
}
