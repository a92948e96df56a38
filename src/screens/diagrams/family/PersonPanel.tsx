import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { RecordPickerSheet } from '@/components/pickers/RecordPickerSheet';
import { RecordAvatar } from '@/components/records/RecordAvatar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useLocalization } from '@/hooks/useLocalization';
import { useRecordNavigation } from '@/hooks/useRecordNavigation';
import type { FamilyCard } from '@/lib/diagram/family/buildFamilyScene';
import { RELATIVE_ROLES, type RelativeRole } from '@/lib/domain/relative';
import { joinCaption } from '@/lib/i18n/describeRecord';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { CanvasPanel } from '../CanvasControls';
import { RelativeSheet, type WarlordChoice } from './RelativeSheet';

interface PersonPanelProps {
  card: FamilyCard;
  onMakeRoot: () => void;
  onRelativeAdded: () => void;
}

/** The menu of the selected card. */
export function PersonPanel({ card, onMakeRoot, onRelativeAdded }: PersonPanelProps): ReactNode {
  const { warlord } = card;
  const { t } = useLocalization();
  const { openRecord } = useRecordNavigation();
  const [pickingRole, setPickingRole] = useState<RelativeRole | null>(null);
  const [picked, setPicked] = useState<{ role: RelativeRole; relative: WarlordChoice } | null>(
    null,
  );
  const describeAction = (role: RelativeRole): string =>
    t(`diagrams.addRelative.${role}`, { name: warlord.name });

  return (
    <CanvasPanel>
      <View style={styles.row}>
        <Touchable
          aria-label={joinCaption([warlord.name, t('diagrams.openDetail')])}
          onPress={() => openRecord(warlord)}
          style={styles.person}
        >
          <RecordAvatar record={warlord} size={30} />
          <Text variant="name" numberOfLines={1} style={styles.name}>
            {warlord.name}
          </Text>
          <Icon glyph={ChevronRight} color="textSecondary" size={18} />
        </Touchable>
        {!card.isRoot && (
          <Chip glyph={LocateFixed} label={t('diagrams.makeRoot')} onPress={onMakeRoot} />
        )}
      </View>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.row, styles.buttons]}
      >
        {RELATIVE_ROLES.map((role) => (
          <Button
            key={role}
            label={t(`diagrams.roles.${role}`)}
            aria-label={describeAction(role)}
            glyph={Plus}
            variant="tonal"
            isCompact
            onPress={() => setPickingRole(role)}
            style={styles.button}
          />
        ))}
      </ScrollView>
      {pickingRole && (
        <RecordPickerSheet
          kinds={['warlord']}
          title={describeAction(pickingRole)}
          onPick={([record], additions) =>
            record && setPicked({ role: pickingRole, relative: { ...record, additions } })
          }
          onClose={() => setPickingRole(null)}
        />
      )}
      {picked && (
        <RelativeSheet
          {...picked}
          person={warlord}
          onAdded={onRelativeAdded}
          onClose={() => setPicked(null)}
        />
      )}
    </CanvasPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.xs },
  person: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
  buttons: { flexGrow: 1, paddingVertical: spacing.xs },
  button: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: 6 },
});
