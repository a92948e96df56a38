import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { MenuRow } from '@/components/MenuRow';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/Text';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useLocalization } from '@/hooks/useLocalization';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import type { DamagedDatabase } from '@/lib/backup/restorePoints/damagedDatabases';
import { deleteDatabaseFile, getDatabasePath } from '@/lib/backup/restorePoints/databaseFiles';
import { formatDateTime } from '@/lib/i18n/formatQuantities';

function DamagedFileSheet(props: { fileName: string; onClose: () => void }): ReactNode {
  const { t } = useLocalization();
  const services = useServices();
  const showToast = useToast();
  const deleteFile = useDatabaseMutation(() => deleteDatabaseFile(services, props.fileName), {
    onSuccess: props.onClose,
  });
  const shareFile = (): void =>
    void services
      .shareFile(
        services.documentFiles.getUri(getDatabasePath(props.fileName)),
        'application/octet-stream',
      )
      .catch(() => showToast({ message: t('backup.errors.unknown') }));

  const footer = (
    <>
      <Button label={t('backup.export.share')} variant="tonal" onPress={shareFile} />
      <Button
        label={t('backup.restore.deleteDamaged')}
        variant="plainDestructive"
        onPress={() => deleteFile.mutate()}
      />
    </>
  );
  return (
    <Sheet title={t('backup.restore.damagedTitle')} onClose={props.onClose} footer={footer}>
      <Text color="textSecondary" isCentered>
        {t('backup.restore.damagedMessage')}
      </Text>
    </Sheet>
  );
}

/** The notebook files that were kept when a restore or an import replaced them. */
export function DamagedFileList({ files }: { files: DamagedDatabase[] }): ReactNode {
  const { t, language } = useLocalization();
  const [selectedName, setSelectedName] = useState<string | null>(null);
  return (
    <FieldFrame label={t('backup.restore.damagedSection')}>
      <Card isDivided>
        {files.map(({ fileName, keptAt }) => (
          <MenuRow
            key={fileName}
            hasChevron
            glyph={FileX}
            label={formatDateTime(keptAt, language)}
            onPress={() => setSelectedName(fileName)}
          />
        ))}
      </Card>
      {selectedName !== null && (
        <DamagedFileSheet fileName={selectedName} onClose={() => setSelectedName(null)} />
      )}
    </FieldFrame>
  );
}
