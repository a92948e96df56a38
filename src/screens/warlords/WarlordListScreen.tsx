import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import type { ReactNode } from 'react';

import { Chip } from '@/components/Chip';
import { DecadeHeader } from '@/components/lists/DecadeHeader';
import { ListSectionHeader } from '@/components/lists/ListSectionHeader';
import { RecordList } from '@/components/lists/RecordList';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { useLocalization } from '@/hooks/useLocalization';
import { usePreference } from '@/hooks/usePreference';
import type { ListSection } from '@/lib/database/queries/listSource';
import { createRecordListSource } from '@/lib/database/queries/recordList';
import type { WarlordSummary } from '@/lib/domain/records/recordSummary';

import { WarlordRow } from './WarlordRow';

function renderWarlord(warlord: WarlordSummary, searchTerms: string[]): ReactNode {
  return <WarlordRow warlord={warlord} searchTerms={searchTerms} />;
}

function ReadingHeader({ sectionKey }: { sectionKey: string }): ReactNode {
  const { t } = useLocalization();
  return <ListSectionHeader title={sectionKey === '#' ? t('warlords.noReading') : sectionKey} />;
}

/** Decides by the key, because the previous order's rows stay on screen while the next loads. */
function renderSectionHeader({ key }: ListSection): ReactNode {
  return /^\d/.test(key) ? <DecadeHeader sectionKey={key} /> : <ReadingHeader sectionKey={key} />;
}

export function WarlordListScreen(): ReactNode {
  const { t } = useLocalization();
  const [order, setOrder] = usePreference('warlordOrder');
  const nextOrder = order === 'reading' ? 'date' : 'reading';
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Warlords')} />
      <RecordList
        kind="warlord"
        createSource={(searchText) =>
          createRecordListSource({ kind: 'warlord', order, searchText })
        }
        renderRow={renderWarlord}
        renderSectionHeader={renderSectionHeader}
        hasSectionIndex={order === 'reading'}
        emptyState={{
          illustration: 'helmet',
          title: t('warlords.emptyTitle'),
          message: t('warlords.emptyMessage'),
        }}
        searchAccessory={
          <Chip
            glyph={ArrowDownUp}
            label={t(`warlords.orders.${order}`)}
            aria-label={t(`warlords.sortBy.${nextOrder}`)}
            onPress={() => setOrder(nextOrder)}
          />
        }
      />
    </Screen>
  );
}
