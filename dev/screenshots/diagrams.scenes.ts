import {
  dismissHint,
  getNodeCenter,
  getSceneText,
  openDiagram,
  tapAt,
  waitForCamera,
} from '../e2e/diagramSteps';
import { fillField, openTab, scrollBy, tap } from '../e2e/steps';
import { drag, longPressAndDrag } from '../e2e/touch';
import type { Scene } from './scene';

export const scenes: Scene[] = [
  {
    name: 'relationship',
    notebook: 'sample',
    async open(page, t, capture) {
      await openTab(page, t, 'Diagrams');
      await capture('list');
      await openDiagram(page, t, /^(Around Nobunaga|信長包囲網)/);
      await capture('hint');
      await dismissHint(page, t);
      for (let step = 0; step < 3; step++) await tap(page, t('diagrams.nextYear'));
      await capture('year');
      await tap(page, t('diagrams.exportTitle'));
      await page.getByAltText(t('diagrams.exportPreview')).waitFor();
      await capture('export');
      await tap(page, t('common.close'));
      await waitForCamera(page);
      const from = await getNodeCenter(page, '豊臣秀吉');
      const to = await getNodeCenter(page, '浅井長政');
      await drag(page, from, to, { beforeRelease: () => capture('connect') });
      await capture('new-relation');
      await tap(page, t('common.close'));
      await waitForCamera(page);
      const target = { x: from.x + 10, y: from.y - 70 };
      await longPressAndDrag(page, from, target, { beforeRelease: () => capture('move') });
      await tapAt(page, await getNodeCenter(page, '織田信長'));
      await page.getByRole('dialog').waitFor();
      await capture('node-menu');
      await tap(page, t('diagrams.addRelated', { count: 1 }));
      await getSceneText(page, '織田信秀').waitFor();
      await tap(page, t('diagrams.arrange'));
      await waitForCamera(page);
      await capture('arranged');
    },
  },
  {
    name: 'family',
    notebook: 'sample',
    async open(page, t, capture) {
      await openDiagram(page, t, /^(The Azai sisters|浅井三姉妹)/);
      await capture('tree');
      await tap(page, t('common.more'));
      await tap(page, t('diagrams.listPeople'));
      await capture('people');
      await tap(page, /淀殿/);
      await tap(page, t('diagrams.addRelative.child', { name: '淀殿' }));
      await tap(page, /石田三成/);
      await capture('add-child');
      await tap(page, t('common.close'));
      await tap(page, t('diagrams.showFewer'));
      await waitForCamera(page);
      await capture('hidden-relatives');
      await tap(page, new RegExp(t('diagrams.openDetail')));
      await capture('detail');
      await page.getByText(t('diagrams.addRelation')).scrollIntoViewIfNeeded();
      await scrollBy(page, 300);
      await capture('relations');
      await tap(page, t('diagrams.editRelationWith', { name: '豊臣秀吉' }));
      await tap(page, t('diagrams.addPeriod'));
      await capture('edit-relation');
    },
  },
  {
    name: 'limits',
    query: { notebook: 'diagrams' },
    async open(page, t, capture) {
      await openTab(page, t, 'Diagrams');
      await capture('list');
      for (const name of [
        'Long names',
        'Mixed names',
        'Latin names',
        'Large tree',
        'Large diagram',
      ]) {
        while ((await page.getByText(name).count()) === 0) {
          await scrollBy(page, 300);
          await waitForCamera(page);
        }
        await openDiagram(page, t, new RegExp(`^${name}`));
        await capture(name.toLowerCase().replace(' ', '-'));
        await tap(page, t('common.back'));
        await scrollBy(page, -2000);
        await waitForCamera(page);
      }
    },
  },
  {
    name: 'create',
    async open(page, t, capture) {
      await openTab(page, t, 'Diagrams');
      await capture('empty-list');
      await tap(page, t('common.add'));
      await fillField(page, t('records.name'), '関ヶ原');
      await capture('sheet');
      await tap(page, t('common.create'));
      await page.getByText(t('diagrams.noNodesTitle')).waitFor();
      await capture('empty-diagram');
    },
  },
];
