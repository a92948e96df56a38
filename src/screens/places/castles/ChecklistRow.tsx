import { useMutation } from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDatabase } from '@/hooks/useDatabase';
import { useLocalization } from '@/hooks/useLocalization';
import { useRecordNavigation } from '@/hooks/useRecordNavigation';
import { readNamesakes } from '@/lib/database/queries/namesakes';
import type { CastleSummary } from '@/lib/domain/records/recordSummary';
import { joinCaption } from '@/lib/i18n/describeRecord';
import type { TopCastle } from '@/lib/reference/topCastles';
import { createStyles, spacing } from '@/theme';

import { VisitStamp } from './VisitStamp';

interface ChecklistRowProps {
  topCastle: TopCastle;
  /** The notebook's castle with this number, if it has one. */
  castle: CastleSummary | undefined;
}

export function ChecklistRow({ topCastle, castle }: ChecklistRowProps): ReactNode {
  const styles = useStyles();
  const { t, language } = useLocalization();
  const database = useDatabase();
  const { openRecord, openEditor } = useRecordNavigation();
  const { name, kana, nameEnglish, location, topCastleNumber } = topCastle;

  // A castle that was named by hand has no number yet. Its detail offers this one.
  const { mutate: openNamesakeOrEditor } = useMutation({
    mutationFn: () => readNamesakes(database, 'castle', name),
    onSettled: (namesakes) => {
      const namesake = namesakes?.find(
        (other) => other.name === name && other.topCastleNumber === null,
      );
      if (namesake) openRecord(namesake);
      else openEditor('castle', { name, initialValues: { kana, location, topCastleNumber } });
    },
  });

  return (
    <Touchable
      accessibilityHint={castle ? undefined : t('castles.notInNotebook')}
      onPress={() => (castle ? openRecord(castle) : openNamesakeOrEditor())}
      style={styles.row}
    >
      <Text variant="name" color="textSecondary" isCentered style={styles.number}>
        {topCastleNumber}
      </Text>
      <View style={styles.texts}>
        <Text variant="title">{name}</Text>
        <Text variant="caption" color="textSecondary">
          {joinCaption([language === 'en' && nameEnglish, location])}
        </Text>
      </View>
      {castle && <VisitStamp castle={castle} />}
      <Icon
        glyph={castle ? ChevronRight : Plus}
        color={castle ? 'textSecondary' : 'accent'}
        size={18}
      />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  number: { minWidth: 32 },
  texts: { flex: 1 },
}));
