import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTranslator } from './createTranslator';
import { saveRecord } from './editorSteps';
import { openApp } from './openApp';
import { fillField, searchFor, tap } from './steps';
import { drag, getCenter, longPressAndDrag, pinch } from './touch';

const t = createTranslator('en');
const SCREEN_CENTER = { x: 195, y: 422 };

function getPhotoButton(page, number, total) {
  return page.getByRole('button', { name: `Photo ${number} of ${total}` });
}

async function openSampleEntry() {
  const page = await openApp({ notebook: 'sample' });
  await tap(page, 'Journal', 'tab');
  await tap(page, /The great stairs of Azuchi/);
  return page;
}

async function openViewer() {
  const page = await openSampleEntry();
  await getPhotoButton(page, 1, 4).click();
  await page.getByText('Photo 1 of 4').waitFor();
  return page;
}

test('a visit logged from a castle shows its photos after a reload', async () => {
  const page = await openApp({ notebook: 'sample', query: { pickedPhotos: '2' } });
  await tap(page, 'Places & Events', 'tab');
  await tap(page, /小谷城/);
  await tap(page, 'Log a visit');
  await tap(page, 'From library');
  await saveRecord(page, t);
  await page.reload();
  await tap(page, 'Journal', 'tab');
  await searchFor(page, '小谷城');

  const images = page.getByRole('button', { name: /Visit to 小谷城/ }).locator('img');
  await images.nth(1).waitFor();
  const widths = await images.evaluateAll((elements) =>
    Promise.all(elements.map((image) => image.decode().then(() => image.naturalWidth))),
  );
  assert.deepEqual(widths, [800, 800]);
});

test('an entry saved on 1 April at 00:30 in Tokyo shows 1 April in Los Angeles', async () => {
  const page = await openApp();
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
  await page.clock.setSystemTime(new Date('2026-04-01T00:30:00+09:00'));
  await tap(page, 'Journal', 'tab');
  await tap(page, 'Add');
  await fillField(page, 'Title', 'Night blossoms');
  await saveRecord(page, t);

  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
  await page.reload();
  await tap(page, 'Journal', 'tab');

  assert.equal(await page.evaluate(() => new Date().getDate()), 31);
  const card = page.getByRole('button', { name: /Night blossoms/ });
  assert.match(await card.innerText(), /Wed,? 1 Apr/);
});

test('a long press and a drag reorder the photos', async () => {
  const page = await openSampleEntry();
  await tap(page, 'Edit');
  const [first, third] = [1, 3].map((number) => getPhotoButton(page, number, 4));
  await page.getByText('Hold and drag to reorder').waitFor();
  await third.click({ trial: true });
  const draggedUri = await first.locator('img').getAttribute('src');
  await longPressAndDrag(page, await getCenter(first), await getCenter(third));
  await saveRecord(page, t);

  await third.locator(`img[src="${draggedUri}"]`).waitFor();
});

test('a swipe in the viewer shows the next photo', async () => {
  const page = await openViewer();
  await drag(page, { x: 340, y: 422 }, { x: 40, y: 422 });

  await page.getByText('Photo 2 of 4').waitFor();
});

test('a pinch in the viewer enlarges the photo', async () => {
  const page = await openViewer();
  await pinch(page, SCREEN_CENTER, 3);

  await page.waitForFunction(() =>
    [...document.images].some((image) => image.getBoundingClientRect().width > 1.5 * innerWidth),
  );
});

test('a swipe down closes the viewer', async () => {
  const page = await openViewer();
  await drag(page, SCREEN_CENTER, { x: 195, y: 680 });

  await page.getByRole('button', { name: 'Edit' }).waitFor();
});
