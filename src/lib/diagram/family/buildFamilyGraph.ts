import { appendToGroup } from './collections';
import type { FamilyRelation, FamilyTreeInput } from './types';

export interface Person {
  id: string;
  birthYear: number | undefined;
  parents: Person[];
  children: Person[];
  spouses: Person[];
}

/** A married couple or a single parent, with their biological or their adopted children. */
export interface Family {
  key: string;
  parents: [Person] | [Person, Person];
  isAdoptive: boolean;
  children: Person[];
}

export interface FamilyGraph {
  people: Person[];
  marriages: [Person, Person][];
  families: Family[];
}

/**
 * Links `warlords` by `relations`. Ignores duplicates, self relations, relations to unknown ids,
 * and the parent-child relations that close a cycle.
 */
export function buildFamilyGraph(
  warlords: FamilyTreeInput['warlords'],
  relations: readonly FamilyRelation[],
): FamilyGraph {
  const peopleById = new Map<string, Person>();
  for (const { id, birthYear } of warlords) {
    peopleById.set(id, { id, birthYear, parents: [], children: [], spouses: [] });
  }

  const marriages: [Person, Person][] = [];
  const adoptiveParents = new Map<Person, Person[]>();
  for (const relation of relations) {
    const from = peopleById.get(relation.fromId);
    const to = peopleById.get(relation.toId);
    if (!from || !to || from === to) continue;
    if (relation.kind === 'spouse' && !from.spouses.includes(to)) {
      from.spouses.push(to);
      to.spouses.push(from);
      marriages.push([from, to]);
    } else if (relation.kind === 'parentChild' && !to.parents.includes(from)) {
      from.children.push(to);
      to.parents.push(from);
      if (relation.subtype === 'adoptive') appendToGroup(adoptiveParents, to, from);
    }
  }

  const people = [...peopleById.values()];
  removeBackEdges(people);
  return { people, marriages, families: groupFamilies(people, adoptiveParents) };
}

/** Makes the parent-child graph acyclic by depth-first search. */
function removeBackEdges(people: Person[]): void {
  const visited = new Set<Person>();
  const onPath = new Set<Person>();
  const stack = [...people].reverse();
  for (let person = stack.pop(); person; person = stack.pop()) {
    if (visited.has(person)) {
      onPath.delete(person);
      continue;
    }
    visited.add(person);
    onPath.add(person);
    for (const child of person.children.filter((candidate) => onPath.has(candidate))) {
      person.children.splice(person.children.indexOf(child), 1);
      child.parents.splice(child.parents.indexOf(person), 1);
    }
    // The second pop of `person` follows all its descendants and ends its time on the path.
    stack.push(person, ...person.children.filter((child) => !visited.has(child)));
  }
}

function groupFamilies(people: Person[], adoptiveParents: Map<Person, Person[]>): Family[] {
  const families = new Map<string, Family>();
  for (const child of people) {
    const adopters = adoptiveParents.get(child) ?? [];
    const unassigned = new Set(child.parents);
    for (const parent of unassigned) {
      unassigned.delete(parent);
      const isAdoptive = adopters.includes(parent);
      const spouse = parent.spouses.find(
        (candidate) => unassigned.has(candidate) && adopters.includes(candidate) === isAdoptive,
      );
      if (spouse) unassigned.delete(spouse);

      const parents: Family['parents'] = spouse ? [parent, spouse] : [parent];
      const key = JSON.stringify([isAdoptive, ...parents.map(({ id }) => id).sort()]);
      const family = families.get(key) ?? { key, parents, isAdoptive, children: [] };
      family.children.push(child);
      families.set(key, family);
    }
  }
  return [...families.values()];
}
