import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { openBackupScreen, pickBackup, saveBackup, tapRow } from './backupSteps';
import { createTranslator } from './createTranslator';
import { getSceneText } from './diagramSteps';
import {
  addSide,
  createInPicker,
  fetchAndApply,
  pickWarlord,
  saveRecord,
  saveSheet,
} from './editorSteps';
import { openApp } from './openApp';
import { fillField, goBack, openTab, readRowText, tap } from './steps';

/** What the user types and reads. Fetch romanises linked people when the query is in romaji. */
const NAMES = {
  ja: {
    drama: '真田丸',
    father: '真田昌幸',
    fetchedSon: '真田信繁',
    daughter: '村松殿',
    enemy: '徳川家康',
    fetchedBattle: '関ヶ原の戦い',
    easternArmy: '東軍',
    typedBattle: '神川の戦い',
    typedBattleDate: '天正十三年閏八月二日',
    sides: [
      { number: 1, label: '真田軍', warlordName: '矢沢頼康' },
      { number: 2, label: '徳川軍', warlordName: '大久保忠世' },
    ],
    castles: { 上田城: '上田城', 松代城: '松代城', 小諸城: '小諸城' },
  },
  en: {
    drama: 'Sanada Maru',
    father: 'Sanada Masayuki',
    fetchedSon: 'Sanada Nobushige',
    daughter: 'Muramatsu-dono',
    enemy: 'Tokugawa Ieyasu',
    fetchedBattle: 'Battle of Sekigahara',
    easternArmy: 'Eastern Army',
    typedBattle: 'Battle of Kangawa',
    typedBattleDate: 'Tenshō 13',
    sides: [
      { number: 1, label: 'Sanada', warlordName: 'Yazawa Yoriyasu' },
      { number: 2, label: 'Tokugawa', warlordName: 'Okubo Tadayo' },
    ],
    castles: { 上田城: 'Ueda Castle', 松代城: 'Matsushiro Castle', 小諸城: 'Komoro Castle' },
  },
};

async function fetchDrama({ page, t, names }) {
  await openTab(page, t, 'Journal');
  await tap(page, t('journal.browseWorks'));
  await tap(page, t('common.add'));
  await fillField(page, t('records.title'), names.drama);
  await fetchAndApply(page, t, '真田丸');
  await saveRecord(page, t);
}

/** Starts and ends on the drama's detail screen. */
async function addEnemyAndDaughter({ page, t, names }) {
  await tapRow(page, names.father);
  await tap(page, t('diagrams.addRelation'));
  await pickWarlord(page, names.enemy);
  await tap(page, t('diagrams.kinds.hostility'), 'radio');
  await fillField(page, t('editor.fromYear'), '１５８５');
  await saveSheet(page, t);

  await tap(page, t('diagrams.openButtons.family'));
  await tap(page, t('common.create'));
  await tap(page, t('diagrams.addRelative.child', { name: names.father }));
  await createInPicker(page, t, names.daughter);
  await saveSheet(page, t);
  await goBack(page, t, 2);
}

/** Starts on the drama's detail screen. */
async function exportCastDiagram({ page, t }) {
  await tap(page, t('diagrams.createFromPeople'));
  await tap(page, t('diagrams.exportTitle'));
  const download = page.waitForEvent('download');
  await tap(page, t('diagrams.saveImage'));
  const image = await readFile(await (await download).path());
  assert.equal(image.toString('ascii', 1, 4), 'PNG');
  await goBack(page, t, 2);
}

async function addBattles({ page, t, names }) {
  await openTab(page, t, 'Places');
  await tap(page, t('records.kinds.battle'), 'radio');
  await tap(page, t('common.add'));
  await fillField(page, t('records.name'), names.fetchedBattle);
  await fetchAndApply(page, t, '関ヶ原の戦い');
  await saveRecord(page, t);
  await goBack(page, t);

  await tap(page, t('common.add'));
  await fillField(page, t('records.name'), names.typedBattle);
  await fillField(page, `${t('records.date')}: ${t('editor.date.year')}`, names.typedBattleDate);
  for (const side of names.sides) await addSide(page, t, side);
  await saveRecord(page, t);
  await goBack(page, t);
}

async function logCastleTrip({ page, t, names }) {
  await tap(page, t('records.kinds.castle'), 'radio');
  for (const [catalogName, typedName] of Object.entries(names.castles)) {
    await tap(page, t('common.add'));
    await fillField(page, t('records.name'), typedName);
    await fetchAndApply(page, t, catalogName);
    await saveRecord(page, t);
    await tap(page, t('journal.logActions.siteVisit'));
    await tap(page, t('journal.photos.sources.library'));
    await saveRecord(page, t);
    await goBack(page, t, 2);
  }
}

async function exportBackup({ page, t }) {
  await openBackupScreen(page, t);
  await tap(page, t('backup.export.action'));
  const archive = await saveBackup(page, t);
  await goBack(page, t);
  return archive;
}

/** Starts on the settings screen. */
async function deleteAllData({ page, t }) {
  await tap(page, t('backup.deleteAll.action'));
  await tap(page, t('backup.deleteAll.acknowledge'), 'checkbox');
  await tap(page, t('backup.deleteAll.confirm'));
  await page.getByText(t('warlords.emptyTitle')).waitFor();
}

async function importBackup({ page, t }, archive) {
  await openBackupScreen(page, t);
  await pickBackup(page, t, archive);
  await tap(page, t('backup.import.confirm.merge'));
  await page.getByText(t('backup.import.done')).waitFor();
}

async function assertCastIsLinked({ page, t, names }) {
  await openTab(page, t, 'Journal');
  await tap(page, t('journal.segments.works'), 'radio');
  await tapRow(page, names.drama);
  await tapRow(page, names.father);
  for (const name of [names.fetchedSon, names.daughter]) {
    await page.getByRole('button', { name: t('diagrams.editRelationWith', { name }) }).waitFor();
  }
  await goBack(page, t);

  // The drama and the fetched battle must share one record for this warlord.
  await tapRow(page, names.enemy);
  const battleRow = page.getByRole('button', { name: names.fetchedBattle }).first();
  await battleRow.getByText(names.easternArmy).waitFor();
  await goBack(page, t, 2);
}

async function assertDiagramIsDrawn({ page, t, names }) {
  await openTab(page, t, 'Diagrams');
  await tap(page, new RegExp(`^${names.drama}`));
  await getSceneText(page, names.father).waitFor();
  await getSceneText(page, t('diagrams.edgeLabels.hostility')).waitFor();
  await goBack(page, t);
}

async function assertTypedBattleIsListed({ page, t, names }) {
  await openTab(page, t, 'Places');
  await tap(page, t('records.kinds.battle'), 'radio');
  const sideLabels = names.sides.map(({ label }) => label).join(t('records.versus'));
  assert.match(await readRowText(page, names.typedBattle), new RegExp(`1585.*${sideLabels}`));
}

async function assertTripIsLogged({ page, t, names }) {
  await tap(page, t('records.kinds.castle'), 'radio');
  const progressLabel = t('castles.progressLabel', { list: t('castles.lists.top'), count: 3 });
  await page.getByRole('button', { name: progressLabel }).waitFor();

  await openTab(page, t, 'Journal');
  await tap(page, t('journal.segments.entries'), 'radio');
  for (const name of Object.values(names.castles)) {
    const card = page.getByRole('button', {
      name: t('journal.suggestedTitles.castleVisit', { name }),
    });
    const width = await card
      .locator('img')
      .evaluate((image) => image.decode().then(() => image.naturalWidth));
    assert.ok(width > 0, `The photo of ${name} has naturalWidth=${width}`);
  }
}

for (const [language, names] of Object.entries(NAMES)) {
  test(`a notebook built from empty survives export, delete all and import (${language})`, async () => {
    const page = await openApp({ language, query: { pickedPhotos: '1' } });
    const context = { page, t: createTranslator(language), names };

    await fetchDrama(context);
    await addEnemyAndDaughter(context);
    await exportCastDiagram(context);
    await addBattles(context);
    await logCastleTrip(context);

    const archive = await exportBackup(context);
    await deleteAllData(context);
    await importBackup(context, archive);
    await page.reload();

    await assertCastIsLinked(context);
    await assertDiagramIsDrawn(context);
    await assertTypedBattleIsListed(context);
    await assertTripIsLogged(context);
  });
}
