import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openApp } from './openApp';
import { fillField, scrollBy, tap } from './steps';

test('Save scrolls to an error after another error has disappeared', async () => {
  const page = await openApp({ height: 568 });
  await tap(page, 'Add');
  await fillField(page, 'Born: Year', 'abc');
  await page.getByText('This cannot be read as a date').waitFor();
  await tap(page, 'Born: Clear');
  await scrollBy(page, 2000);
  await tap(page, 'Save');

  await page.waitForFunction(() => {
    const top = document.querySelector('[role=alert]')?.getBoundingClientRect().top ?? -1;
    return top > 0 && top < window.innerHeight;
  });
});

test('just after a sheet closes, a tap does not reach the form beneath it', async () => {
  const page = await openApp();
  await tap(page, 'Add');
  await tap(page, 'Add a tag');
  const isFormExposed = await page.getByRole('button', { name: 'Done' }).evaluate(async (done) => {
    done.click();
    while (done.isConnected) await new Promise(requestAnimationFrame);
    const input = document.querySelector('[aria-label=Name]');
    const { x, y } = input.getBoundingClientRect();
    return document.elementFromPoint(x + 20, y + 20) === input;
  });

  assert.equal(isFormExposed, false);
});
