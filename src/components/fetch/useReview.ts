import { useState } from 'react';

import { recordDefinitions } from '@/lib/domain/records/recordDefinitions';
import type { LinkableKind } from '@/lib/domain/records/recordKind';
import {
  buildReview,
  type Review,
  type ReviewChoices,
  type ReviewInput,
} from '@/lib/reference/review/buildReview';
import { NAME_PROPOSAL_ID, type NameScript } from '@/lib/reference/review/proposeFields';

const JAPANESE_CHARACTER = /[\u3040-\u30ff\u3400-\u9fff]/;
const LATIN_WORD = /[a-z]{2}/i;

export interface ReviewControls {
  review: Review;
  setChecked: (rowIds: string[], isChecked: boolean) => void;
  setScript: (script: NameScript) => void;
  toggleSuggestion: (referenceId: string) => void;
}

/** In English, the names follow the script of the form's name, or else that of the query. */
function getInitialScript<Kind extends LinkableKind>(
  { record, content, localization }: ReviewInput<Kind>,
  query: string,
): NameScript {
  const name = recordDefinitions[record.kind].getName(content.values).trim();
  const text = name || query;
  const isRomanized = LATIN_WORD.test(text) && !JAPANESE_CHARACTER.test(text);
  return localization.language === 'en' && isRomanized ? 'romanized' : 'japanese';
}

export function useReview(input: ReviewInput, query: string): ReviewControls {
  const [choices, setChoices] = useState<ReviewChoices>(() => ({
    script: getInitialScript(input, query),
    checkedStates: {},
    rejectedReferenceIds: [],
  }));

  const setChecked = (rowIds: string[], isChecked: boolean): void => {
    const changedStates = Object.fromEntries(rowIds.map((id) => [id, isChecked]));
    setChoices((current) => ({
      ...current,
      checkedStates: { ...current.checkedStates, ...changedStates },
    }));
  };

  return {
    review: buildReview(input, choices),
    setChecked,
    setScript: (script) => {
      setChoices((current) => ({ ...current, script }));
      setChecked([NAME_PROPOSAL_ID], true);
    },
    toggleSuggestion: (referenceId) =>
      setChoices(({ rejectedReferenceIds: ids, ...current }) => ({
        ...current,
        rejectedReferenceIds: ids.includes(referenceId)
          ? ids.filter((id) => id !== referenceId)
          : [...ids, referenceId],
      })),
  };
}
