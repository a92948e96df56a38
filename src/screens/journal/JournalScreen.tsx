import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { useLocalization } from '@/hooks/useLocalization';

import { WorkList } from './WorkList';

export function JournalScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Journal')} />
      <WorkList />
    </Screen>
  );
}
