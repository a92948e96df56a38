import type { ReactNode, Ref } from 'react';
import { PixelRatio, View } from 'react-native';

import { SceneSvg } from '@/components/diagrams/canvas/SceneSvg';
import { Legend, type LegendEntry } from '@/components/diagrams/Legend';
import { Text } from '@/components/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { EXPORT_SIDE_MARGIN, getExportSize } from '@/lib/diagram/exportSize';
import type { Bounds } from '@/lib/diagram/geometry';
import { createStyles, spacing } from '@/theme';

export interface ExportPicture {
  bounds: Bounds;
  /** The SVG elements of the whole scene. */
  drawing: ReactNode;
  subtitle: string;
  legendEntries: LegendEntry[];
}

interface ExportPosterProps {
  ref: Ref<View>;
  title: string;
  picture: ExportPicture;
}

/** The view that becomes the exported image. It is mounted to the left of the screen. */
export function ExportPoster({ ref, title, picture }: ExportPosterProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const size = getExportSize(picture.bounds, PixelRatio.get());
  const width = size.width + 2 * EXPORT_SIDE_MARGIN;
  return (
    <View
      ref={ref}
      aria-hidden
      collapsable={false}
      style={[styles.poster, { width, left: -width }]}
    >
      <View style={styles.texts}>
        <Text variant="headline" numberOfLines={2} allowFontScaling={false} isCentered>
          {title}
        </Text>
        <Text variant="callout" color="accent" numberOfLines={1} allowFontScaling={false}>
          {picture.subtitle}
        </Text>
      </View>
      <SceneSvg region={picture.bounds} size={size}>
        {picture.drawing}
      </SceneSvg>
      <View style={styles.texts}>
        <Legend entries={picture.legendEntries} />
        <Text variant="footnote" color="textSecondary" allowFontScaling={false}>
          {t('diagrams.exportCredit')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  poster: {
    position: 'absolute',
    top: 0,
    gap: spacing.sm,
    paddingHorizontal: EXPORT_SIDE_MARGIN,
    paddingVertical: spacing.xl,
    backgroundColor: colors.background,
  },
  texts: { alignItems: 'center', gap: spacing.xs },
}));
