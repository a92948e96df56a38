import {
  constrainCamera,
  convertToScene,
  convertToScreen,
  frameCamera,
  zoomCamera,
} from './camera';

const screenArea = { x: 0, y: 0, width: 400, height: 600 };
const screenCenter = { x: 200, y: 300 };

test('zooming keeps the point under the fingers in place', () => {
  const camera = { x: 30, y: -80, scale: 0.5 };
  const fingers = { x: 120, y: 400 };
  expect(convertToScene(zoomCamera(camera, fingers, 2, 0.1), fingers)).toEqual(
    convertToScene(camera, fingers),
  );
});

test('a scene too large to read is framed around the focus', () => {
  const focus = { x: 7000, y: 500 };
  const camera = frameCamera({ x: 0, y: 0, width: 9000, height: 2000 }, screenArea, focus);
  expect(convertToScreen(camera, focus)).toEqual(screenCenter);
});

test('a scene that was panned off the screen comes back', () => {
  const sceneBounds = { x: 0, y: 0, width: 100, height: 100 };
  const camera = constrainCamera({ x: 5000, y: 5000, scale: 1 }, sceneBounds, screenArea);
  expect(convertToScreen(camera, sceneBounds)).toEqual(screenCenter);
});
