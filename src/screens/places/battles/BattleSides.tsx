import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ExpandableList } from '@/components/lists/ExpandableList';
import { RecordAvatar } from '@/components/records/RecordAvatar';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useLocalization } from '@/hooks/useLocalization';
import { useRecordNavigation } from '@/hooks/useRecordNavigation';
import type { Battle, BattleParticipant } from '@/lib/domain/records/battle';
import type { WarlordSummary } from '@/lib/domain/records/recordSummary';
import { formatAge, joinCaption } from '@/lib/i18n/describeRecord';
import { createStyles, MIN_TOUCH_SIZE, spacing } from '@/theme';

/** Narrower columns, in units of the font scale, have room for the name but not the avatar. */
const MIN_AVATAR_SCREEN_WIDTH = 360;
const INITIAL_PARTICIPANT_COUNT = 10;

interface ParticipantRowProps {
  battle: Battle;
  participant: BattleParticipant;
  warlord: WarlordSummary;
}

function ParticipantRow({ battle, participant, warlord }: ParticipantRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const { openRecord } = useRecordNavigation();
  const { width, fontScale } = useWindowDimensions();
  const laterSide = battle.sides.find(({ id }) => id === participant.defectedToSideId);
  const caption = joinCaption([participant.role, formatAge(warlord, battle.date, t)]);
  return (
    <Touchable onPress={() => openRecord(warlord)} style={styles.participant}>
      {width / fontScale >= MIN_AVATAR_SCREEN_WIDTH && <RecordAvatar record={warlord} size={30} />}
      <View style={styles.texts}>
        <Text variant="name" numberOfLines={3}>
          {warlord.name}
        </Text>
        {caption !== '' && (
          <Text variant="footnote" color="textSecondary">
            {caption}
          </Text>
        )}
        {laterSide && (
          <Text variant="footnoteStrong" color="accent">
            {t('warlords.defection', { side: laterSide.label })}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** A battle's sides next to each other, two to a row. */
export function BattleSides({
  battle,
  warlords,
}: {
  battle: Battle;
  warlords: Map<string, WarlordSummary>;
}): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  if (battle.sides.length === 0) return null;

  const renderParticipant = (participant: BattleParticipant): ReactNode => {
    const warlord = warlords.get(participant.warlordId);
    return (
      warlord && (
        <ParticipantRow
          key={participant.id}
          battle={battle}
          participant={participant}
          warlord={warlord}
        />
      )
    );
  };

  return (
    <Section title={t('battles.sides')}>
      <View style={styles.sides}>
        {battle.sides.map(({ id, label, participants }) => (
          <View key={id} style={styles.side}>
            <ExpandableList
              items={participants}
              initialCount={INITIAL_PARTICIPANT_COUNT}
              renderItem={renderParticipant}
              header={
                <View style={styles.header}>
                  <Text variant="name" role="heading" isCentered>
                    {label}
                  </Text>
                  <Text variant="footnote" color="textSecondary" isCentered>
                    {t('battles.participantCount', { count: participants.length })}
                  </Text>
                </View>
              }
            />
          </View>
        ))}
      </View>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  side: { flexGrow: 1, flexBasis: '40%' },
  header: { padding: spacing.sm, backgroundColor: colors.surfaceMuted },
  participant: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  texts: { flex: 1 },
}));
