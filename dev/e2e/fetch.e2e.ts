import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTranslator } from './createTranslator';
import { fetchAndApply, saveRecord } from './editorSteps';
import { openApp } from './openApp';
import { fillField, tap } from './steps';

const t = createTranslator('en');

async function fetchNewRecord(page, name) {
  await tap(page, 'Add');
  await fillField(page, 'Name', name);
  await fetchAndApply(page, t, name);
}

test('a fetched Sekigahara is saved with its participants on their sides', async () => {
  const page = await openApp();
  await tap(page, 'Places & Events', 'tab');
  await tap(page, 'Battles', 'radio');
  await fetchNewRecord(page, '関ヶ原の戦い');
  await saveRecord(page, t);
  await tap(page, /石田三成/);

  const battleRow = page.getByRole('button', { name: /関ヶ原の戦い/ }).first();
  assert.match(await battleRow.innerText(), /Western Army/i);
});

test('Fetch makes no request of its own, not even to test the connection', async () => {
  const page = await openApp();
  await page.getByRole('button', { name: 'Add', exact: true }).waitFor();
  const requestUrls = [];
  page.on('request', (request) => {
    if (['fetch', 'xhr'].includes(request.resourceType())) requestUrls.push(request.url());
  });
  await fetchNewRecord(page, '長宗我部元親');

  assert.deepEqual(requestUrls, []);
});

test('Fetch follows the browser’s connection state', async () => {
  const page = await openApp();
  await tap(page, 'Add');
  await page.getByRole('button', { name: 'Fetch info' }).waitFor();
  await page.context().setOffline(true);
  await page.waitForFunction(() => !navigator.onLine);
  await tap(page, 'Fetch info');

  assert.match(await page.getByRole('alert').innerText(), /Fetch needs a connection/);
});
