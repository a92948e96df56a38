import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ADD_BUTTON_CLEARANCE, AddButton } from '@/components/AddButton';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import { TabHeader } from '@/components/TabHeader';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLocalization } from '@/hooks/useLocalization';
import { listDiagrams } from '@/lib/database/repositories/diagrams';

import { DiagramCard } from './DiagramCard';
import { NewDiagramSheet } from './NewDiagramSheet';

export function DiagramListScreen(): ReactNode {
  const { t } = useLocalization();
  const query = useDatabaseQuery(['diagrams'], listDiagrams);
  const [isCreating, setIsCreating] = useState(false);
  const startCreating = (): void => setIsCreating(true);

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Diagrams')} />
      <QueryView query={query}>
        {(diagrams) =>
          diagrams.length === 0 ? (
            <EmptyState
              illustration="crests"
              title={t('diagrams.emptyTitle')}
              message={t('diagrams.emptyMessage')}
              actions={[{ label: t('common.add'), glyph: Plus, onPress: startCreating }]}
            />
          ) : (
            <>
              <FlashList
                data={diagrams}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => <DiagramCard key={item.id} diagram={item} />}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.list}
              />
              <AddButton onPress={startCreating} />
            </>
          )
        }
      </QueryView>
      {isCreating && <NewDiagramSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: ADD_BUTTON_CLEARANCE } });
