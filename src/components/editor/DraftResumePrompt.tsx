import { useState, type ReactNode } from 'react';

import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRecordNavigation } from '@/hooks/useRecordNavigation';
import { deleteDraft, readDrafts } from '@/lib/database/repositories/drafts';
import type { Draft } from '@/lib/domain/draft';

import { DraftSheet } from './DraftSheet';

/** At launch, offers the latest draft. Older ones are offered when their editor opens. */
export function DraftResumePrompt(): ReactNode {
  const { openEditor } = useRecordNavigation();
  const [isAnswered, setIsAnswered] = useState(false);
  const { data: drafts } = useDatabaseQuery(['draftsAtLaunch'], readDrafts, {
    staleTime: 'static',
    gcTime: 0,
  });
  const discardDraft = useDatabaseMutation<Draft>(deleteDraft, {
    onSuccess: () => setIsAnswered(true),
  });

  const draft = drafts?.[0];
  if (!draft || isAnswered) return null;
  return (
    <DraftSheet
      draft={draft}
      onResume={() => {
        setIsAnswered(true);
        openEditor(draft.kind, { id: draft.recordId ?? undefined, shouldResumeDraft: true });
      }}
      onDiscard={() => discardDraft.mutate(draft)}
      onClose={() => setIsAnswered(true)}
    />
  );
}
