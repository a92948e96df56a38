import type { ReactNode } from 'react';

import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLocalization } from '@/hooks/useLocalization';
import { readDeletionImpact, type ImpactCategory } from '@/lib/database/queries/deletionImpact';

import { FactList } from '../detail/FactList';
import { QueryView } from '../states/QueryView';
import { Text } from '../Text';

const MAX_LISTED_NAME_COUNT = 12;

/** Lists the links that deleting a record removes. */
export function DeletionImpactList({ recordId }: { recordId: string }): ReactNode {
  const { t } = useLocalization();
  const query = useDatabaseQuery(['deletionImpact', recordId], (database) =>
    readDeletionImpact(database, recordId),
  );

  const getCategoryLabel = (category: ImpactCategory): string =>
    category === 'alias' || category === 'relation' || category === 'diagram'
      ? t(`editor.linkCategories.${category}`)
      : t(`records.kinds.${category}`);

  const formatNames = (allNames: string[]): string => {
    const names = allNames.slice(0, MAX_LISTED_NAME_COUNT).join(t('common.listSeparator'));
    const count = allNames.length - MAX_LISTED_NAME_COUNT;
    return count > 0 ? t('common.andMore', { names, count }) : names;
  };

  return (
    <QueryView query={query}>
      {({ links, photoCount }) => (
        <>
          {photoCount > 0 && (
            <Text isCentered>{t('editor.deletePhotos', { count: photoCount })}</Text>
          )}
          <Text color="textSecondary" isCentered>
            {t(links.length > 0 ? 'editor.deleteLinks' : 'editor.deleteNoLinks')}
          </Text>
          <FactList
            facts={links.map(({ category, names }) => [
              getCategoryLabel(category),
              formatNames(names),
            ])}
          />
        </>
      )}
    </QueryView>
  );
}
