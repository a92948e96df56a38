import type { Block, Vertex } from './layeredGraph';

function compareKeys(first: Vertex, second: Vertex): number {
  return first.sortKey - second.sortKey;
}

/**
 * Orders the members of `block` by `sortKey` as far as the marriages allow. The member with most
 * spouses stands between them. A spouse who has further spouses goes to the outside, followed by
 * those, so that only co-spouses separate a couple.
 */
export function arrangeSpouses(block: Block): void {
  if (block.members.length <= 2) {
    block.members = [...block.members].sort(compareKeys);
    return;
  }

  const hub = block.members.reduce((best, member) =>
    member.spouses.length > best.spouses.length ? member : best,
  );
  const spouses = [...hub.spouses].sort(compareKeys);
  const remarried = spouses.filter((spouse) => spouse.spouses.length > 1);
  const marriedOnce = spouses.filter((spouse) => spouse.spouses.length === 1);

  // Each side has room for one remarried spouse without separating a couple.
  const isLeftHeavy = remarried.every((spouse) => spouses.indexOf(spouse) < spouses.length / 2);
  const leftCount = (isLeftHeavy ? Math.ceil : Math.floor)(remarried.length / 2);
  const ordered = [...remarried.slice(0, leftCount), ...marriedOnce, ...remarried.slice(leftCount)];
  const hubIndex = Math.floor(ordered.length / 2);

  const visited = new Set([hub, ...spouses]);
  function expandOutwards(side: Vertex[], direction: 1 | -1): Vertex[] {
    const members: Vertex[] = [];
    const stack = [...side].reverse();
    for (let member = stack.pop(); member; member = stack.pop()) {
      members.push(member);
      if (member.spouses.length === 1) continue;
      const outer = member.spouses.filter((spouse) => !visited.has(spouse));
      for (const spouse of outer) visited.add(spouse);
      outer.sort((a, b) => b.spouses.length - a.spouses.length || direction * compareKeys(b, a));
      stack.push(...outer);
    }
    return members;
  }
  const left = expandOutwards(ordered.slice(0, hubIndex).reverse(), -1).reverse();
  block.members = [...left, hub, ...expandOutwards(ordered.slice(hubIndex), 1)];
}
