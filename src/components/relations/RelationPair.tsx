import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useLocalization } from '@/hooks/useLocalization';
import { formatCurvePath } from '@/lib/diagram/relationship/curves';
import { isDirectedKind, type Relation } from '@/lib/domain/relation';
import { describeRole } from '@/lib/i18n/describeRelation';
import { spacing } from '@/theme';
import { relationStyles } from '@/theme/relationStyles';

import { StyledLine } from '../diagrams/canvas/StyledLine';
import { IconButton } from '../IconButton';
import { RecordAvatar } from '../records/RecordAvatar';
import { Text } from '../Text';

const CURVE = { start: { x: 2, y: 22 }, control: { x: 36, y: 22 }, end: { x: 70, y: 22 } };
const LINES = [{ curve: CURVE, path: formatCurvePath(CURVE) }];

export interface RelationEnd {
  id: string;
  name: string;
  clan?: string;
}

interface RelationPairProps {
  relation: Pick<Relation, 'kind' | 'fromId' | 'toId'>;
  /** Holds the warlords at both ends. */
  warlords: RelationEnd[];
  onSwap?: () => void;
}

/** The two warlords of a relation, joined by its line. */
export function RelationPair({ relation, warlords, onSwap }: RelationPairProps): ReactNode {
  const { t } = useLocalization();
  const isDirected = isDirectedKind(relation.kind);

  const renderEnd = (id: string): ReactNode => {
    const { name = '', clan } = warlords.find((warlord) => warlord.id === id) ?? {};
    return (
      <View accessible style={styles.end}>
        <RecordAvatar record={{ kind: 'warlord', name, clan }} />
        <Text variant="name" numberOfLines={2} isCentered>
          {name}
        </Text>
        {isDirected && (
          <Text variant="caption" color="textSecondary" isCentered>
            {describeRole(relation, id, t)}
          </Text>
        )}
      </View>
    );
  };

  return (
    <View style={styles.pair}>
      {renderEnd(relation.fromId)}
      <View style={styles.middle}>
        <Svg width={76} height={44}>
          <StyledLine lineStyle={relationStyles[relation.kind]} lines={LINES} />
        </Svg>
        {isDirected && onSwap && (
          <IconButton
            glyph={ArrowLeftRight}
            label={t('diagrams.swapRoles')}
            color="accent"
            onPress={onSwap}
          />
        )}
      </View>
      {renderEnd(relation.toId)}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { minHeight: 90, flexDirection: 'row', gap: spacing.xs },
  end: { flex: 1, alignItems: 'center', gap: 2 },
  middle: { alignItems: 'center' },
});
