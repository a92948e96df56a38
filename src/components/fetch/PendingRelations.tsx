import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEditorContext } from '@/hooks/editor/useEditorContext';
import { useLinkedWarlords } from '@/hooks/editor/useLinkedRecords';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLocalization } from '@/hooks/useLocalization';
import { readDescendantIds } from '@/lib/database/queries/descendants';
import { groupBy } from '@/lib/domain/collections';
import type { Relation } from '@/lib/domain/relation';
import { joinCaption } from '@/lib/i18n/describeRecord';
import { spacing } from '@/theme';

import { Card } from '../Card';
import { Chip, ChipGroup } from '../Chip';
import { FieldError } from '../fields/FieldError';
import { FieldFrame } from '../fields/FieldFrame';
import { Text } from '../Text';

type Role = 'biological' | 'adoptive' | 'spouse' | 'lordVassal';

function getRole({ kind, subtype }: Relation): Role {
  if (kind === 'parentChild') return subtype === 'adoptive' ? 'adoptive' : 'biological';
  return kind === 'spouse' ? 'spouse' : 'lordVassal';
}

/** The fetched parents, spouses and lords that saving the form will link to `warlordId`. */
export function PendingRelations({ warlordId }: { warlordId: string }): ReactNode {
  const { t } = useLocalization();
  const { additions, updateAdditions } = useEditorContext();
  const relations = additions.relations.filter(
    ({ fromId, toId }) => fromId === warlordId || toId === warlordId,
  );
  const getOtherId = ({ fromId, toId }: Relation): string => (fromId === warlordId ? toId : fromId);
  const otherIds = [...new Set(relations.map(getOtherId))];
  const warlords = useLinkedWarlords(otherIds);
  const getName = (relation: Relation): string => warlords.get(getOtherId(relation))?.name ?? '';
  const relationsByRole = groupBy(relations, (relation) => [getRole(relation), relation]);
  const newCount = otherIds.filter((id) => warlords.get(id)?.isNew).length;

  // The review refuses a cycle, but the family tree can change while a draft waits.
  const { data: descendantIds } = useDatabaseQuery(['descendantIds', warlordId], (database) =>
    readDescendantIds(database, warlordId),
  );
  const cyclicRelations = relations.filter(
    ({ kind, fromId }) => kind === 'parentChild' && descendantIds?.has(fromId),
  );

  const removeRelation = (id: string): void =>
    updateAdditions((current) => ({
      ...current,
      relations: current.relations.filter((relation) => relation.id !== id),
    }));

  const renderChip = (relation: Relation): ReactNode => {
    const name = joinCaption([t(`fetch.roles.${getRole(relation)}`), getName(relation)]);
    return (
      <Chip
        key={relation.id}
        label={getName(relation)}
        aria-label={t('common.remove', { name })}
        trailingGlyph={X}
        onPress={() => removeRelation(relation.id)}
      />
    );
  };

  if (relations.length === 0) return null;
  return (
    <FieldFrame label={t('fetch.pendingRelations')} isFetched>
      <Card isFetched style={styles.card}>
        {[...relationsByRole].map(([role, roleRelations]) => (
          <View key={role} style={styles.row}>
            <Text variant="caption" color="textSecondary" style={styles.role}>
              {t(`fetch.roles.${role}`)}
            </Text>
            <View style={styles.names}>
              <ChipGroup>{roleRelations.map(renderChip)}</ChipGroup>
            </View>
          </View>
        ))}
        {newCount > 0 && (
          <Text variant="caption" color="textSecondary" style={styles.note}>
            {t('fetch.pendingNewCount', { count: newCount })}
          </Text>
        )}
      </Card>
      {cyclicRelations.map((relation) => (
        <FieldError key={relation.id} text={t('fetch.cycleMessage', { name: getName(relation) })} />
      ))}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  role: { minWidth: 52, maxWidth: '35%', paddingLeft: spacing.xs, paddingTop: 13 },
  names: { flex: 1 },
  note: { padding: spacing.xs },
});
