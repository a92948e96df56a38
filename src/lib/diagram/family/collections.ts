/** Appends `value` to the array stored under `key`. */
export function appendToGroup<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

export function groupBy<Key, Value>(
  values: readonly Value[],
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  values.forEach((value) => appendToGroup(groups, getKey(value), value));
  return groups;
}

/** Returns `starts` and everything reachable from them, in breadth-first order. */
export function collectReachable<Node>(
  starts: readonly Node[],
  getNeighbours: (node: Node) => readonly Node[],
): Set<Node> {
  const reached = new Set(starts);
  for (const node of reached) {
    for (const neighbour of getNeighbours(node)) reached.add(neighbour);
  }
  return reached;
}
