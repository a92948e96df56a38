import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { PhotoImage } from '@/components/journal/PhotoImage';
import { Touchable } from '@/components/Touchable';
import { useLocalization } from '@/hooks/useLocalization';
import type { Photo } from '@/lib/domain/records/journalEntry';
import { createStyles, radii, spacing } from '@/theme';

const TILE_SIZE = 52;

interface ThumbnailStripProps {
  photos: Photo[];
  index: number;
  onSelect: (index: number) => void;
}

/** Jumps to a photo, and is how a screen reader pages. It keeps the current one in view. */
export function ThumbnailStrip({ photos, index, onSelect }: ThumbnailStripProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const { width } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    const tileCenter = spacing.lg + (index + 0.5) * TILE_SIZE;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, tileCenter - width / 2) });
  }, [index, width]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {photos.map(({ thumbnailFileName }, photoIndex) => (
        <Touchable
          key={thumbnailFileName}
          role="tab"
          aria-label={t('journal.photos.position', {
            number: photoIndex + 1,
            total: photos.length,
          })}
          aria-selected={photoIndex === index}
          onPress={() => onSelect(photoIndex)}
          style={[styles.tile, photoIndex === index && styles.selected]}
        >
          <PhotoImage fileName={thumbnailFileName} style={styles.image} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.lg },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    padding: 2,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.text },
  image: { flex: 1, borderRadius: radii.badge },
}));
