import { clampValue, type Point } from './geometry';
import { SIGNATURE_VIEW_BOX } from './signOff';

function clampCoordinate(value: number, maximum: number): number {
  return Math.round(clampValue(value, 0, maximum));
}

/** Converts `point` on a pad that is `padWidth` wide to path coordinates within `SIGNATURE_VIEW_BOX`. */
function formatPoint({ x, y }: Point, padWidth: number): string {
  const { width, height } = SIGNATURE_VIEW_BOX;
  const scale = width / padWidth;
  return `${clampCoordinate(x * scale, width)} ${clampCoordinate(y * scale, height)}`;
}

/** The zero-length line makes a tap draw a dot. */
export function startStroke(path: string, point: Point, padWidth: number): string {
  const coordinates = formatPoint(point, padWidth);
  return `${path}M${coordinates}L${coordinates}`;
}

export function extendStroke(path: string, point: Point, padWidth: number): string {
  const line = `L${formatPoint(point, padWidth)}`;
  return path === '' || path.endsWith(line) ? path : path + line;
}
