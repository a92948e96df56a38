import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Illustration } from '@/components/illustrations/Illustration';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { useDatabase } from '@/hooks/useDatabase';
import { useLastExportText } from '@/hooks/useLastExportText';
import { useLocalization } from '@/hooks/useLocalization';
import type { ScreenProps } from '@/lib/navigation/routes';
import { spacing } from '@/theme';

import { ExportSheets } from './ExportSheets';
import { ImportSheets } from './ImportSheets';
import { useExportFlow } from './useExportFlow';
import { useImportFlow } from './useImportFlow';

export function BackupScreen({ route }: ScreenProps<'Backup'>): ReactNode {
  const { t } = useLocalization();
  const lastExportText = useLastExportText();
  const exportFlow = useExportFlow();
  const importFlow = useImportFlow(useDatabase());

  const shouldStartExport = route.params?.shouldStartExport;
  const startExport = useEffectEvent(() => exportFlow.startExport());
  useEffect(() => {
    if (shouldStartExport) startExport();
  }, [shouldStartExport]);

  return (
    <Screen>
      <StackHeader title={t('backup.title')} />
      <ScreenScrollView>
        <View style={styles.introduction}>
          <Illustration name="handScroll" />
          <Text variant="headline" role="heading" isCentered>
            {t('backup.export.headline')}
          </Text>
          <Text color="textSecondary" isCentered>
            {t('backup.export.message')}
          </Text>
        </View>
        <View style={styles.exportAction}>
          <Button
            label={t('backup.export.action')}
            glyph={Upload}
            onPress={exportFlow.startExport}
          />
          <Text variant="caption" color="textSecondary" isCentered>
            {lastExportText}
          </Text>
        </View>
        <Card style={styles.importCard}>
          <Text variant="title" role="heading">
            {t('backup.import.title')}
          </Text>
          <Text variant="callout" color="textSecondary">
            {t('backup.import.message')}
          </Text>
          <Button
            label={t('backup.import.action')}
            glyph={Download}
            variant="tonal"
            onPress={importFlow.pickBackup}
            style={styles.importButton}
          />
        </Card>
      </ScreenScrollView>
      <ExportSheets flow={exportFlow} />
      <ImportSheets flow={importFlow} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.sm },
  exportAction: { gap: spacing.sm },
  importCard: { gap: spacing.sm, marginTop: spacing.sm, padding: spacing.lg },
  importButton: { marginTop: spacing.xs },
});
