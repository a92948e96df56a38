import { useState, type ReactNode } from 'react';

import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRecordNavigation } from '@/hooks/useRecordNavigation';
import { useServices } from '@/hooks/useServices';
import { deleteDraft, readDrafts } from '@/lib/database/repositories/drafts';
import type { Draft } from '@/lib/domain/draft';
import { storePendingPhotos } from '@/lib/photos/pickerRequest';

import { DraftSheet } from './DraftSheet';

/** At launch, offers the latest draft. Older ones are offered when their editor opens. */
export function DraftResumePrompt(): ReactNode {
  const services = useServices();
  const { openEditor } = useRecordNavigation();
  const [isAnswered, setIsAnswered] = useState(false);
  const { data: drafts } = useDatabaseQuery(
    ['draftsAtLaunch'],
    async (database) => {
      const storedDrafts = await readDrafts(database);
      // The draft is offered even if the picker that it waited for has failed.
      if (storedDrafts.length > 0) await storePendingPhotos(services).catch(() => undefined);
      return storedDrafts;
    },
    {
      staleTime: 'static',
      gcTime: 0,
    },
  );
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
