import { useQuery } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { Card } from '@/components/Card';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { MenuRow } from '@/components/MenuRow';
import { Text } from '@/components/Text';
import { useLastExportText } from '@/hooks/useLastExportText';
import { useLocalization } from '@/hooks/useLocalization';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';
import { measureStorage } from '@/lib/backup/storage';
import { formatByteCount } from '@/lib/i18n/formatQuantities';

import { DeleteAllSheet } from './DeleteAllSheet';

export function DataSettings(): ReactNode {
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  const services = useServices();
  const lastExportText = useLastExportText();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const { data: byteCount } = useQuery({
    queryKey: ['storageUsed'],
    queryFn: () => measureStorage(services),
  });

  return (
    <>
      <FieldFrame label={t('backup.dataSection')}>
        <Card isDivided>
          <MenuRow
            hasChevron
            glyph={Archive}
            label={t('backup.settingsRow')}
            caption={lastExportText}
            onPress={() => navigation.navigate('Backup')}
          />
          <MenuRow
            hasChevron
            glyph={RotateCcw}
            label={t('backup.restore.title')}
            caption={t('backup.restore.caption')}
            onPress={() => navigation.navigate('RestorePoints')}
          />
        </Card>
        <Text variant="caption" color="textSecondary">
          {t('backup.storageUsed', {
            size: byteCount === undefined ? '…' : formatByteCount(byteCount),
          })}
        </Text>
      </FieldFrame>
      <Card>
        <MenuRow
          glyph={Trash}
          color="error"
          label={t('backup.deleteAll.action')}
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      </Card>
      {isDeleteSheetOpen && (
        <DeleteAllSheet
          onClose={() => setIsDeleteSheetOpen(false)}
          onExport={() => {
            setIsDeleteSheetOpen(false);
            navigation.navigate('Backup', { shouldStartExport: true });
          }}
        />
      )}
    </>
  );
}
