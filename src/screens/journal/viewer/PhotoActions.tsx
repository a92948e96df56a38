import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { PermissionDeniedSheet } from '@/components/sheets/PermissionDeniedSheet';
import { useLocalization } from '@/hooks/useLocalization';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { isDiskFullError } from '@/lib/database/isDiskFullError';
import type { Photo } from '@/lib/domain/records/journalEntry';

export function PhotoActions({ photo }: { photo: Photo }): ReactNode {
  const { t } = useLocalization();
  const { shareFile, saveToPhotoLibrary } = useServices();
  const showToast = useToast();
  const uri = usePhotoUri(photo.fileName);

  const sharing = useMutation({
    mutationFn: () => shareFile(uri, 'image/jpeg'),
    onError: () => showToast({ message: t('journal.viewer.shareError') }),
  });
  const saving = useMutation({
    mutationFn: () => saveToPhotoLibrary(uri),
    onSuccess: (result) => {
      if (result === 'saved') showToast({ message: t('journal.viewer.saved') });
    },
    onError: (error) =>
      showToast({
        message: t(isDiskFullError(error) ? 'common.diskFull' : 'journal.viewer.saveError'),
      }),
  });

  return (
    <>
      <IconButton
        label={t('journal.viewer.share')}
        glyph={Share}
        disabled={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
      <IconButton
        label={t('journal.viewer.save')}
        glyph={Download}
        disabled={saving.isPending}
        onPress={() => saving.mutate()}
      />
      {saving.data === 'permissionDenied' && (
        <PermissionDeniedSheet
          title={t('journal.photos.deniedTitles.library')}
          message={t('journal.viewer.deniedMessage')}
          onClose={saving.reset}
        />
      )}
    </>
  );
}
