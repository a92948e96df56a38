import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTranslator } from './createTranslator';
import { addSide, saveRecord } from './editorSteps';
import { openApp } from './openApp';
import { fillField, goBack, readRowText, searchFor, tap } from './steps';

const t = createTranslator('en');

async function saveAndGoBack(page) {
  await saveRecord(page, t);
  await goBack(page, t);
}

test('a warlord, a castle and a battle are found again after a reload', async () => {
  const page = await openApp();
  await tap(page, 'Add');
  await fillField(page, 'Name', '織田信長');
  await fillField(page, 'Reading (kana)', 'おだ のぶなが');
  await fillField(page, 'Born: Year', '１５３４');
  for (const alias of ['吉法師', '三郎']) {
    await tap(page, 'Add a name');
    await fillField(page, 'Other name', alias);
  }
  await saveAndGoBack(page);

  await tap(page, 'Places & Events', 'tab');
  await tap(page, 'Add');
  await fillField(page, 'Name', '安土城');
  await tap(page, 'Add a lord');
  await tap(page, /織田信長/);
  await fillField(page, 'From year', '1576');
  await fillField(page, 'To year', '1582');
  await saveAndGoBack(page);

  await tap(page, 'Battles', 'radio');
  await tap(page, 'Add');
  await fillField(page, 'Name', '関ヶ原の戦い');
  await fillField(page, 'Date: Year', '慶長5年9月15日');
  await addSide(page, t, { number: 1, label: '東軍', warlordName: '徳川家康' });
  await addSide(page, t, { number: 2, label: '西軍', warlordName: '石田三成' });
  await saveAndGoBack(page);

  await page.reload();

  await searchFor(page, '三郎');
  await page.getByText('Also 三郎').waitFor();
  await tap(page, /織田信長/);
  assert.match(await readRowText(page, /^安土城/), /1576–1582/);
  await tap(page, 'Back');
  await tap(page, 'Places & Events', 'tab');
  await searchFor(page, '関ケ原');
  assert.match(await readRowText(page, /関ヶ原の戦い/), /1600 · 東軍 vs 西軍/);
});

test('saving with an error further up scrolls to it', async () => {
  const page = await openApp({ height: 568 });
  await tap(page, 'Add');
  await fillField(page, 'Clan', '織田氏');
  await tap(page, 'Save');

  const error = await page.getByText('This cannot be left empty.').elementHandle();
  await page.waitForFunction((element) => element.getBoundingClientRect().top > 100, error);
  assert.ok((await error.boundingBox()).y < 568);
});

test('saving scrolls to the remaining error after another one was corrected', async () => {
  const page = await openApp({ height: 568 });
  await tap(page, 'Add');
  await fillField(page, 'Died: Year', 'unknown');
  await tap(page, 'Save');
  await page.getByText('This cannot be left empty.').waitFor();
  await fillField(page, 'Died: Year', '1582');
  await fillField(page, 'Clan', '織田氏');
  await tap(page, 'Save');

  const error = await page.getByText('This cannot be left empty.').elementHandle();
  await page.waitForFunction((element) => element.getBoundingClientRect().top > 100, error);
  assert.ok((await error.boundingBox()).y < 568);
});

test('the index jumps to the last section of a long list', async () => {
  const page = await openApp({ notebook: 'large', query: { size: '1000' } });
  const index = page.getByRole('slider', { name: 'Index' });
  const { width, height } = await index.boundingBox();
  await index.tap({ position: { x: width - 10, y: height - 5 } });

  await page
    .getByText(/^わきざか/)
    .first()
    .waitFor();
  // FlashList scrolls to a distant row in several steps, measuring rows on the way.
  const header = await page.getByRole('heading', { name: 'わ' }).elementHandle();
  await page.waitForFunction((element) => element.getBoundingClientRect().top < 250, header);
  const { y } = await header.boundingBox();
  assert.ok(y > 100 && y < 250, `expected the header at the top of the list, got y=${y}`);
});
