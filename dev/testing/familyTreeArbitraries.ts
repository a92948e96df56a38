import fc from 'fast-check';

import { VERTICAL_NODE_SIZE, WIDE_NODE_SIZE } from '@/lib/diagram/family/dimensions';
import type { FamilyTreeInput } from '@/lib/diagram/family/types';

import { generateFamilyGraph } from '../fakes/generateFamilyGraph';

/** Realistic graphs with intermarriage and adoption. */
const dynastyArbitrary = fc
  .record({ seed: fc.nat(), personCount: fc.integer({ min: 1, max: 120 }) })
  .map(generateFamilyGraph);

/** Graphs in which every spouse is an outsider without parents, and nobody is adopted. */
export const descendantTreeArbitrary = fc
  .record({ seed: fc.nat(), personCount: fc.integer({ min: 1, max: 80 }) })
  .map((options) => generateFamilyGraph({ ...options, intermarriageRate: 0, adoptionRate: 0 }));

const RANDOM_PERSON_COUNT = 14;
const personIndex = fc.nat(RANDOM_PERSON_COUNT - 1);

/** Any relations without a parent-child cycle, with duplicates and unconnected people. */
const randomGraphArbitrary = fc
  .array(fc.tuple(personIndex, personIndex, fc.constantFrom('spouse', 'biological', 'adoptive')), {
    maxLength: 20,
    size: 'max',
  })
  .map((links): FamilyTreeInput => ({
    rootId: '0',
    warlords: Array.from({ length: RANDOM_PERSON_COUNT }, (_, index) => ({
      id: String(index),
      birthYear: 1500 + ((index * 5) % RANDOM_PERSON_COUNT),
    })),
    relations: links
      .filter(([first, second]) => first !== second)
      .map(([first, second, type]) => ({
        fromId: String(Math.min(first, second)),
        toId: String(Math.max(first, second)),
        ...(type === 'spouse' ? { kind: 'spouse' } : { kind: 'parentChild', subtype: type }),
      })),
  }));

/** A dynasty or a random graph, with either card size. */
export const familyTreeInputArbitrary = fc
  .tuple(
    fc.oneof(dynastyArbitrary, randomGraphArbitrary),
    fc.constantFrom(VERTICAL_NODE_SIZE, WIDE_NODE_SIZE),
  )
  .map(([input, nodeSize]) => ({ ...input, nodeSize }));
