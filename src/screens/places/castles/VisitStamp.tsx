import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { isCastleVisited } from '@/lib/domain/castleProgress';
import type { CastleSummary } from '@/lib/domain/records/recordSummary';
import { describeVisits } from '@/lib/i18n/describeRecord';
import { createStyles, radii } from '@/theme';

/** The word on a castle's own stamp, in either language: "climbed the castle". */
const STAMP_TEXT = '登城';

/** A stamp for a visited castle, or a badge for one on the wish list. */
export function VisitStamp({ castle }: { castle: CastleSummary }): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  if (!isCastleVisited(castle)) {
    return castle.isOnWishList && <Badge label={t('records.wishList')} />;
  }
  return (
    <View accessible role="img" aria-label={describeVisits(castle, t)} style={styles.stamp}>
      <Text variant="name" color="accent" allowFontScaling={false} style={styles.word}>
        {STAMP_TEXT}
      </Text>
      {castle.visitCount > 0 ? (
        <Text variant="name" color="accent" allowFontScaling={false} style={styles.count}>
          {t('records.visitStampCount', { count: castle.visitCount })}
        </Text>
      ) : (
        <Icon glyph={Check} color="accent" size={12} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  stamp: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    transform: [{ rotate: '-10deg' }],
  },
  word: { fontSize: 14, lineHeight: 18 },
  count: { fontSize: 11, lineHeight: 13 },
}));
