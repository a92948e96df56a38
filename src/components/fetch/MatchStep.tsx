import { useQuery } from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import type { SearchText } from '@/hooks/useSearchText';
import { useServices } from '@/hooks/useServices';
import type { LinkableKind } from '@/lib/domain/records/recordKind';
import { parseSearchQuery } from '@/lib/domain/search';
import { summarizeReference } from '@/lib/reference/definitions/referenceDefinitions';
import type { ReferenceRecord } from '@/lib/reference/entries';
import { requestMatches } from '@/lib/reference/requests';
import { spacing } from '@/theme';

import { Icon } from '../Icon';
import { RecordRow } from '../records/RecordRow';
import { SearchField } from '../SearchField';
import { EmptyState } from '../states/EmptyState';
import { RequestView } from './RequestView';

interface MatchListProps {
  kind: LinkableKind;
  query: string;
  onPick: (record: ReferenceRecord) => void;
  onClose: () => void;
}

function MatchList({ kind, query, onPick, onClose }: MatchListProps): ReactNode {
  const { t, language } = useLocalization();
  const services = useServices();
  const request = useQuery<ReferenceRecord[]>({
    queryKey: ['referenceMatches', kind, query],
    queryFn: () => requestMatches(services, kind, query),
    // The previous matches stay while the user types, but "no match" must be about this query.
    placeholderData: (previous) => (previous?.length ? previous : undefined),
    gcTime: 0,
  });
  const searchTerms = parseSearchQuery(query);

  const renderMatch = (record: ReferenceRecord): ReactNode => (
    <RecordRow
      key={record.entry.id}
      record={summarizeReference(record)}
      overline={language === 'ja' ? record.entry.kana : record.entry.nameEnglish}
      searchTerms={searchTerms}
      trailing={<Icon glyph={ChevronRight} color="textSecondary" size={18} />}
      onPress={() => {
        Keyboard.dismiss();
        onPick(record);
      }}
    />
  );

  return (
    <RequestView request={request} onClose={onClose}>
      {(matches) =>
        matches.length > 0 ? (
          <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
            {matches.map(renderMatch)}
          </ScrollView>
        ) : (
          <EmptyState
            title={t('fetch.noMatch')}
            message={t('fetch.noMatchMessage')}
            actions={[{ label: t('fetch.enterByHand'), onPress: onClose }]}
          />
        )
      }
    </RequestView>
  );
}

type MatchStepProps = Omit<MatchListProps, 'query'> & { searchText: SearchText };

/** The first step of the Fetch sheet: an editable query and its matches. */
export function MatchStep({ searchText, ...props }: MatchStepProps): ReactNode {
  const { t } = useLocalization();
  const { kind } = props;
  const { text, debouncedText, setText } = searchText;
  return (
    <>
      <SearchField
        placeholder={t(
          kind === 'work' ? 'fetch.workPlaceholder' : `records.searchPlaceholders.${kind}`,
        )}
        autoFocus={text === ''}
        value={text}
        onChangeText={setText}
        style={styles.searchField}
      />
      {debouncedText === '' ? (
        <EmptyState
          title={t('fetch.emptyQueryTitle')}
          message={t(`fetch.emptyQueryMessages.${kind}`)}
        />
      ) : (
        <MatchList {...props} query={debouncedText} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ searchField: { marginHorizontal: spacing.lg } });
