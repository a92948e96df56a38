import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { QueryView } from '@/components/states/QueryView';
import { useLocalization } from '@/hooks/useLocalization';
import { buildChronology } from '@/lib/domain/chronology';
import type { ScreenProps } from '@/lib/navigation/routes';
import { spacing } from '@/theme';

import { LifeRow } from './LifeRow';
import { useWarlordDetail, type WarlordDetail } from './useWarlordDetail';

function LifeList({ record, links }: WarlordDetail): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const entries = buildChronology(record, links);
  return (
    <FlashList
      data={entries}
      contentContainerStyle={{ padding: spacing.lg, paddingBottom: bottom + spacing.lg }}
      renderItem={({ item, index }) => (
        <LifeRow warlord={record} entry={item} isLast={index === entries.length - 1} />
      )}
    />
  );
}

export function WarlordLifeScreen({ route }: ScreenProps<'WarlordLife'>): ReactNode {
  const { t } = useLocalization();
  const query = useWarlordDetail(route.params.id);
  const name = query.data?.record.name;
  return (
    <Screen>
      <StackHeader title={name && t('warlords.life.screenTitle', { name })} />
      <QueryView query={query}>{(detail) => <LifeList {...detail} />}</QueryView>
    </Screen>
  );
}
