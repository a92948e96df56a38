import { usePreference } from './usePreference';
import { useTags } from './useTags';

/** A remembered tag filter. It reads as null once its tag has been deleted or merged. */
export function useTagFilter(
  key: 'timelineTagId' | 'journalTagId',
): [string | null, (tagId: string | null) => void] {
  const [tagId, setTagId] = usePreference(key);
  const { data: tags } = useTags();
  const isDeleted = tags !== undefined && !tags.some(({ id }) => id === tagId);
  return [isDeleted ? null : tagId, setTagId];
}
