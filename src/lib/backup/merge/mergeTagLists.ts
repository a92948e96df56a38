import { indexById } from '@/lib/domain/collections';
import { getTagKey, type Tag } from '@/lib/domain/tag';

import { isNewer } from './unite';

interface MergedTags {
  /** In an order in which writing them never repeats a name. */
  tags: Tag[];
  /** For each imported tag that was unified with a namesake, the id of that namesake. */
  unifiedIds: Map<string, string>;
}

/** Matches by id, and then by name. A newer name is not applied if another tag has it. */
export function mergeTagLists(localTags: Tag[], importedTags: Tag[]): MergedTags {
  const localTagsById = indexById(localTags);
  const tagsByKey = new Map(localTags.map((tag) => [getTagKey(tag.name), tag]));

  function applyRename(imported: Tag): boolean {
    const local = localTagsById.get(imported.id);
    if (!local || !isNewer(imported, local)) return false;
    const key = getTagKey(imported.name);
    if ((tagsByKey.get(key) ?? local) !== local) return false;
    tagsByKey.delete(getTagKey(local.name));
    tagsByKey.set(key, imported);
    localTagsById.set(imported.id, imported);
    return true;
  }
  // One rename can free the name that another is waiting for.
  let hasRenamed = true;
  while (hasRenamed) hasRenamed = importedTags.map(applyRename).includes(true);

  const unifiedIds = new Map<string, string>();
  for (const tag of importedTags.filter(({ id }) => !localTagsById.has(id))) {
    const namesake = tagsByKey.get(getTagKey(tag.name));
    if (namesake) unifiedIds.set(tag.id, namesake.id);
    else tagsByKey.set(getTagKey(tag.name), tag);
  }
  return { tags: [...tagsByKey.values()], unifiedIds };
}
