import {
  hashKey,
  keepPreviousData,
  replaceEqualDeep,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Database } from '@/lib/database/driver';
import type { ListSection, ListSource } from '@/lib/database/queries/listSource';

import { useDatabase } from './useDatabase';

const PAGE_SIZE = 40;
const PREFETCH_DISTANCE = 10;

/** The outline of a list. While another search loads, `source` is still the previous one. */
export interface PagedList<Row> {
  source: ListSource<Row>;
  sections: ListSection[];
}

function getPageQuery<Row>(
  database: Database,
  source: ListSource<Row>,
  rowIndex: number,
): { queryKey: QueryKey; queryFn: () => Promise<Row[]> } {
  const offset = rowIndex - (rowIndex % PAGE_SIZE);
  return {
    queryKey: [...source.key, offset],
    queryFn: () => source.readRows(database, { offset, limit: PAGE_SIZE }),
  };
}

/** A reload brings a new but equivalent source, for which every row would render again. */
function reusePreviousSource(previousData: unknown, nextData: unknown): unknown {
  const previous = previousData as PagedList<unknown> | undefined;
  const next = nextData as PagedList<unknown>;
  if (!previous || hashKey(previous.source.key) !== hashKey(next.source.key)) return next;
  return replaceEqualDeep(previous, { ...next, source: previous.source });
}

/** Loads the sections together with the first page, so that a list never opens on blank rows. */
export function usePagedList<Row>(source: ListSource<Row>): UseQueryResult<PagedList<Row>> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [...source.key, 'sections'],
    queryFn: async () => {
      const sections = await source.readSections(database);
      if (sections.length > 0) await queryClient.fetchQuery(getPageQuery(database, source, 0));
      return { source, sections };
    },
    placeholderData: keepPreviousData,
    structuralSharing: reusePreviousSource,
  });
}

/** Returns the page query of the row at `rowIndex`, reduced to that row. */
export function usePagedRow<Row>(
  source: ListSource<Row>,
  rowIndex: number,
): { row: Row | undefined; isError: boolean; retry: () => void } {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { data, isError, refetch } = useQuery(getPageQuery(database, source, rowIndex));

  useEffect(() => {
    if ((rowIndex + PREFETCH_DISTANCE) % PAGE_SIZE === 0) {
      void queryClient.prefetchQuery(getPageQuery(database, source, rowIndex + PREFETCH_DISTANCE));
    }
  }, [database, queryClient, source, rowIndex]);

  return { row: data?.[rowIndex % PAGE_SIZE], isError, retry: () => void refetch() };
}
