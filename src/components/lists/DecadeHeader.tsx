import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { UNDATED_SECTION_KEY } from '@/lib/database/queries/recordList';

import { ListSectionHeader } from './ListSectionHeader';

/** The section header of a record list in date order. */
export function DecadeHeader({ sectionKey }: { sectionKey: string }): ReactNode {
  const { t } = useLocalization();
  const isUndated = sectionKey === UNDATED_SECTION_KEY;
  return (
    <ListSectionHeader
      title={isUndated ? t('records.undated') : t('records.decade', { year: sectionKey })}
    />
  );
}
