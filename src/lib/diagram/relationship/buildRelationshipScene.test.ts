import fc from 'fast-check';

import { RELATION_KINDS } from '@/lib/domain/relation';
import { buildRecord, buildRelation } from '@dev/fakes/buildRecords';

import { containsPoint, doBoundsIntersect } from '../geometry';
import { buildRelationshipScene } from './buildRelationshipScene';
import { getCurvePoint } from './curves';
import { MAX_NAME_WIDTH } from './dimensions';
import { findEdgeAt } from './hitTesting';

function buildScene(positions, relations, name = '織田信長') {
  const nodes = positions.map((position, index) => ({ warlordId: `${index}`, ...position }));
  const warlords = nodes.map(({ warlordId }) => buildRecord('warlord', warlordId, { name }));
  return buildRelationshipScene(nodes, { warlords, relations }, ({ kind }) => kind);
}

const verticalPair = [
  { x: 0, y: 0 },
  { x: 0, y: 260 },
];

test('several relations of one pair can each be tapped', () => {
  const relations = [
    buildRelation('lordVassal', '0', '1'),
    buildRelation('lordVassal', '1', '0'),
    buildRelation('hostility', '0', '1'),
  ];
  const edges = buildScene(verticalPair, relations).edges.map((edge) => ({ ...edge, label: null }));

  const tappedEdges = edges.map(({ curve }) => findEdgeAt(edges, getCurvePoint(curve, 0.5), 1));
  expect(tappedEdges.map(({ relation }) => relation)).toEqual(relations);
});

test('an edge that leaves a node downward starts below its name', () => {
  const { nodes, edges } = buildScene(verticalPair, [buildRelation('alliance', '0', '1')]);
  expect(edges[0].curve.start.y).toBeGreaterThan(
    nodes[0].nameBounds.y + nodes[0].nameBounds.height,
  );
});

test('a relation to a warlord outside the diagram has no edge', () => {
  expect(buildScene(verticalPair, [buildRelation('alliance', '0', 'absent')]).edges).toEqual([]);
});

test('a name of 40 characters takes two lines within the width of a node', () => {
  const [node] = buildScene(verticalPair, [], '長'.repeat(40)).nodes;
  expect(node.nameLines).toEqual(['長'.repeat(9), `${'長'.repeat(8)}…`]);
  expect(node.nameBounds.width).toBeLessThanOrEqual(MAX_NAME_WIDTH);
});

test('a Latin name breaks between words', () => {
  const [node] = buildScene(verticalPair, [], 'Chōsokabe Motochika').nodes;
  expect(node.nameLines).toEqual(['Chōsokabe', 'Motochika']);
});

describe('in random diagrams', () => {
  const coordinate = fc.integer({ min: -400, max: 400 });
  const id = fc.nat(7).map(String);
  const scenes = fc
    .tuple(
      fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 8, maxLength: 8 }),
      fc.array(fc.tuple(fc.constantFrom(...RELATION_KINDS), id, id), { maxLength: 30 }),
    )
    .map(([positions, ties]) =>
      buildScene(
        positions,
        ties.filter(([, from, to]) => from !== to).map((tie) => buildRelation(...tie)),
      ),
    );
  const checkScenes = (check) => fc.assert(fc.property(scenes, check), { seed: 1582 });

  test('no label covers a name or another label', () => {
    checkScenes(({ nodes, edges }) => {
      const labels = edges.flatMap(({ label }) => label?.bounds ?? []);
      const obstacles = [...labels, ...nodes.map(({ textBounds }) => textBounds)];
      for (const label of labels) {
        expect(obstacles.filter((other) => doBoundsIntersect(label, other))).toEqual([label]);
      }
    });
  });

  test('the bounds hold every node and edge', () => {
    checkScenes(({ nodes, edges, bounds }) => {
      const points = [...nodes, ...edges.map(({ curve }) => getCurvePoint(curve, 0.5))];
      expect(points.filter((point) => !containsPoint(bounds, point))).toEqual([]);
    });
  });
});
