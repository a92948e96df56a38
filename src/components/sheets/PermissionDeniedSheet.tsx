import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useServices } from '@/hooks/useServices';

import { ConfirmSheet } from './ConfirmSheet';

interface PermissionDeniedSheetProps {
  title: string;
  message: string;
  onClose: () => void;
}

/** Explains a denied permission, and links to the app's page in the system settings. */
export function PermissionDeniedSheet({
  title,
  message,
  onClose,
}: PermissionDeniedSheetProps): ReactNode {
  const { t } = useLocalization();
  const services = useServices();
  return (
    <ConfirmSheet
      title={title}
      message={message}
      confirmLabel={t('common.openSettings')}
      onConfirm={() => {
        onClose();
        void services.openSystemSettings();
      }}
      onCancel={onClose}
    />
  );
}
