import type { ReactNode } from 'react';

import type { EditorPrompt } from '@/hooks/editor/useRecordEditor';
import { useLocalization } from '@/hooks/useLocalization';

import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { DeletionImpactList } from './DeletionImpactList';

interface EditorPromptSheetProps {
  prompt: EditorPrompt;
  recordId: string;
  recordName: string;
  onCancel: () => void;
}

export function EditorPromptSheet({
  prompt,
  recordId,
  recordName,
  onCancel,
}: EditorPromptSheetProps): ReactNode {
  const { t } = useLocalization();
  const sheetProps = { isDestructive: true, onConfirm: prompt.confirm, onCancel };
  if (prompt.type === 'delete') {
    return (
      <ConfirmSheet
        {...sheetProps}
        title={t('editor.deleteTitle', { name: recordName })}
        confirmLabel={t('common.delete')}
      >
        <DeletionImpactList recordId={recordId} />
      </ConfirmSheet>
    );
  }
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t(`editor.${prompt.type}Title`)}
      message={t(`editor.${prompt.type}Message`)}
      confirmLabel={t(`editor.${prompt.type}`)}
      cancelLabel={t('editor.keepEditing')}
    />
  );
}
