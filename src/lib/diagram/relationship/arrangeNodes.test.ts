import { getDistance } from '../geometry';
import { appendNodes } from './appendNodes';
import { arrangeNodes } from './arrangeNodes';
import { MAX_NAME_WIDTH } from './dimensions';

const warlordIds = Array.from({ length: 30 }, (_, index) => `warlord-${index}`);

function getMinDistance(nodes) {
  return Math.min(
    ...nodes.flatMap((node, index) =>
      nodes.slice(0, index).map((other) => getDistance(node, other)),
    ),
  );
}

test('arranging a lord with 29 vassals leaves room for every name', async () => {
  const relations = warlordIds.slice(1).map((toId) => ({ fromId: warlordIds[0], toId }));
  expect(getMinDistance(await arrangeNodes(warlordIds, relations))).toBeGreaterThan(MAX_NAME_WIDTH);
});

test('arranging keeps the warlords that have no relation', async () => {
  const nodes = await arrangeNodes(warlordIds, [{ fromId: warlordIds[0], toId: 'absent' }]);
  expect(nodes.map(({ warlordId }) => warlordId).sort()).toEqual([...warlordIds].sort());
});

test('appended nodes leave room for every name', () => {
  const existing = [
    { warlordId: 'first', x: 40, y: 90 },
    { warlordId: 'second', x: 200, y: -30 },
  ];
  expect(getMinDistance(appendNodes(existing, warlordIds))).toBeGreaterThan(MAX_NAME_WIDTH);
});

test('appending a warlord who is already there changes nothing', () => {
  const existing = [{ warlordId: 'first', x: 40, y: 90 }];
  expect(appendNodes(existing, ['first'])).toEqual(existing);
});
