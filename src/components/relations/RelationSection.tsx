import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { useServices } from '@/hooks/useServices';
import { createIdentity } from '@/lib/domain/fieldSchemas';
import { MAX_YEAR } from '@/lib/domain/histDate';
import type { WarlordSummary } from '@/lib/domain/records/recordSummary';
import { createRelation, type RelationKind } from '@/lib/domain/relation';
import type { RelatedWarlord } from '@/lib/domain/warlordLinks';
import { describeRelation } from '@/lib/i18n/describeRelation';

import { IconButton } from '../IconButton';
import { ExpandableList } from '../lists/ExpandableList';
import { MenuRow } from '../MenuRow';
import { RecordPickerSheet, type RecordPickerProps } from '../pickers/RecordPickerSheet';
import { RecordLinkRow } from '../records/RecordLinkRow';
import { Section } from '../Section';
import { RelationSheet, type RelationDraft } from './RelationSheet';

const KIND_ORDER: RelationKind[] = [
  'parentChild',
  'spouse',
  'lordVassal',
  'alliance',
  'hostility',
  'other',
];

/** Family comes first. Within a kind, the other warlords are in order of birth. */
function compareRelatedWarlords(first: RelatedWarlord, second: RelatedWarlord): number {
  return (
    KIND_ORDER.indexOf(first.relation.kind) - KIND_ORDER.indexOf(second.relation.kind) ||
    (first.warlord.birthDate?.year ?? MAX_YEAR) - (second.warlord.birthDate?.year ?? MAX_YEAR)
  );
}

interface RelationSectionProps {
  warlord: WarlordSummary;
  relatedWarlords: RelatedWarlord[];
}

/** Lists, adds and edits the relations of one warlord. */
export function RelationSection({ warlord, relatedWarlords }: RelationSectionProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { createId } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const [draft, setDraft] = useState<RelationDraft | null>(null);

  const startRelation: RecordPickerProps['onPick'] = ([other], additions) => {
    if (!other) return;
    const ends = { fromId: warlord.id, toId: other.id };
    const relation = createRelation(createIdentity(createId()), { kind: 'lordVassal', ...ends });
    setDraft({ relation, isNew: true, warlords: [warlord, other], additions });
  };

  const renderRow = ({ relation, warlord: other }: RelatedWarlord): ReactNode => (
    <View key={relation.id} style={styles.row}>
      <RecordLinkRow
        isCompact
        record={other}
        caption={describeRelation(relation, other.id, localization)}
        style={styles.link}
      />
      <IconButton
        glyph={Pencil}
        label={t('diagrams.editRelationWith', { name: other.name })}
        color="textSecondary"
        size={18}
        onPress={() => setDraft({ relation, isNew: false, warlords: [warlord, other] })}
      />
    </View>
  );

  return (
    <Section title={t('diagrams.relations')}>
      <ExpandableList
        items={[...relatedWarlords].sort(compareRelatedWarlords)}
        renderItem={renderRow}
        header={
          <MenuRow
            glyph={Plus}
            color="accent"
            label={t('diagrams.addRelation')}
            onPress={() => setIsPicking(true)}
          />
        }
      />
      {isPicking && (
        <RecordPickerSheet
          kinds={['warlord']}
          title={t('diagrams.addRelation')}
          onPick={startRelation}
          onClose={() => setIsPicking(false)}
        />
      )}
      {draft && <RelationSheet draft={draft} onClose={() => setDraft(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1, paddingRight: 0 },
});
