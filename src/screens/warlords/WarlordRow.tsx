import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RecordLinkRow } from '@/components/records/RecordLinkRow';
import { Text } from '@/components/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { formatLifespan } from '@/lib/domain/formatHistDate';
import type { WarlordSummary } from '@/lib/domain/records/recordSummary';
import { spacing } from '@/theme';

/** Below this width, in units of the font scale, the years go under the name. */
const MIN_TWO_COLUMN_WIDTH = 340;

interface WarlordRowProps {
  warlord: WarlordSummary;
  searchTerms: string[];
}

export function WarlordRow({ warlord, searchTerms }: WarlordRowProps): ReactNode {
  const { language } = useLocalization();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  const facts = (
    <View style={styles.facts}>
      <Text variant="callout">
        {formatLifespan(warlord.birthDate, warlord.deathDate, language)}
      </Text>
      {warlord.clan !== '' && (
        <Text variant="footnote" color="textSecondary" numberOfLines={1}>
          {warlord.clan}
        </Text>
      )}
    </View>
  );
  return (
    <RecordLinkRow
      record={warlord}
      overline={warlord.kana}
      searchTerms={searchTerms}
      caption={hasTwoColumns ? '' : undefined}
      trailing={hasTwoColumns && facts}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  // The section index lies along the right edge.
  row: { paddingRight: spacing.md },
  facts: { maxWidth: '40%', alignItems: 'flex-end' },
});
