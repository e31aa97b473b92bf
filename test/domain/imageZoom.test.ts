import { applyTouchMove, calculateFittedSize, FITTED_ZOOM, MAX_ZOOM_SCALE } from '@/domain/imageZoom';

const LAYOUT = { viewport: { width: 400, height: 800 }, fittedSize: { width: 400, height: 200 } };

const buildPoints = (...xValues) => xValues.map((x) => ({ x, y: 0 }));

test('fits a landscape image to the width of a portrait viewport', () => {
  expect(calculateFittedSize({ width: 2000, height: 1000 }, LAYOUT.viewport)).toEqual(LAYOUT.fittedSize);
});

test('a pinch keeps the image point between the fingers still', () => {
  expect(applyTouchMove(FITTED_ZOOM, LAYOUT, buildPoints(80, 120), buildPoints(60, 140))).toMatchObject({
    scale: 2,
    x: -100,
  });
});

test.each([
  ['in', buildPoints(-1, 1), buildPoints(-190, 190), MAX_ZOOM_SCALE],
  ['out', buildPoints(-190, 190), buildPoints(-1, 1), 1],
])('zooming %s stops at the limit', (_direction, previous, current, expectedScale) => {
  expect(applyTouchMove(FITTED_ZOOM, LAYOUT, previous, current).scale).toBe(expectedScale);
});

test('a drag stops at the edges of the image', () => {
  const zoom = applyTouchMove({ scale: 2, x: 0, y: 0 }, LAYOUT, [{ x: -150, y: 0 }], [{ x: 150, y: 300 }]);
  expect(zoom).toEqual({ scale: 2, x: 200, y: 0 });
});

test('lifting one finger of a pinch does not move the image', () => {
  const zoom = { scale: 2, x: 0, y: 0 };
  expect(applyTouchMove(zoom, LAYOUT, buildPoints(-50, 50), buildPoints(50))).toBe(zoom);
});
