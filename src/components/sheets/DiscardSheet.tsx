import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  onDiscard: () => void;
  onKeep: () => void;
}

/** Asks before a sheet with unsaved input closes. */
export function DiscardSheet({ onDiscard, onKeep }: DiscardSheetProps): ReactNode {
  const { t } = useLocalization();
  return (
    <ConfirmSheet
      isDestructive
      title={t('editor.discardTitle')}
      message={t('editor.discardMessage')}
      confirmLabel={t('editor.discard')}
      cancelLabel={t('editor.keepEditing')}
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}
