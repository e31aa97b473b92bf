import { extendStroke, startStroke } from '@/domain/signatureStrokes';

test('scales a stroke from the pad to the view box', () => {
  expect(extendStroke(startStroke('', { x: 10, y: 20 }, 300), { x: 30.2, y: 40 }, 300)).toBe('M20 40L20 40L60 80');
});

test('keeps a stroke that leaves the pad on its edge', () => {
  expect(extendStroke('M0 0', { x: -50, y: 900 }, 300)).toBe('M0 0L0 300');
});

test('adds nothing for a repeated point', () => {
  expect(extendStroke('M0 0L20 40', { x: 10, y: 20 }, 300)).toBe('M0 0L20 40');
});
