import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';

import { EmptyState } from '../states/EmptyState';

interface NoResultsProps {
  searchText?: string;
  onClearSearch?: () => void;
  onClearFilters?: () => void;
  /** Adds a record named `searchText`. */
  onAdd?: () => void;
}

export function NoResults({
  searchText = '',
  onClearSearch,
  onClearFilters,
  onAdd,
}: NoResultsProps): ReactNode {
  const { t } = useLocalization();
  const clearFilters = onClearFilters && {
    label: t('common.clearFilters'),
    onPress: onClearFilters,
  };
  if (searchText === '') {
    return <EmptyState title={t('common.noFilterResultsTitle')} actions={[clearFilters]} />;
  }
  return (
    <EmptyState
      title={t('common.noResultsTitle', { text: searchText })}
      message={t('common.noResultsMessage')}
      actions={[
        clearFilters,
        onAdd && { label: t('common.addNamed', { name: searchText }), glyph: Plus, onPress: onAdd },
        onClearSearch && {
          label: t('common.clearSearch'),
          variant: 'plain',
          onPress: onClearSearch,
        },
      ]}
    />
  );
}
