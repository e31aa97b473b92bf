import { clampValue, getDistance, getMidpoint, type Point, type Size } from './geometry';

// Each Point is relative to the centre of the viewport.

export const MAX_ZOOM_SCALE = 6;

/** `scale` is 1 when the whole image fits the viewport. `x` and `y` locate the centre of the image. */
export interface Zoom extends Point {
  scale: number;
}

export const FITTED_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

export interface ZoomLayout {
  viewport: Size;
  /** The image's size at scale 1. */
  fittedSize: Size;
}

export function calculateFittedSize(image: Size, viewport: Size): Size {
  const scale = Math.min(viewport.width / image.width, viewport.height / image.height);
  return { width: image.width * scale, height: image.height * scale };
}

/** Scales by `factor` and moves the image point at `source` to `target`, without exposing space beyond an edge. */
export function transformZoom(zoom: Zoom, layout: ZoomLayout, source: Point, target: Point, factor: number): Zoom {
  const scale = clampValue(zoom.scale * factor, 1, MAX_ZOOM_SCALE);
  const getOffset = (axis: keyof Point, dimension: keyof Size) => {
    const maxOffset = Math.max(0, (layout.fittedSize[dimension] * scale - layout.viewport[dimension]) / 2);
    return clampValue(target[axis] - ((source[axis] - zoom[axis]) * scale) / zoom.scale, -maxOffset, maxOffset);
  };
  return { scale, x: getOffset('x', 'width'), y: getOffset('y', 'height') };
}

/** Applies one step of a drag or a pinch. A step in which a finger lands or lifts changes nothing. */
export function applyTouchMove(zoom: Zoom, layout: ZoomLayout, previous: Point[], current: Point[]): Zoom {
  const [previousFirst, previousSecond] = previous;
  const [first, second] = current;
  if (!previousFirst || !first || previous.length !== current.length) return zoom;
  if (!previousSecond || !second) return transformZoom(zoom, layout, previousFirst, first, 1);
  const factor = getDistance(first, second) / Math.max(1, getDistance(previousFirst, previousSecond));
  return transformZoom(zoom, layout, getMidpoint(previousFirst, previousSecond), getMidpoint(first, second), factor);
}
