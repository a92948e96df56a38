import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PhotoImage } from '@/components/journal/PhotoImage';
import { Touchable } from '@/components/Touchable';
import { useLocalization } from '@/hooks/useLocalization';
import { useServices } from '@/hooks/useServices';
import type { Photo } from '@/lib/domain/records/journalEntry';
import { moveItem } from '@/lib/photos/moveItem';
import type { Point } from '@/lib/photos/photoViewport';
import { radii, spacing } from '@/theme';

import { PhotoLabel } from '../PhotoLabel';

const COLUMN_COUNT = 4;
const GAP = 6;
const LONG_PRESS_MS = 250;
const DRAGGED_SCALE = 1.08;
const SHIFT = { duration: 180 };

/** `cellSize` is the distance from one tile to the next. */
function getCellPosition(index: number, cellSize: number): Point {
  'worklet';
  return { x: (index % COLUMN_COUNT) * cellSize, y: Math.floor(index / COLUMN_COUNT) * cellSize };
}

function getNearestIndex({ x, y }: Point, cellSize: number, cellCount: number): number {
  'worklet';
  const column = clamp(Math.round(x / cellSize), 0, COLUMN_COUNT - 1);
  const row = Math.max(0, Math.round(y / cellSize));
  return Math.min(row * COLUMN_COUNT + column, cellCount - 1);
}

interface PhotoGridProps {
  photos: Photo[];
  onMove: (fromIndex: number, toIndex: number) => void;
  onSelect: (index: number) => void;
}

interface PhotoTileProps extends PhotoGridProps {
  photo: Photo;
  index: number;
  cellSize: number;
  /** The file names in the order on screen, which runs ahead of `photos` during a drag. */
  shownOrder: SharedValue<string[]>;
}

function PhotoTile(props: PhotoTileProps): ReactNode {
  const { photo, index, cellSize, shownOrder, onMove, onSelect } = props;
  const { t } = useLocalization();
  const { playHaptic } = useServices();
  const { fileName } = photo;
  const photoCount = props.photos.length;
  const dragPosition = useSharedValue<Point | null>(null);

  const dragGesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(() => {
      dragPosition.set(getCellPosition(index, cellSize));
      scheduleOnRN(playHaptic, 'selection');
    })
    .onUpdate(({ translationX, translationY }) => {
      const origin = getCellPosition(index, cellSize);
      const position = { x: origin.x + translationX, y: origin.y + translationY };
      dragPosition.set(position);
      const shownIndex = shownOrder.get().indexOf(fileName);
      const nearestIndex = getNearestIndex(position, cellSize, photoCount);
      if (nearestIndex !== shownIndex) {
        shownOrder.set(moveItem(shownOrder.get(), shownIndex, nearestIndex));
      }
    })
    .onEnd(() => {
      dragPosition.set(null);
      scheduleOnRN(onMove, index, shownOrder.get().indexOf(fileName));
    });

  const positionStyle = useAnimatedStyle(() => {
    const dragged = dragPosition.get();
    // A new photo is not in `shownOrder` until the grid's effect has run.
    const shownIndex = shownOrder.get().indexOf(fileName);
    const cell = getCellPosition(shownIndex < 0 ? index : shownIndex, cellSize);
    return {
      zIndex: dragged ? 1 : 0,
      transform: [
        { translateX: dragged ? dragged.x : withTiming(cell.x, SHIFT) },
        { translateY: dragged ? dragged.y : withTiming(cell.y, SHIFT) },
        { scale: withTiming(dragged ? DRAGGED_SCALE : 1, SHIFT) },
      ],
    };
  });

  const tileSize = cellSize - GAP;
  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View style={[styles.tile, positionStyle]}>
        <Touchable
          aria-label={t('journal.photos.position', { number: index + 1, total: photoCount })}
          onPress={() => onSelect(index)}
        >
          <PhotoImage
            fileName={photo.thumbnailFileName}
            style={[styles.image, { width: tileSize, height: tileSize }]}
          />
          {index === 0 && photoCount > 1 && <PhotoLabel text={t('journal.photos.cover')} />}
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

/** The photos of a form, across the screen's width. A long press picks one up to reorder it. */
export function PhotoGrid(props: PhotoGridProps): ReactNode {
  const { photos } = props;
  const cellSize = (useWindowDimensions().width - 2 * spacing.lg + GAP) / COLUMN_COUNT;
  const shownOrder = useSharedValue<string[]>([]);
  useEffect(() => shownOrder.set(photos.map(({ fileName }) => fileName)), [shownOrder, photos]);

  return (
    <View style={{ height: Math.ceil(photos.length / COLUMN_COUNT) * cellSize - GAP }}>
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.fileName}
          {...props}
          photo={photo}
          index={index}
          cellSize={cellSize}
          shownOrder={shownOrder}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
  image: { borderRadius: radii.control },
});
