import { useState, type ReactNode } from 'react';

import { useEditorSeed, type EditorSeed } from '@/hooks/editor/useEditorSeed';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { deleteDraft } from '@/lib/database/repositories/drafts';
import type { RecordKind } from '@/lib/domain/records/recordKind';
import type { EditorParams } from '@/lib/navigation/routes';

import { Screen } from '../Screen';
import { StackHeader } from '../StackHeader';
import { QueryView } from '../states/QueryView';
import { DraftSheet } from './DraftSheet';
import { EditorForm } from './EditorForm';

interface DraftGateProps<Kind extends RecordKind> {
  seed: EditorSeed<Kind>;
  shouldResumeDraft: boolean | undefined;
  children: ReactNode;
}

/** Asks what to do with a stored draft before the form can overwrite it. */
function DraftGate<Kind extends RecordKind>({
  seed,
  shouldResumeDraft,
  children,
}: DraftGateProps<Kind>): ReactNode {
  const navigation = useRootNavigation();
  const [shouldResume, setShouldResume] = useState(shouldResumeDraft);
  const discardDraft = useDatabaseMutation((database) => deleteDraft(database, seed), {
    onSuccess: () => setShouldResume(false),
  });

  if (seed.draft && shouldResume === undefined) {
    return (
      <DraftSheet
        draft={seed.draft}
        isOutdated={seed.draft.isOutdated}
        onResume={() => setShouldResume(true)}
        onDiscard={() => discardDraft.mutate()}
        onClose={() => navigation.goBack()}
      />
    );
  }
  return (
    <EditorForm seed={seed} resumedDraft={shouldResume ? seed.draft : null}>
      {children}
    </EditorForm>
  );
}

interface EditorLayoutProps<Kind extends RecordKind> {
  kind: Kind;
  params: EditorParams<Kind>;
  /** The fields. They reach the form through `useFormContext`. */
  children: ReactNode;
}

/** The frame of every editor: loading, drafts, Save, Cancel, Delete and their questions. */
export function EditorLayout<Kind extends RecordKind>({
  kind,
  params,
  children,
}: EditorLayoutProps<Kind>): ReactNode {
  const query = useEditorSeed(kind, params);
  return (
    <Screen>
      {(query.isError || query.data === null) && <StackHeader />}
      <QueryView query={query}>
        {(seed) => (
          <DraftGate seed={seed} shouldResumeDraft={params.shouldResumeDraft}>
            {children}
          </DraftGate>
        )}
      </QueryView>
    </Screen>
  );
}
