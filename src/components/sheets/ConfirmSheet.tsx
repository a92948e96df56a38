import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';

import { Button } from '../Button';
import { Text } from '../Text';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
  const { t } = useLocalization();
  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), isDestructive } = props;
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={props.onConfirm}
      />
      <Button label={cancelLabel} variant="neutral" onPress={props.onCancel} />
    </>
  );
  return (
    <Sheet title={title} onClose={props.onCancel} footer={footer}>
      {message !== undefined && (
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      )}
      {props.children}
    </Sheet>
  );
}
