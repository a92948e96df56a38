import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { IMPORT_MODES } from '@/lib/backup/planImport';
import type { PreparedImport } from '@/lib/backup/prepareImport';
import { formatDateTime } from '@/lib/i18n/formatQuantities';

import { joinTitles } from './describeBackup';
import { ImportSummaryView } from './ImportSummaryView';
import { TaskSheet } from './TaskSheet';
import type { ImportFlow } from './useImportFlow';

interface PreviewSheetProps {
  flow: ImportFlow;
  preparedImport: PreparedImport;
}

function PreviewSheet({ flow, preparedImport }: PreviewSheetProps): ReactNode {
  const { t, language } = useLocalization();
  const { mode, hasNotebook } = flow;
  const { createdAt, missingPhotoTitles, summaries } = preparedImport;
  const footer = (
    <Button
      label={t(`backup.import.confirm.${mode}`)}
      variant={mode === 'replace' ? 'destructive' : 'primary'}
      onPress={flow.confirmImport}
    />
  );
  return (
    <Sheet title={t('backup.import.previewTitle')} onClose={flow.close} footer={footer}>
      <Text variant="callout" color="textSecondary" isCentered>
        {t('backup.import.exportedAt', { date: formatDateTime(new Date(createdAt), language) })}
      </Text>
      {hasNotebook && (
        <SegmentedControl
          options={IMPORT_MODES}
          value={mode}
          getLabel={(option) => t(`backup.import.modes.${option}`)}
          onChange={flow.setMode}
        />
      )}
      <Text variant="callout">{t(`backup.import.modeMessages.${mode}`)}</Text>
      {missingPhotoTitles.length > 0 && (
        <Notice
          message={t('backup.import.missingPhotos', {
            count: missingPhotoTitles.length,
            titles: joinTitles(t, missingPhotoTitles),
          })}
        />
      )}
      <ImportSummaryView summary={summaries[mode]} />
      {hasNotebook && (
        <Text variant="caption" color="textSecondary" isCentered>
          {t('backup.import.restorePointNote')}
        </Text>
      )}
    </Sheet>
  );
}

export function ImportSheets({ flow }: { flow: ImportFlow }): ReactNode {
  const { t } = useLocalization();
  const { preparedImport } = flow;
  return (
    <TaskSheet
      task={flow.task}
      title={t(preparedImport ? 'backup.import.running' : 'backup.import.checking')}
      errorTitle={t('backup.import.failed')}
      retryLabel={t(preparedImport ? 'common.retry' : 'backup.import.chooseAgain')}
      onRetry={preparedImport ? flow.confirmImport : flow.pickBackup}
    >
      {preparedImport && <PreviewSheet flow={flow} preparedImport={preparedImport} />}
    </TaskSheet>
  );
}
