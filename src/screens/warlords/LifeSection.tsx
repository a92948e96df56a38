import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/Section';
import { useLocalization } from '@/hooks/useLocalization';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { buildChronology } from '@/lib/domain/chronology';
import type { Warlord } from '@/lib/domain/records/warlord';
import type { WarlordLinks } from '@/lib/domain/warlordLinks';

import { LifeRow } from './LifeRow';

const PREVIEW_COUNT = 6;

export function LifeSection({
  warlord,
  links,
}: {
  warlord: Warlord;
  links: WarlordLinks;
}): ReactNode {
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  const entries = buildChronology(warlord, links);
  if (entries.length === 0) return null;

  const seeAllAction = {
    label: t('common.seeAll', { count: entries.length }),
    onPress: () => navigation.push('WarlordLife', { id: warlord.id }),
  };
  return (
    <Section
      title={t('warlords.life.title')}
      action={entries.length > PREVIEW_COUNT ? seeAllAction : undefined}
    >
      <View>
        {entries.slice(0, PREVIEW_COUNT).map((entry, index) => (
          <LifeRow
            key={index}
            warlord={warlord}
            entry={entry}
            isLast={index === entries.length - 1}
          />
        ))}
      </View>
    </Section>
  );
}
