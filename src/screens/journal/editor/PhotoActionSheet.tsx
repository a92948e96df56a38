import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { ActionSheet } from '@/components/sheets/ActionSheet';
import { useLocalization } from '@/hooks/useLocalization';

interface PhotoActionSheetProps {
  index: number;
  photoCount: number;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** Removes a photo, or moves it for those who cannot drag. */
export function PhotoActionSheet(props: PhotoActionSheetProps): ReactNode {
  const { index, photoCount, onMove, onRemove, onClose } = props;
  const { t } = useLocalization();
  const moveActions = [
    { label: t('journal.photos.makeCover'), glyph: Star, toIndex: 0 },
    { label: t('journal.photos.moveEarlier'), glyph: ArrowLeft, toIndex: index - 1 },
    { label: t('journal.photos.moveLater'), glyph: ArrowRight, toIndex: index + 1 },
  ]
    .filter(({ toIndex }) => toIndex !== index && toIndex >= 0 && toIndex < photoCount)
    .map(({ label, glyph, toIndex }) => ({ label, glyph, onPress: () => onMove(toIndex) }));
  return (
    <ActionSheet
      title={t('journal.photos.position', { number: index + 1, total: photoCount })}
      actions={[
        ...moveActions,
        { label: t('journal.photos.remove'), glyph: Trash, color: 'error', onPress: onRemove },
      ]}
      onClose={onClose}
    />
  );
}
