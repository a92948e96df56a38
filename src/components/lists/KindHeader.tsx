import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import type { ListSection } from '@/lib/database/queries/listSource';
import type { RecordKind } from '@/lib/domain/records/recordKind';
import { joinCaption } from '@/lib/i18n/describeRecord';

import { ListSectionHeader } from './ListSectionHeader';

function KindHeader({ section }: { section: ListSection }): ReactNode {
  const { t } = useLocalization();
  const kindLabel = t(`records.kinds.${section.key as RecordKind}`);
  return <ListSectionHeader title={joinCaption([kindLabel, section.rowCount])} />;
}

/** The section header of a list that is grouped by record kind. */
export function renderKindHeader(section: ListSection): ReactNode {
  return <KindHeader section={section} />;
}
