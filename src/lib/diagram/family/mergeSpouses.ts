import type { FamilyGraph, Person } from './buildFamilyGraph';

/**
 * Partitions the people into groups that share a row. A marriage joins two groups unless one
 * descends from the other, so the graph of groups stays acyclic.
 */
export function mergeSpouses({ people, marriages }: FamilyGraph): Person[][] {
  const groups = new Map(people.map((person) => [person, [person]]));
  const getGroup = (person: Person): Person[] => groups.get(person) ?? [];

  function descendsFrom(descendant: Person[], ancestor: Person[]): boolean {
    if (ancestor.every((person) => person.children.length === 0)) return false;
    const reached = new Set([descendant]);
    for (const group of reached) {
      if (group === ancestor) return true;
      for (const person of group) {
        for (const parent of person.parents) reached.add(getGroup(parent));
      }
    }
    return false;
  }

  for (const [first, second] of marriages) {
    const kept = getGroup(first);
    const absorbed = getGroup(second);
    if (kept === absorbed || descendsFrom(kept, absorbed) || descendsFrom(absorbed, kept)) continue;
    for (const person of absorbed) {
      kept.push(person);
      groups.set(person, kept);
    }
  }
  return [...new Set(groups.values())];
}
