import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import type { Draft } from '@/lib/domain/draft';
import { recordDefinitions } from '@/lib/domain/records/recordDefinitions';
import type { RecordKind } from '@/lib/domain/records/recordKind';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../sheets/Sheet';
import { Text } from '../Text';

interface DraftSheetProps<Kind extends RecordKind> {
  draft: Draft<Kind>;
  /** Whether the record has been changed since the draft began. */
  isOutdated?: boolean;
  onResume: () => void;
  onDiscard: () => void;
  /** Keeps the draft for later. */
  onClose: () => void;
}

export function DraftSheet<Kind extends RecordKind>({
  draft,
  isOutdated,
  onResume,
  onDiscard,
  onClose,
}: DraftSheetProps<Kind>): ReactNode {
  const { t } = useLocalization();
  const name = recordDefinitions[draft.kind].getName(draft.content.values).trim();
  const footer = (
    <>
      <Button label={t('editor.resume')} onPress={onResume} />
      <Button label={t('editor.discardDraft')} variant="plainDestructive" onPress={onDiscard} />
    </>
  );
  return (
    <Sheet title={t('editor.draftTitle')} onClose={onClose} footer={footer}>
      <Text color="textSecondary" numberOfLines={4} isCentered>
        {name ? t('editor.draftMessage', { name }) : t('editor.unnamedDraftMessage')}
      </Text>
      {isOutdated && <Notice message={t('editor.draftOutdated')} />}
    </Sheet>
  );
}
