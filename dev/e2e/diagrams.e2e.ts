import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { createTranslator } from './createTranslator';
import {
  dismissHint,
  getDisc,
  getNodeCenter,
  getScene,
  getSceneText,
  openDiagram,
  tapAt,
  waitForCamera,
} from './diagramSteps';
import { openApp } from './openApp';
import { tap, waitUntilTappable } from './steps';
import { drag, getCenter, longPressAndDrag, pinch } from './touch';

const t = createTranslator('en');
const EMPTY_POINT = { x: 60, y: 190 };

async function openSampleDiagram(options) {
  const page = await openApp({ notebook: 'sample', ...options });
  await openDiagram(page, t, /^Around Nobunaga/);
  await dismissHint(page, t);
  return page;
}

function assertNear(actual, expected, tolerance = 3) {
  const distance = Math.hypot(actual.x - expected.x, actual.y - expected.y);
  assert.ok(distance <= tolerance, `${JSON.stringify(actual)} is not ${JSON.stringify(expected)}`);
}

async function getDiscWidth(page) {
  return (await getDisc(page, '織田信長').boundingBox()).width;
}

/** Saves the export, and returns its size and the share of its pixels that are not background. */
async function exportImage(page) {
  await tap(page, 'Export image');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'Save to photos'),
  ]);
  const base64 = await readFile(await download.path(), 'base64');
  return page.evaluate(async (uri) => {
    const image = await createImageBitmap(await (await fetch(uri)).blob());
    const { width, height } = image;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(image, 0, 0);
    const pixels = new Uint32Array(context.getImageData(0, 0, width, height).data.buffer);
    const background = pixels[4 * width + 4];
    const inkShare = pixels.filter((pixel) => pixel !== background).length / pixels.length;
    return { width, height, inkShare };
  }, `data:image/png;base64,${base64}`);
}

/** Reloads `page` with the hook through which React reports each commit to its developer tools. */
async function trackCommits(page) {
  await page.getByRole('tab').first().waitFor();
  await page.addInitScript(() => {
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.commitCount++,
    };
  });
  await page.reload();
  return () => page.evaluate(() => window.commitCount);
}

test('dragging from one node to another connects them', async () => {
  const page = await openSampleDiagram();
  await drag(page, await getNodeCenter(page, '豊臣秀吉'), await getNodeCenter(page, '明智光秀'));
  await tap(page, 'Other', 'radio');
  await tap(page, 'Save');

  await getSceneText(page, 'Other').waitFor();
});

test('the live line follows the finger', async () => {
  const page = await openSampleDiagram();
  const beforeRelease = async () => {
    await waitForCamera(page);
    const line = await page.locator('[role=img] > div:nth-child(2) path').last().boundingBox();
    assert.ok(Math.abs(line.y - EMPTY_POINT.y) < 12, `The line ends at y=${line.y}`);
  };
  await drag(page, await getNodeCenter(page, '織田信長'), EMPTY_POINT, { beforeRelease });
});

test('a node that is held and dragged stays where it was dropped', async () => {
  const page = await openSampleDiagram();
  const start = await getNodeCenter(page, '織田信長');
  const end = { x: start.x + 40, y: start.y + 30 };
  await longPressAndDrag(page, start, end);
  await waitForCamera(page);
  assertNear(await getNodeCenter(page, '織田信長'), end);

  await page.reload();
  await openDiagram(page, t, /^Around Nobunaga/);
  assertNear(await getNodeCenter(page, '織田信長'), end);
});

test('a node that is held and released opens nothing, and can then be connected', async () => {
  const page = await openSampleDiagram();
  const start = await getNodeCenter(page, '織田信長');
  await longPressAndDrag(page, start, start, { stepCount: 0 });
  await drag(page, start, await getNodeCenter(page, '明智光秀'));

  await page.getByRole('heading', { name: 'New relationship' }).waitFor();
});

test('a pinch zooms around the fingers', async () => {
  const page = await openSampleDiagram();
  const focus = await getNodeCenter(page, '上杉謙信');
  const width = await getDiscWidth(page);
  // The recogniser ignores the first 45 points by which the fingers move apart.
  await pinch(page, focus, 3, { stepCount: 30 });
  await waitForCamera(page);

  assertNear(await getNodeCenter(page, '上杉謙信'), focus, 12);
  assert.ok((await getDiscWidth(page)) > 1.5 * width);
});

test('zoom to fit reverts a double tap', async () => {
  const page = await openSampleDiagram();
  const width = await getDiscWidth(page);
  await tapAt(page, EMPTY_POINT);
  await tapAt(page, EMPTY_POINT);
  await waitForCamera(page);
  assert.ok((await getDiscWidth(page)) > 1.3 * width);

  await tap(page, 'Zoom to fit');
  await waitForCamera(page);
  assert.equal(Math.round(await getDiscWidth(page)), Math.round(width));
});

test('tapping an edge opens its relation', async () => {
  const page = await openSampleDiagram();
  await tapAt(page, await getCenter(getSceneText(page, '清洲同盟')));

  assert.equal(await page.getByRole('textbox', { name: 'From year' }).inputValue(), '1562');
});

test('tapping a card of a family tree selects the person', async () => {
  const page = await openApp({ notebook: 'sample' });
  await openDiagram(page, t, /^The Azai sisters/);
  await tapAt(page, await getCenter(getSceneText(page, '淀')));

  await page.getByRole('button', { name: 'Add a child of 淀殿' }).waitFor();
});

test('year slider: dragging it changes the ages, and moves no node', async () => {
  const page = await openSampleDiagram();
  const position = await getNodeCenter(page, '織田信長');
  const thumb = await getCenter(page.getByRole('slider'));
  await drag(page, thumb, { x: thumb.x + 20, y: thumb.y });
  await getScene(page)
    .getByText(/^age \d+$/)
    .first()
    .waitFor();

  assertNear(await getNodeCenter(page, '織田信長'), position, 0);
});

test('the export holds the whole diagram, whatever the zoom', async () => {
  const page = await openSampleDiagram();
  const fittedImage = await exportImage(page);
  await waitUntilTappable(page.getByRole('button', { name: 'Zoom to fit' }));
  await pinch(page, await getNodeCenter(page, '織田信長'), 2.5);
  await waitForCamera(page);

  assert.ok(fittedImage.inkShare > 0.05);
  assert.deepEqual(await exportImage(page), fittedImage);
});

for (const name of ['Large diagram', 'Large tree']) {
  test(`the export of "${name}" is scaled to 4,096 pixels, and is not blank`, async () => {
    const page = await openApp({ query: { notebook: 'diagrams' }, pixelRatio: 3 });
    await openDiagram(page, t, new RegExp(`^${name}`));
    const { width, height, inkShare } = await exportImage(page);

    assert.ok(Math.max(width, height) <= 4096, `The image is ${width}×${height}`);
    assert.ok(inkShare > 0.05, `inkShare=${inkShare}`);
  });
}

test('with 200 nodes and 600 edges, React does not render during a pan or a pinch', async () => {
  const page = await openApp({ query: { notebook: 'diagrams' } });
  const getCommitCount = await trackCommits(page);
  await openDiagram(page, t, /^Large diagram/);

  for (const runGesture of [
    (options) => drag(page, { x: 30, y: 150 }, { x: 130, y: 250 }, options),
    (options) => pinch(page, { x: 195, y: 400 }, 3, options),
  ]) {
    const startCount = await getCommitCount();
    const beforeRelease = async () => assert.equal(await getCommitCount(), startCount);
    await runGesture({ stepCount: 30, beforeRelease });
    await waitForCamera(page);
    assert.ok((await getCommitCount()) > startCount, 'The camera did not move');
  }
});
