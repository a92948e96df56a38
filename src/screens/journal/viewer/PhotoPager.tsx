import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { PhotoImage } from '@/components/journal/PhotoImage';
import type { Photo } from '@/lib/domain/records/journalEntry';
import type { Size } from '@/lib/photos/photoSize';
import { fitSize, NO_ZOOM, type Zoom } from '@/lib/photos/photoViewport';

import { PAGE_GAP, useViewerGestures } from './useViewerGestures';

interface PhotoPageProps {
  photo: Photo;
  pageIndex: number;
  viewport: Size;
  /** Null for the pages beside the current one. */
  zoom: SharedValue<Zoom> | null;
}

function PhotoPage({ photo, pageIndex, viewport, zoom }: PhotoPageProps): ReactNode {
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom?.get() ?? NO_ZOOM;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <View style={[styles.page, viewport, { left: pageIndex * (viewport.width + PAGE_GAP) }]}>
      <Animated.View style={zoomStyle}>
        <PhotoImage
          isFullResolution
          fileName={photo.fileName}
          thumbnailFileName={photo.thumbnailFileName}
          style={fitSize(photo, viewport)}
        />
      </Animated.View>
    </View>
  );
}

interface PhotoPagerProps {
  photos: Photo[];
  index: number;
  onIndexChange: (index: number) => void;
  onTap: () => void;
  onDismiss: () => void;
}

/** Fills the screen. Only the current photo and its two neighbours are in memory. */
export function PhotoPager({ photos, ...props }: PhotoPagerProps): ReactNode {
  const { index } = props;
  const { width, height } = useSafeAreaFrame();
  const viewport = { width, height };
  const { gesture, pagesStyle, zoom } = useViewerGestures({
    ...props,
    pageCount: photos.length,
    viewport,
    fittedSize: fitSize(photos[index] ?? viewport, viewport),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.viewport]}>
        <Animated.View style={[styles.pages, pagesStyle]}>
          {photos.map(
            (photo, pageIndex) =>
              Math.abs(pageIndex - index) <= 1 && (
                <PhotoPage
                  key={photo.fileName}
                  photo={photo}
                  pageIndex={pageIndex}
                  viewport={viewport}
                  zoom={pageIndex === index ? zoom : null}
                />
              ),
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  pages: { flex: 1, pointerEvents: 'none' },
  page: {
    position: 'absolute',
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
