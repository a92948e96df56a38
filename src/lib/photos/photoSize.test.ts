import { limitSize } from './photoSize';

test('the long edge of a portrait photo is limited', () => {
  expect(limitSize({ width: 3024, height: 4032 }, 2560)).toEqual({ width: 1920, height: 2560 });
});

test('a small photo is not scaled up', () => {
  expect(limitSize({ width: 640, height: 480 }, 2560)).toEqual({ width: 640, height: 480 });
});

test('the short edge of a very thin image stays one pixel', () => {
  expect(limitSize({ width: 30_000, height: 2 }, 800)).toEqual({ width: 800, height: 1 });
});
