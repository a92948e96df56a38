import { useQueryClient } from '@tanstack/react-query';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Checkbox } from '@/components/Checkbox';
import { MenuRow } from '@/components/MenuRow';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/Text';
import { refreshQueries, useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useLastExportText } from '@/hooks/useLastExportText';
import { useLocalization } from '@/hooks/useLocalization';
import { usePreference } from '@/hooks/usePreference';
import { useReloadNotebook } from '@/hooks/useReloadNotebook';
import { useServices } from '@/hooks/useServices';
import { deleteAllData } from '@/lib/backup/deleteAllData';

interface DeleteAllSheetProps {
  onExport: () => void;
  onClose: () => void;
}

export function DeleteAllSheet({ onExport, onClose }: DeleteAllSheetProps): ReactNode {
  const { t } = useLocalization();
  const services = useServices();
  const reloadNotebook = useReloadNotebook();
  const lastExportText = useLastExportText();
  const [, setLastExportAt] = usePreference('lastExportAt');
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const queryClient = useQueryClient();
  const deletion = useDatabaseMutation((database) => deleteAllData(services, database), {
    onSuccess: () => {
      setLastExportAt(null);
      services.playHaptic('impact');
      reloadNotebook(t('backup.deleteAll.done'));
    },
    // The rows may be gone although a file is not.
    onError: () => void refreshQueries(queryClient),
  });
  const closeIfIdle = deletion.isPending ? () => undefined : onClose;

  const footer = (
    <>
      <Button
        label={t('backup.deleteAll.confirm')}
        variant="destructive"
        disabled={!isAcknowledged || deletion.isPending}
        onPress={() => deletion.mutate()}
      />
      <Button
        label={t('common.cancel')}
        variant="neutral"
        disabled={deletion.isPending}
        onPress={onClose}
      />
    </>
  );
  return (
    <Sheet title={t('backup.deleteAll.title')} onClose={closeIfIdle} footer={footer}>
      {deletion.isError && <Notice isError message={t('backup.deleteAll.failed')} />}
      <Text color="textSecondary" isCentered>
        {t('backup.deleteAll.message')}
      </Text>
      <Card>
        <MenuRow
          hasChevron
          glyph={Upload}
          color="accent"
          label={t('backup.deleteAll.exportFirst')}
          caption={lastExportText}
          onPress={onExport}
        />
      </Card>
      <Checkbox
        label={t('backup.deleteAll.acknowledge')}
        isChecked={isAcknowledged}
        onChange={setIsAcknowledged}
      />
    </Sheet>
  );
}
