import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DetailLayout } from '@/components/detail/DetailLayout';
import { FactList } from '@/components/detail/FactList';
import { LinkSection } from '@/components/detail/LinkSection';
import { Prose } from '@/components/detail/Prose';
import { TagLinks } from '@/components/detail/TagLinks';
import { EntryOverline } from '@/components/journal/EntryOverline';
import { Text } from '@/components/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { formatDateWithEra } from '@/lib/i18n/describeRecord';
import type { ScreenProps } from '@/lib/navigation/routes';
import { spacing } from '@/theme';

import { PhotoGallery } from './PhotoGallery';
import { useEntryDetail, type EntryDetail } from './useEntryDetail';

function EntryContent({ record: entry, links }: EntryDetail): ReactNode {
  const { t, language } = useLocalization();
  const navigation = useRootNavigation();
  return (
    <>
      <View style={styles.header}>
        <EntryOverline entry={entry} dateFormat="fullWithWeekday" variant="label" />
        <Text variant="headline" role="heading" selectable>
          {entry.title}
        </Text>
      </View>
      <PhotoGallery
        photos={entry.photos}
        onOpen={(photoIndex) =>
          navigation.navigate('PhotoViewer', { entryId: entry.id, photoIndex })
        }
      />
      <Prose text={entry.body} />
      <TagLinks tagIds={entry.tagIds} />
      <FactList facts={[[t('journal.histDate'), formatDateWithEra(entry.histDate, language)]]} />
      <LinkSection title={t('journal.links')} links={links.map((record) => ({ record }))} />
    </>
  );
}

export function JournalEntryDetailScreen({ route }: ScreenProps<'JournalEntryDetail'>): ReactNode {
  const { id } = route.params;
  return (
    <DetailLayout link={{ kind: 'journalEntry', id }} query={useEntryDetail(id)}>
      {(detail) => <EntryContent {...detail} />}
    </DetailLayout>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.xs } });
