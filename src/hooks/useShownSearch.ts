import { useMemo, useState } from 'react';

import { parseSearchQuery } from '@/lib/domain/search';

interface ShownSearch {
  text: string;
  terms: string[];
}

/**
 * Returns the search whose results are on screen. It stays the previous one while `query` loads,
 * so that a keystroke does not render the old rows again for the new terms.
 */
export function useShownSearch(
  searchText: string,
  query: { isPlaceholderData: boolean },
): ShownSearch {
  const [text, setText] = useState(searchText);
  if (!query.isPlaceholderData && text !== searchText) setText(searchText);
  return useMemo(() => ({ text, terms: parseSearchQuery(text) }), [text]);
}
