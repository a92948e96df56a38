import User from 'lucide-react-native/icons/user';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';

import { Chip, ChipBar } from '@/components/Chip';
import { RecordPickerSheet } from '@/components/pickers/RecordPickerSheet';
import { TagFilterChip } from '@/components/pickers/TagFilterChip';
import { useLocalization } from '@/hooks/useLocalization';
import type { TimelineKind } from '@/lib/domain/timeline';

import type { TimelineFilters } from './useTimelineFilters';

const KIND_GROUPS = [
  { name: 'battle', kinds: ['battle'] },
  { name: 'event', kinds: ['event'] },
  { name: 'life', kinds: ['birth', 'death'] },
  { name: 'journalEntry', kinds: ['journalEntry'] },
] as const;

function KindChips({ kinds, setKinds }: Pick<TimelineFilters, 'kinds' | 'setKinds'>): ReactNode {
  const { t } = useLocalization();
  const isSelected = (group: readonly TimelineKind[]): boolean =>
    group.every((kind) => kinds.includes(kind));
  const toggleGroup = (group: readonly TimelineKind[]): void =>
    setKinds(
      isSelected(group) ? kinds.filter((kind) => !group.includes(kind)) : [...kinds, ...group],
    );
  return (
    <>
      <Chip label={t('common.all')} isSelected={kinds.length === 0} onPress={() => setKinds([])} />
      {KIND_GROUPS.map((group) => (
        <Chip
          key={group.name}
          label={t(`timeline.filters.${group.name}`)}
          isSelected={isSelected(group.kinds)}
          onPress={() => toggleGroup(group.kinds)}
        />
      ))}
    </>
  );
}

interface TimelineFilterBarProps {
  filters: TimelineFilters;
  hasKindChips: boolean;
}

export function TimelineFilterBar({ filters, hasKindChips }: TimelineFilterBarProps): ReactNode {
  const { t } = useLocalization();
  const [isPickingWarlord, setIsPickingWarlord] = useState(false);
  const title = t('timeline.filterByWarlord');
  return (
    <ChipBar>
      {filters.warlordName === undefined ? (
        <Chip
          glyph={User}
          label={hasKindChips ? undefined : title}
          aria-label={title}
          onPress={() => setIsPickingWarlord(true)}
        />
      ) : (
        <Chip
          isSelected
          label={filters.warlordName}
          trailingGlyph={X}
          onPress={() => filters.setWarlordId(null)}
        />
      )}
      <TagFilterChip tagId={filters.tagId} onChange={filters.setTagId} />
      {hasKindChips && <KindChips kinds={filters.kinds} setKinds={filters.setKinds} />}
      {isPickingWarlord && (
        <RecordPickerSheet
          isCreationDisabled
          kinds={['warlord']}
          title={title}
          onPick={([warlord]) => filters.setWarlordId(warlord?.id ?? null)}
          onClose={() => setIsPickingWarlord(false)}
        />
      )}
    </ChipBar>
  );
}
