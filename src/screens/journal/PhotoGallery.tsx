import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/components/journal/PhotoImage';
import { Touchable } from '@/components/Touchable';
import { useLocalization } from '@/hooks/useLocalization';
import type { Photo } from '@/lib/domain/records/journalEntry';
import { radii } from '@/theme';

const GAP = 3;
const MAX_COLUMN_COUNT = 5;
/** The cover is cropped to this range, so that the text starts on the first screen. */
const COVER_ASPECT_RATIOS = { min: 1, max: 2 };

/** Splits `photos` into the fewest rows of about equal length, the longer rows last. */
function splitIntoRows(photos: Photo[]): Photo[][] {
  const rowCount = Math.ceil(photos.length / MAX_COLUMN_COUNT);
  const getRowStart = (rowIndex: number): number =>
    Math.floor((rowIndex * photos.length) / rowCount);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    photos.slice(getRowStart(rowIndex), getRowStart(rowIndex + 1)),
  );
}

interface PhotoGalleryProps {
  photos: Photo[];
  onOpen: (photoIndex: number) => void;
}

/** All photos of an entry: the cover at full width, and the others in rows below it. */
export function PhotoGallery({ photos, onOpen }: PhotoGalleryProps): ReactNode {
  const { t } = useLocalization();
  const [cover, ...otherPhotos] = photos;
  if (!cover) return null;
  const { min, max } = COVER_ASPECT_RATIOS;
  const coverAspectRatio = Math.min(max, Math.max(min, cover.width / cover.height));

  const renderTile = (photo: Photo, isLarge: boolean): ReactNode => {
    const index = photos.indexOf(photo);
    return (
      <Touchable
        key={photo.fileName}
        aria-label={t('journal.photos.position', { number: index + 1, total: photos.length })}
        onPress={() => onOpen(index)}
        style={styles.fill}
      >
        {isLarge ? (
          <PhotoImage
            fileName={photo.fileName}
            thumbnailFileName={photo.thumbnailFileName}
            style={styles.fill}
          />
        ) : (
          <PhotoImage fileName={photo.thumbnailFileName} style={styles.fill} />
        )}
      </Touchable>
    );
  };

  return (
    <View style={styles.gallery}>
      <View style={[styles.row, { aspectRatio: coverAspectRatio }]}>{renderTile(cover, true)}</View>
      {splitIntoRows(otherPhotos).map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { aspectRatio: row.length + 1 }]}>
          {row.map((photo) => renderTile(photo, row.length === 1))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gallery: { gap: GAP, overflow: 'hidden', borderRadius: radii.card },
  row: { flexDirection: 'row', gap: GAP, width: '100%' },
});
