import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyles, radii, spacing, useColors } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { ColoredGlyph } from './recordGlyphs';

const MARKER_SIZE = 30;

const MAX_GUTTER_SCALE = 1.5;

interface ChronologyRowProps extends ColoredGlyph {
  /** The date, beside the marker. */
  gutter: ReactNode;
  gutterWidth: number;
  title: string;
  caption: string;
  /** Whether a line leads on to the next row. */
  isContinued: boolean;
  onPress?: () => void;
}

/** A dated row on a vertical line, for the timeline and for a warlord's life. */
export function ChronologyRow({
  glyph,
  color,
  gutter,
  gutterWidth,
  title,
  caption,
  isContinued,
  onPress,
}: ChronologyRowProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      <View
        style={[styles.gutter, { minWidth: gutterWidth * Math.min(fontScale, MAX_GUTTER_SCALE) }]}
      >
        {gutter}
      </View>
      <View style={styles.rail}>
        <View style={[styles.marker, { borderColor: colors[color] }]}>
          <Icon glyph={glyph} color={color} size={16} />
        </View>
        {isContinued && <View style={styles.line} />}
      </View>
      <View style={styles.texts}>
        <Text variant="name" numberOfLines={3}>
          {title}
        </Text>
        {caption !== '' && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {caption}
          </Text>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { minHeight: 56, flexDirection: 'row', gap: spacing.sm },
  gutter: {
    alignSelf: 'flex-start',
    minHeight: MARKER_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  rail: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  line: { flex: 1, width: 1, backgroundColor: colors.border },
  texts: { flex: 1, paddingTop: 2, paddingLeft: 2, paddingBottom: spacing.md },
}));
