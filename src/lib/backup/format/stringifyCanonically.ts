import type { BatchRunner } from '../progress';

function sortKeys(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(sortKeys);
  const sortedObject: Record<string, unknown> = {};
  for (const key of Object.keys(value).sort()) {
    sortedObject[key] = sortKeys((value as Record<string, unknown>)[key]);
  }
  return sortedObject;
}

/** The number of items in the lists that are direct properties of `content`. */
export function countListItems(content: object): number {
  return Object.values(content).reduce<number>(
    (total, value) => total + (Array.isArray(value) ? value.length : 0),
    0,
  );
}

/**
 * Serializes with sorted keys and no white space, so that a checksum of the result survives a
 * change of indentation, line endings, escapes or key order.
 */
export async function stringifyCanonically(
  content: Record<string, unknown>,
  runBatches: BatchRunner,
): Promise<string> {
  async function stringifyList(items: unknown[]): Promise<string> {
    const texts: string[] = [];
    await runBatches(items, (batch) => texts.push(JSON.stringify(sortKeys(batch)).slice(1, -1)));
    return `[${texts.join(',')}]`;
  }

  const members: string[] = [];
  for (const key of Object.keys(content).sort()) {
    const value = content[key];
    const text = Array.isArray(value)
      ? await stringifyList(value)
      : JSON.stringify(sortKeys(value));
    members.push(`${JSON.stringify(key)}:${text}`);
  }
  return `{${members.join(',')}}`;
}
