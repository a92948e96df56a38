import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { sortAliases, type Alias } from '@/lib/domain/records/warlord';
import { joinCaption } from '@/lib/i18n/describeRecord';
import { createStyles, spacing } from '@/theme';

export function AliasHistory({ aliases }: { aliases: Alias[] }): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  if (aliases.length === 0) return null;
  return (
    <Section title={t('warlords.names')}>
      <Card>
        <View style={styles.grid}>
          {sortAliases(aliases).map(({ id, name, kana, type, fromYear }) => (
            <View key={id} accessible style={styles.cell}>
              {kana !== '' && (
                <Text variant="footnote" color="textSecondary" isCentered>
                  {kana}
                </Text>
              )}
              <Text variant="title" isCentered>
                {name}
              </Text>
              <Text variant="caption" color="textSecondary" isCentered>
                {joinCaption([t(`warlords.aliasTypes.${type}`), fromYear])}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  // The negative margins hide the outer lines of the first row and column under the card's edge.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -1, marginTop: -1 },
  cell: {
    flexGrow: 1,
    minWidth: '33%',
    maxWidth: '100%',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderLeftWidth: 1,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
