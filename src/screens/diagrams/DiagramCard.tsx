import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { DIAGRAM_GLYPHS } from '@/components/diagrams/diagramGlyphs';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDiagramContent } from '@/hooks/diagrams/useDiagramContent';
import { useLocalization } from '@/hooks/useLocalization';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { Diagram } from '@/lib/domain/diagram';
import { joinCaption } from '@/lib/i18n/describeRecord';
import { createStyles, MIN_TOUCH_SIZE, spacing } from '@/theme';

import { DiagramMenu } from './DiagramMenu';
import { DiagramPreview, PREVIEW_HEIGHT } from './DiagramPreview';

/** The preview of a family tree shows only the root's near relatives. */
const PREVIEW_DISTANCE = 2;

export function DiagramCard({ diagram }: { diagram: Omit<Diagram, 'nodes'> }): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  const { data: content } = useDiagramContent(diagram.id, PREVIEW_DISTANCE);
  const warlords = content?.warlords ?? [];
  const subject =
    diagram.type === 'family'
      ? warlords.find(({ id }) => id === diagram.rootWarlordId)?.name
      : content && t('diagrams.peopleCount', { count: warlords.length });

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigation.navigate('Diagram', { diagramId: diagram.id })}>
        <View aria-hidden style={styles.preview}>
          {content && warlords.length > 0 && <DiagramPreview content={content} />}
          {content && warlords.length === 0 && (
            <Icon glyph={DIAGRAM_GLYPHS[diagram.type]} color="border" size={64} />
          )}
        </View>
        <View style={styles.texts}>
          <Text variant="title" numberOfLines={2}>
            {diagram.name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {joinCaption([t(`diagrams.types.${diagram.type}`), subject])}
          </Text>
        </View>
      </Touchable>
      <View style={styles.menu}>
        <DiagramMenu diagram={diagram} label={t('diagrams.actionsFor', { name: diagram.name })} />
      </View>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
  preview: {
    height: PREVIEW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  texts: {
    padding: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: MIN_TOUCH_SIZE + spacing.sm,
  },
  menu: { position: 'absolute', right: spacing.xs, bottom: spacing.md },
}));
