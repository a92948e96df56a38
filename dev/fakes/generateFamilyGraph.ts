import type { FamilyRelation, FamilyTreeInput } from '@/lib/diagram/family/types';

import { createRandom } from './createRandom';

interface GeneratorOptions {
  seed: number;
  personCount: number;
  /** Share of marriages whose spouse already belongs to the graph. */
  intermarriageRate?: number;
  /** Share of children who also have an adoptive parent. */
  adoptionRate?: number;
}

interface GeneratedPerson {
  id: string;
  birthYear: number;
  father?: GeneratedPerson;
  isMarried?: boolean;
}

/**
 * Generates a connected dynasty of `personCount` people with several spouses per person,
 * marriages between its branches, parents-in-law, single parents and adoptions.
 */
export function generateFamilyGraph({
  seed,
  personCount,
  intermarriageRate = 0.15,
  adoptionRate = 0.05,
}: GeneratorOptions): FamilyTreeInput {
  const random = createRandom(seed);
  const randomInteger = (min: number, max: number): number =>
    min + Math.floor(random() * (max - min + 1));
  const people: GeneratedPerson[] = [];
  const relations: FamilyRelation[] = [];

  function addPerson(birthYear: number, father?: GeneratedPerson): GeneratedPerson {
    const person = { id: `person-${people.length}`, birthYear, father };
    people.push(person);
    return person;
  }

  function pickPerson(
    isEligible: (person: GeneratedPerson) => boolean,
  ): GeneratedPerson | undefined {
    const candidates = people.filter(isEligible);
    return candidates[randomInteger(0, candidates.length - 1)];
  }

  function addParentChild(parent: GeneratedPerson, child: GeneratedPerson, subtype?: string): void {
    relations.push({ fromId: parent.id, toId: child.id, kind: 'parentChild', subtype });
  }

  function addSpouse(head: GeneratedPerson): GeneratedPerson {
    const relative =
      random() < intermarriageRate
        ? pickPerson(
            ({ isMarried, father, birthYear }) =>
              !isMarried && father !== head.father && Math.abs(birthYear - head.birthYear) < 12,
          )
        : undefined;
    const spouse = relative ?? addPerson(head.birthYear + randomInteger(-3, 8));
    head.isMarried = spouse.isMarried = true;
    relations.push({ fromId: head.id, toId: spouse.id, kind: 'spouse' });
    if (!relative && random() < intermarriageRate) {
      spouse.father = addPerson(spouse.birthYear - randomInteger(20, 35));
      addParentChild(spouse.father, spouse);
    }
    return spouse;
  }

  function addChild(head: GeneratedPerson, spouse?: GeneratedPerson): GeneratedPerson {
    const child = addPerson(head.birthYear + randomInteger(22, 38), head);
    addParentChild(head, child);
    if (spouse) addParentChild(spouse, child);
    const adopter =
      random() < adoptionRate
        ? pickPerson(
            (person) =>
              person !== head &&
              person !== spouse &&
              Math.abs(person.birthYear - head.birthYear) < 10,
          )
        : undefined;
    if (adopter) addParentChild(adopter, child, 'adoptive');
    return child;
  }

  const root = addPerson(1450);
  const heads = [root];
  for (const [index, head] of heads.entries()) {
    if (people.length >= personCount) break;
    const marriageCount = random() < 0.2 ? randomInteger(2, 4) : 1;
    for (let marriage = 0; marriage < marriageCount; marriage++) {
      const spouse = random() < 0.85 ? addSpouse(head) : undefined;
      for (let childCount = randomInteger(1, 4); childCount > 0; childCount--) {
        const child = addChild(head, spouse);
        const isLastHead = index === heads.length - 1;
        if (isLastHead || random() < 0.5) heads.push(child);
      }
    }
  }

  const warlords = people.slice(0, personCount).map(({ id, birthYear }) => ({ id, birthYear }));
  const ids = new Set(warlords.map(({ id }) => id));
  return {
    rootId: root.id,
    warlords,
    relations: relations.filter(({ fromId, toId }) => ids.has(fromId) && ids.has(toId)),
  };
}
