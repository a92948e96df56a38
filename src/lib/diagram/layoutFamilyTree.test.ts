import fc from 'fast-check';

import { generateFamilyGraph } from '@dev/fakes/generateFamilyGraph';
import {
  createDescents,
  createFamilyTreeInput,
  createMarriages,
} from '@dev/testing/familyRelations';
import {
  descendantTreeArbitrary,
  familyTreeInputArbitrary,
} from '@dev/testing/familyTreeArbitraries';
import { countStraightLineCrossings, measureCoupleAdjacency } from '@dev/testing/measureFamilyTree';

import { buildFamilyGraph } from './family/buildFamilyGraph';
import { layoutFamilyTree } from './layoutFamilyTree';

function getPositions(input) {
  return Object.fromEntries(layoutFamilyTree(input).nodes.map((node) => [node.warlordId, node]));
}

function sortIdsByX(positions, ids) {
  return [...ids].sort((first, second) => positions[first].x - positions[second].x);
}

function assertProperty(arbitrary, assertion) {
  fc.assert(fc.property(arbitrary, assertion), { seed: 1582, numRuns: 100 });
}

describe('for any graph', () => {
  it('positions each person once, in the order of the input', () => {
    assertProperty(familyTreeInputArbitrary, (input) => {
      const ids = layoutFamilyTree(input).nodes.map(({ warlordId }) => warlordId);
      expect(ids).toEqual(input.warlords.map(({ id }) => id));
    });
  });

  it('overlaps no cards', () => {
    assertProperty(familyTreeInputArbitrary, (input) => {
      const { nodes } = layoutFamilyTree(input);
      const { width, height } = input.nodeSize;
      const overlapping = nodes.filter((a) =>
        nodes.some((b) => a !== b && Math.abs(a.x - b.x) <= width && Math.abs(a.y - b.y) <= height),
      );
      expect(overlapping).toEqual([]);
    });
  });

  it('puts parents above their children', () => {
    assertProperty(familyTreeInputArbitrary, (input) => {
      const positions = getPositions(input);
      const violations = input.relations.filter(
        ({ kind, fromId, toId }) =>
          kind === 'parentChild' && positions[fromId].y >= positions[toId].y,
      );
      expect(violations).toEqual([]);
    });
  });

  it('keeps the cards within size', () => {
    assertProperty(familyTreeInputArbitrary, (input) => {
      const { nodes, size } = layoutFamilyTree(input);
      const { width, height } = input.nodeSize;
      const outside = nodes.filter(
        ({ x, y }) =>
          Math.min(x, size.width - x) < width / 2 || Math.min(y, size.height - y) < height / 2,
      );
      expect(outside).toEqual([]);
    });
  });

  it('is deterministic', () => {
    assertProperty(familyTreeInputArbitrary, (input) => {
      expect(layoutFamilyTree(input)).toEqual(layoutFamilyTree(input));
    });
  });
});

describe('for a tree of descendants', () => {
  it('has no crossing', () => {
    assertProperty(descendantTreeArbitrary, (input) => {
      expect(countStraightLineCrossings(layoutFamilyTree(input).nodes, input.relations)).toBe(0);
    });
  });

  it('keeps every couple together', () => {
    assertProperty(descendantTreeArbitrary, (input) => {
      expect(measureCoupleAdjacency(layoutFamilyTree(input).nodes, input.relations)).toBe(1);
    });
  });

  it('orders siblings by birth year', () => {
    assertProperty(descendantTreeArbitrary, (input) => {
      const positions = getPositions(input);
      for (const { children } of buildFamilyGraph(input.warlords, input.relations).families) {
        children.sort((first, second) => positions[first.id].x - positions[second.id].x);
        const birthYears = children.map(({ birthYear }) => birthYear);
        expect(birthYears).toEqual([...birthYears].sort());
      }
    });
  });
});

describe('couples', () => {
  it.each([
    ['six wives', createMarriages('lord', ['a', 'b', 'c', 'd', 'e', 'f'])],
    [
      'two remarried wives among four',
      [
        ...createMarriages('lord', ['a', 'b', 'c', 'd']),
        ...createMarriages('b', ['husbandOfB']),
        ...createMarriages('c', ['husbandOfC']),
      ],
    ],
    [
      'cousins',
      [
        ...createDescents(['lord'], ['son', 'daughter']),
        ...createDescents(['son'], ['groom', 'brother']),
        ...createDescents(['daughter'], ['sister', 'bride']),
        ...createMarriages('groom', ['bride']),
      ],
    ],
    [
      'an uncle and his niece',
      [
        ...createDescents(['lord'], ['father', 'uncle']),
        ...createDescents(['father'], ['niece']),
        ...createMarriages('uncle', ['niece']),
      ],
    ],
  ])('stay together, without a crossing, for %s', (_, relations) => {
    const { nodes } = layoutFamilyTree(createFamilyTreeInput(relations));
    expect(measureCoupleAdjacency(nodes, relations)).toBe(1);
    expect(countStraightLineCrossings(nodes, relations)).toBe(0);
  });

  it('stay together in at least 95% of a large dynasty', () => {
    const input = generateFamilyGraph({ seed: 1, personCount: 400 });
    const adjacency = measureCoupleAdjacency(layoutFamilyTree(input).nodes, input.relations);
    expect(adjacency).toBeGreaterThanOrEqual(0.95);
  });

  it('take different rows when one spouse is an ancestor of the other', () => {
    const { lord, ward } = getPositions(
      createFamilyTreeInput([
        ...createMarriages('lord', ['ward']),
        ...createDescents(['lord'], ['ward'], 'adoptive'),
      ]),
    );
    expect(lord.y).toBeLessThan(ward.y);
  });
});

describe('coordinates', () => {
  it('centre the children under their parents', () => {
    const { father, mother, a, c } = getPositions(
      createFamilyTreeInput([
        ...createMarriages('father', ['mother']),
        ...createDescents(['father', 'mother'], ['a', 'b', 'c']),
      ]),
    );
    expect((a.x + c.x) / 2).toBe((father.x + mother.x) / 2);
  });

  it('put a parent-in-law directly above the spouse', () => {
    const { father, inLaw } = getPositions(
      createFamilyTreeInput([
        ...createDescents(['grandfather'], ['father']),
        ...createDescents(['father'], ['son']),
        ...createDescents(['inLaw'], ['wife']),
        ...createMarriages('son', ['wife']),
      ]),
    );
    expect(inLaw.y).toBe(father.y);
  });

  it('put unconnected people to the right of the root', () => {
    const warlords = [{ id: 'stranger' }, { id: 'root' }];
    const { stranger, root } = getPositions({ rootId: 'root', warlords, relations: [] });
    expect(stranger.x).toBeGreaterThan(root.x);
  });
});

describe('birth order', () => {
  const birthYears = { first: 1530, second: 1532, third: 1534 };
  const siblingIds = Object.keys(birthYears);
  const createInputWithInLaw = (marriedId) =>
    createFamilyTreeInput(
      [
        ...createDescents(['father'], ['third', 'first', 'second']),
        ...createMarriages(marriedId, ['spouse']),
        ...createDescents(['inLaw'], ['spouse']),
      ],
      birthYears,
    );

  it.each(['first', 'third'])('holds when the spouse of the %s child has a parent', (marriedId) => {
    const positions = getPositions(createInputWithInLaw(marriedId));
    expect(sortIdsByX(positions, siblingIds)).toEqual(siblingIds);
  });

  it('holds when an unrelated parent stands between two siblings', () => {
    const input = createFamilyTreeInput(
      [
        ...createMarriages('younger', ['husband']),
        ...createDescents(['father'], ['younger', 'elder']),
        ...createDescents(['younger', 'husband'], ['daughter']),
        ...createMarriages('daughter', ['sonInLaw']),
        ...createDescents(['inLaw'], ['sonInLaw']),
      ],
      { elder: 1534, younger: 1547 },
    );
    expect(sortIdsByX(getPositions(input), ['younger', 'elder'])).toEqual(['elder', 'younger']);
  });

  it('is dropped where it would add a crossing', () => {
    const input = createInputWithInLaw('second');
    expect(countStraightLineCrossings(layoutFamilyTree(input).nodes, input.relations)).toBe(0);
  });
});

describe('unusual input', () => {
  const relations = [...createMarriages('a', ['b']), ...createDescents(['a', 'b'], ['c'])];
  const input = createFamilyTreeInput(relations);

  it.each([
    ['duplicate relations', [...relations, ...createMarriages('b', ['a'])]],
    ['relations to unknown ids', createDescents(['unknown'], ['a'])],
    ['self relations', [...createMarriages('a', ['a']), ...createDescents(['c'], ['c'])]],
    ['a relation that closes a cycle', createDescents(['c'], ['a'])],
  ])('ignores %s', (_, extraRelations) => {
    const layout = layoutFamilyTree({ ...input, relations: [...relations, ...extraRelations] });
    expect(layout).toEqual(layoutFamilyTree(input));
  });

  it('returns no nodes for no warlords', () => {
    expect(layoutFamilyTree({ rootId: 'a', warlords: [], relations: [] }).nodes).toEqual([]);
  });

  it('lays out a line of 3,000 generations', () => {
    const chain = Array.from({ length: 2999 }, (_, index) =>
      createDescents([`${index}`], [`${index + 1}`]),
    );
    const { nodes } = layoutFamilyTree(createFamilyTreeInput(chain.flat()));
    expect(new Set(nodes.map(({ y }) => y)).size).toBe(3000);
  });
});
