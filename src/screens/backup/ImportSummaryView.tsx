import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { ExpandableList } from '@/components/lists/ExpandableList';
import { Text } from '@/components/Text';
import { useLocalization } from '@/hooks/useLocalization';
import type { ChangeCounts, ImportSummary } from '@/lib/backup/summarizeImport';
import { spacing } from '@/theme';

const CHANGE_COLORS = { added: 'alliance', updated: 'warning', removed: 'error' } as const;
const CHANGE_TYPES = ['added', 'updated', 'removed'] as const;

function getCategoryLabel(t: TFunction, category: ChangeCounts['category']): string {
  switch (category) {
    case 'relations':
    case 'diagrams':
    case 'tags':
    case 'photos':
      return t(`backup.import.categories.${category}`);
    default:
      return t(`records.kinds.${category}`);
  }
}

function CountRow({ counts }: { counts: ChangeCounts }): ReactNode {
  const { t } = useLocalization();
  return (
    <View accessible style={[styles.row, styles.countRow]}>
      <Text style={styles.category}>{getCategoryLabel(t, counts.category)}</Text>
      {CHANGE_TYPES.filter((type) => counts[`${type}Count`] > 0).map((type) => (
        <Text key={type} variant="label" color={CHANGE_COLORS[type]}>
          {t(`backup.import.${type}`, { count: counts[`${type}Count`] })}
        </Text>
      ))}
    </View>
  );
}

function TextList({ label, texts }: { label: string; texts: string[] }): ReactNode {
  if (texts.length === 0) return null;
  return (
    <FieldFrame label={label}>
      <ExpandableList
        items={[...texts.entries()]}
        renderItem={([index, text]) => (
          <Text key={index} style={styles.row}>
            {text}
          </Text>
        )}
      />
    </FieldFrame>
  );
}

export function ImportSummaryView({ summary }: { summary: ImportSummary }): ReactNode {
  const { t } = useLocalization();
  return (
    <>
      <Card isDivided>
        {summary.counts.length === 0 && (
          <Text color="textSecondary" style={styles.row}>
            {t('backup.import.noChanges')}
          </Text>
        )}
        {summary.counts.map((counts) => (
          <CountRow key={counts.category} counts={counts} />
        ))}
      </Card>
      <TextList label={t('backup.import.rewritten')} texts={summary.rewrittenNames} />
      <TextList
        label={t('backup.import.skipped')}
        texts={summary.skippedEdges.map((edge) => t('backup.import.skippedEdge', edge))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
  countRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  category: { flexGrow: 1 },
});
