import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { HighlightedText } from '@/components/HighlightedText';
import { EntryOverline } from '@/components/journal/EntryOverline';
import { PhotoImage } from '@/components/journal/PhotoImage';
import { RECORD_GLYPHS } from '@/components/records/recordGlyphs';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useLocalization } from '@/hooks/useLocalization';
import { useRecordNavigation } from '@/hooks/useRecordNavigation';
import type { JournalCard } from '@/lib/database/queries/journalCards';
import { getDisplayFont, radii, spacing } from '@/theme';

import { PhotoLabel } from './PhotoLabel';

const MAX_BADGE_COUNT = 4;
const MOSAIC_GAP = 2;
const CARD_PADDING = 14;

function PhotoMosaic({ entry }: { entry: JournalCard }): ReactNode {
  const { t } = useLocalization();
  const [coverFileName = '', ...sideFileNames] = entry.thumbnailFileNames;
  const hiddenCount = entry.photoCount - entry.thumbnailFileNames.length;
  return (
    <View
      role="img"
      aria-label={t('journal.photos.count', { count: entry.photoCount })}
      style={styles.mosaic}
    >
      <PhotoImage fileName={coverFileName} style={styles.mosaicCover} />
      <View style={styles.mosaicSide}>
        {sideFileNames.map((fileName, index) => (
          <PhotoImage key={index} fileName={fileName} style={styles.fill} />
        ))}
      </View>
      {hiddenCount > 0 && <PhotoLabel text={`+${hiddenCount}`} />}
    </View>
  );
}

function EntryBadges({ entry }: { entry: JournalCard }): ReactNode {
  const badges = [
    ...entry.links.map(({ kind, name }) => ({ label: name, glyph: RECORD_GLYPHS[kind].glyph })),
    ...entry.tagNames.map((name) => ({ label: `#${name}` })),
  ];
  if (badges.length === 0) return null;
  return (
    <View style={styles.badges}>
      {badges.slice(0, MAX_BADGE_COUNT).map((badge, index) => (
        <Badge key={index} {...badge} />
      ))}
      {badges.length > MAX_BADGE_COUNT && <Badge label={`+${badges.length - MAX_BADGE_COUNT}`} />}
    </View>
  );
}

interface EntryCardProps {
  entry: JournalCard;
  searchTerms: string[];
}

/** Several photos make a mosaic above the text; a single one is a thumbnail beside it. */
export function EntryCard({ entry, searchTerms }: EntryCardProps): ReactNode {
  const { openRecord } = useRecordNavigation();
  const [coverFileName] = entry.thumbnailFileNames;
  const hasMosaic = entry.photoCount > 1;
  const highlightMatches = (text: string): ReactNode =>
    searchTerms.length > 0 ? <HighlightedText text={text} terms={searchTerms} /> : text;

  return (
    <Touchable onPress={() => openRecord(entry)} style={styles.target}>
      <Card>
        {hasMosaic && <PhotoMosaic entry={entry} />}
        <View style={styles.content}>
          <View style={styles.texts}>
            <EntryOverline entry={entry} dateFormat="dayInMonth" />
            <Text variant="title" numberOfLines={2} style={getDisplayFont(entry.name)}>
              {highlightMatches(entry.name)}
            </Text>
            {entry.excerpt !== '' && (
              <Text variant="callout" color="textSecondary" numberOfLines={2}>
                {highlightMatches(entry.excerpt)}
              </Text>
            )}
          </View>
          {!hasMosaic && coverFileName !== undefined && (
            <PhotoImage fileName={coverFileName} style={styles.thumbnail} />
          )}
        </View>
        <EntryBadges entry={entry} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  target: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  mosaic: { flexDirection: 'row', gap: MOSAIC_GAP, width: '100%', aspectRatio: 2.1 },
  mosaicCover: { flex: 2 },
  mosaicSide: { flex: 1, gap: MOSAIC_GAP },
  content: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  thumbnail: { width: 72, height: 72, borderRadius: radii.badge },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginTop: -spacing.xs,
    paddingHorizontal: CARD_PADDING,
    paddingBottom: spacing.md,
  },
});
