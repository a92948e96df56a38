import { clampOffset, getSwipedIndex, NO_ZOOM, scaleAround } from './photoViewport';

const viewport = { width: 400, height: 800 };
const fittedSize = { width: 400, height: 300 };

test('zooming keeps the focus in place', () => {
  expect(scaleAround(NO_ZOOM, { x: 100, y: -50 }, 3)).toEqual({ scale: 3, x: -200, y: 100 });
});

test('a photo cannot be made smaller than the screen', () => {
  expect(scaleAround(NO_ZOOM, { x: 0, y: 0 }, 0.5).scale).toBe(1);
});

test('a zoomed photo stops at its edge', () => {
  expect(clampOffset({ scale: 2, x: 999, y: 0 }, fittedSize, viewport).x).toBe(200);
});

test('a zoomed photo that is shorter than the screen stays centred', () => {
  expect(clampOffset({ scale: 2, x: 0, y: 999 }, fittedSize, viewport).y).toBe(0);
});

test.each([
  { index: 1, distance: -100, expectedIndex: 1 },
  { index: 1, distance: 250, expectedIndex: 0 },
  { index: 0, distance: -2000, expectedIndex: 1 },
  { index: 2, distance: -300, expectedIndex: 2 },
])(
  'a swipe of $distance from page $index of 3 ends on $expectedIndex',
  ({ index, distance, expectedIndex }) => {
    expect(getSwipedIndex({ index, pageCount: 3, pageWidth: 400 }, distance)).toBe(expectedIndex);
  },
);
