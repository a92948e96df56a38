import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import { createStyles, spacing } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';

interface PhotoImageProps {
  fileName: string;
  /** Shown until `fileName` is decoded. */
  thumbnailFileName?: string;
  /** Decodes every pixel, for zooming. Otherwise the image is decoded at the size of the view. */
  isFullResolution?: boolean;
  style: StyleProp<ViewStyle>;
}

/** A stored photo that fills its frame, or a placeholder if its file cannot be loaded. */
export function PhotoImage({
  fileName,
  thumbnailFileName,
  isFullResolution,
  style,
}: PhotoImageProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const uri = usePhotoUri(fileName);
  const thumbnailUri = usePhotoUri(thumbnailFileName ?? fileName);
  // A list reuses this component for other photos, so the state names the photo that failed.
  const [failedFileName, setFailedFileName] = useState<string | null>(null);
  const isFullSize = thumbnailFileName !== undefined;

  if (failedFileName === fileName) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('journal.photos.missing')}
        style={[styles.frame, style]}
      >
        <Icon glyph={ImageOff} color="textSecondary" size={24} />
        {isFullSize && (
          <Text variant="caption" color="textSecondary" isCentered>
            {t('journal.photos.missing')}
          </Text>
        )}
      </View>
    );
  }
  return (
    <View style={[styles.frame, style]}>
      <Image
        testID="photo"
        accessibilityLabel=""
        source={{ uri }}
        placeholder={isFullSize ? { uri: thumbnailUri } : null}
        placeholderContentFit="cover"
        recyclingKey={fileName}
        // The default policy would write a second copy of each local file to the disk cache.
        cachePolicy={isFullSize ? 'none' : 'memory'}
        allowDownscaling={!isFullResolution}
        onError={() => setFailedFileName(fileName)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: colors.surfaceMuted,
  },
}));
