import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePreference } from '@/hooks/usePreference';
import { useTagFilter } from '@/hooks/useTagFilter';
import type { TimelineQuery } from '@/lib/database/queries/timeline';
import { readSummaries } from '@/lib/database/repositories/records';
import type { TimelineKind } from '@/lib/domain/timeline';

export interface TimelineFilters extends TimelineQuery {
  warlordName: string | undefined;
  setKinds: (kinds: TimelineKind[]) => void;
  setTagId: (tagId: string | null) => void;
  setWarlordId: (warlordId: string | null) => void;
  clearFilters: () => void;
}

/** The remembered filters. A filter by a tag or a warlord that has been deleted reads as null. */
export function useTimelineFilters(): TimelineFilters {
  const [kinds, setKinds] = usePreference('timelineKinds');
  const [tagId, setTagId] = useTagFilter('timelineTagId');
  const [warlordId, setWarlordId] = usePreference('timelineWarlordId');
  const { data: warlords } = useDatabaseQuery(['timelineWarlord', warlordId], (database) =>
    readSummaries(database, warlordId ? [{ kind: 'warlord', id: warlordId }] : []),
  );
  return {
    kinds,
    tagId,
    warlordId: warlords?.length === 0 ? null : warlordId,
    warlordName: warlords?.[0]?.name,
    setKinds,
    setTagId,
    setWarlordId,
    clearFilters: () => {
      setKinds([]);
      setTagId(null);
      setWarlordId(null);
    },
  };
}
