import { useMemo, type ReactNode } from 'react';

import { HighlightedText } from '@/components/HighlightedText';
import { RecordLinkRow } from '@/components/records/RecordLinkRow';
import type { SearchResult } from '@/lib/database/queries/globalSearch';
import { buildExcerpt, matchesSearchTerms } from '@/lib/domain/search';

/** Returns the passage that explains a match which the name and reading do not. */
function findExcerpt({ record, texts }: SearchResult, terms: string[]): string | null {
  const otherTerms = terms.filter(
    (term) => !matchesSearchTerms([record.name, record.kana], [term]),
  );
  if (otherTerms.length === 0) return null;
  for (const text of texts) {
    const excerpt = buildExcerpt(text, otherTerms);
    if (excerpt !== null) return excerpt;
  }
  return null;
}

export function SearchResultRow({
  result,
  terms,
}: {
  result: SearchResult;
  terms: string[];
}): ReactNode {
  const { record } = result;
  const excerpt = useMemo(() => findExcerpt(result, terms), [result, terms]);
  return (
    <RecordLinkRow
      record={record}
      overline={record.kana && <HighlightedText text={record.kana} terms={terms} />}
      title={<HighlightedText text={record.name} terms={terms} />}
      caption={excerpt && <HighlightedText text={excerpt} terms={terms} />}
    />
  );
}
