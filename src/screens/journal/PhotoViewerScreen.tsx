import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/states/QueryView';
import { Text } from '@/components/Text';
import { useLocalization } from '@/hooks/useLocalization';
import type { JournalEntry } from '@/lib/domain/records/journalEntry';
import type { ScreenProps } from '@/lib/navigation/routes';
import { ColorSchemeContext, spacing } from '@/theme';

import { useEntryDetail } from './useEntryDetail';
import { PhotoActions } from './viewer/PhotoActions';
import { PhotoPager } from './viewer/PhotoPager';
import { ThumbnailStrip } from './viewer/ThumbnailStrip';

const BAR_COLOR = 'rgba(0, 0, 0, 0.72)';

interface PhotoViewerProps {
  entry: JournalEntry;
  initialIndex: number;
  onClose: () => void;
}

function PhotoViewer({ entry, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const [areBarsVisible, setAreBarsVisible] = useState(true);
  const { photos } = entry;
  const photo = photos[index];
  return (
    <>
      <PhotoPager
        photos={photos}
        index={index}
        onIndexChange={setIndex}
        onTap={() => setAreBarsVisible(!areBarsVisible)}
        onDismiss={onClose}
      />
      {areBarsVisible && (
        <>
          <View style={[styles.topBar, { paddingTop: insets.top }]}>
            <IconButton glyph={X} label={t('common.close')} size={24} onPress={onClose} />
            <View style={styles.titles}>
              <Text variant="name" role="heading" numberOfLines={1}>
                {entry.title}
              </Text>
              <Text variant="footnote" color="textSecondary" aria-live="polite">
                {t('journal.photos.position', { number: index + 1, total: photos.length })}
              </Text>
            </View>
            {photo && <PhotoActions photo={photo} />}
          </View>
          {photos.length > 1 && (
            <View style={[styles.bottomBar, { paddingBottom: insets.bottom + spacing.md }]}>
              <ThumbnailStrip photos={photos} index={index} onSelect={setIndex} />
            </View>
          )}
        </>
      )}
    </>
  );
}

/** Dark in both colour schemes, so that nothing competes with the photo. */
export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>): ReactNode {
  const { entryId, photoIndex } = route.params;
  const query = useEntryDetail(entryId);
  // The system's swipe back would take the swipe to the previous photo.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      <View style={styles.screen}>
        <QueryView query={query}>
          {({ record }) => (
            <PhotoViewer
              entry={record}
              initialIndex={photoIndex}
              onClose={() => navigation.goBack()}
            />
          )}
        </QueryView>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: 'black' },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    backgroundColor: BAR_COLOR,
  },
  titles: { flex: 1, padding: spacing.sm },
  bottomBar: { paddingTop: spacing.md, backgroundColor: BAR_COLOR },
});
