import fc from 'fast-check';

import {
  createDescents,
  createFamilyTreeInput,
  createMarriages,
} from '@dev/testing/familyRelations';
import { familyTreeInputArbitrary } from '@dev/testing/familyTreeArbitraries';

import { layoutFamilyTree } from '../layoutFamilyTree';
import { CHANNEL_PADDING, VERTICAL_NODE_SIZE } from './dimensions';
import { routeFamilyEdges } from './routeFamilyEdges';

function routeTree(input) {
  const relations = input.relations.map((relation, index) => ({ id: `${index}`, ...relation }));
  const layout = layoutFamilyTree(input);
  const edges = routeFamilyEdges(layout, relations, input.nodeSize);
  const positions = Object.fromEntries(layout.nodes.map((node) => [node.warlordId, node]));
  return { ...layout, nodeSize: input.nodeSize, relations, edges, positions };
}

function getSegments(edge) {
  return edge.polylines.flatMap((points) =>
    points.slice(1).map((end, index) => ({
      key: edge.key,
      left: Math.min(points[index].x, end.x),
      right: Math.max(points[index].x, end.x),
      top: Math.min(points[index].y, end.y),
      bottom: Math.max(points[index].y, end.y),
    })),
  );
}

/** Negative where the segments are apart on that axis. */
function getOverlap(a, b) {
  return {
    x: Math.min(a.right, b.right) - Math.max(a.left, b.left),
    y: Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top),
  };
}

function assertProperty(assertion) {
  const property = fc.property(familyTreeInputArbitrary, (input) => assertion(routeTree(input)));
  fc.assert(property, { seed: 1600, numRuns: 100 });
}

describe('for any graph', () => {
  it('shows each relation in exactly one edge', () => {
    assertProperty(({ edges, relations }) => {
      const shownIds = edges.flatMap(({ relationIds }) => relationIds);
      expect(shownIds.sort()).toEqual(relations.map(({ id }) => id).sort());
    });
  });

  it('passes no line through a card', () => {
    assertProperty(({ edges, nodes, nodeSize: { width, height } }) => {
      const violations = edges
        .flatMap(getSegments)
        .filter(({ left, right, top, bottom }) =>
          nodes.some(
            ({ x, y }) =>
              left < x + width / 2 &&
              right > x - width / 2 &&
              top < y + height / 2 &&
              bottom > y - height / 2,
          ),
        );
      expect(violations).toEqual([]);
    });
  });

  it('keeps every bar at least CHANNEL_PADDING from the rows', () => {
    assertProperty(({ edges, nodes, nodeSize: { height } }) => {
      const rowYs = [...new Set(nodes.map(({ y }) => y))];
      const crowded = edges
        .flatMap(getSegments)
        .filter(({ top, bottom }) => top === bottom && !rowYs.includes(top))
        .filter(({ top }) => rowYs.some((y) => Math.abs(top - y) < height / 2 + CHANNEL_PADDING));
      expect(crowded).toEqual([]);
    });
  });

  it('merges no lines of different edges', () => {
    assertProperty(({ edges }) => {
      const segments = edges.flatMap(getSegments);
      const merged = segments.filter((a) =>
        segments.some((b) => {
          const { x, y } = getOverlap(a, b);
          return a.key !== b.key && Math.min(x, y) === 0 && Math.max(x, y) > 0;
        }),
      );
      expect(merged).toEqual([]);
    });
  });

  it('ends a line on the top of each child', () => {
    assertProperty(({ edges, relations, positions, nodeSize: { width, height } }) => {
      const unconnected = relations.filter(({ id, kind, toId }) => {
        const child = positions[toId];
        const points = edges.find((edge) => edge.relationIds.includes(id)).polylines.flat();
        const isOnTop = ({ x, y }) =>
          y === child.y - height / 2 && Math.abs(x - child.x) < width / 2;
        return kind === 'parentChild' && !points.some(isOnTop);
      });
      expect(unconnected).toEqual([]);
    });
  });

  it('keeps the bounds of each edge within the size of the layout', () => {
    assertProperty(({ edges, size }) => {
      const outside = edges.filter(
        ({ bounds: { x, y, width, height } }) =>
          x < 0 || y < 0 || x + width > size.width || y + height > size.height,
      );
      expect(outside).toEqual([]);
    });
  });
});

describe('edges', () => {
  const { width, height } = VERTICAL_NODE_SIZE;
  const routeRelations = (...relations) => routeTree(createFamilyTreeInput(relations.flat()));
  const findEdge = (edges, id) => edges.find(({ relationIds }) => relationIds.includes(id));

  it('join neighbouring spouses by a straight line', () => {
    const { edges, positions } = routeRelations(createMarriages('a', ['b']));
    const { a, b } = positions;
    const line = [
      { x: a.x + width / 2, y: a.y },
      { x: b.x - width / 2, y: b.y },
    ];
    expect(edges).toMatchObject([{ kind: 'marriage', polylines: [line] }]);
  });

  it('hang a child from the middle of the marriage line of its parents', () => {
    const { edges, positions } = routeRelations(
      createMarriages('lord', ['first', 'second']),
      createDescents(['lord', 'second'], ['child']),
    );
    const { lord, second } = positions;
    const [start] = findEdge(edges, 'lord>child').polylines[0];
    expect(start).toEqual({ x: (lord.x + second.x) / 2, y: lord.y });
  });

  it('hang the child of a distant wife from the marriage line below her', () => {
    const wifeIds = ['a', 'b', 'c'];
    const { edges, positions } = routeRelations(
      createMarriages('lord', wifeIds),
      ...wifeIds.map((id) => createDescents(['lord', id], [`childOf-${id}`])),
    );
    const [start] = findEdge(edges, 'c>childOf-c').polylines[0];
    expect(start.x).toBe(positions.c.x);
    expect(findEdge(edges, 'lord=c').polylines.flat()).toContainEqual(start);
  });

  it('hang a child from the card of a single parent', () => {
    const { edges, positions } = routeRelations(createDescents(['parent'], ['child']));
    const { parent } = positions;
    expect(edges[0].polylines[0][0]).toEqual({ x: parent.x, y: parent.y + height / 2 });
  });

  it('join spouses in different rows', () => {
    const { edges, positions } = routeRelations(
      createDescents(['lord'], ['son']),
      createDescents(['son'], ['ward']),
      createMarriages('lord', ['ward']),
    );
    const points = findEdge(edges, 'lord=ward').polylines.flat();
    for (const [point, card] of [
      [points[0], positions.lord],
      [points.at(-1), positions.ward],
    ]) {
      expect(point.y).toBe(card.y + height / 2);
      expect(Math.abs(point.x - card.x)).toBeLessThan(width / 2);
    }
  });

  it('separate the adopted children of a couple from the biological ones', () => {
    const { edges } = routeRelations(
      createMarriages('a', ['b']),
      createDescents(['a', 'b'], ['son']),
      createDescents(['a', 'b'], ['ward'], 'adoptive'),
    );
    expect(edges).toMatchObject([
      { kind: 'descent', relationIds: ['a>son', 'b>son'], labelPositions: [] },
      { kind: 'adoption', relationIds: ['a>ward', 'b>ward'] },
      { kind: 'marriage' },
    ]);
  });

  it('have a label position just above each adopted child', () => {
    const { edges, positions } = routeRelations(createDescents(['lord'], ['a', 'b'], 'adoptive'));
    const expected = [positions.a, positions.b].map(({ x, y }) => ({
      x,
      y: y - height / 2 - CHANNEL_PADDING / 2,
    }));
    expect(edges[0].labelPositions).toEqual(expected);
  });
});
