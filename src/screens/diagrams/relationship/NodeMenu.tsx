import BookUser from 'lucide-react-native/icons/book-user';
import Spline from 'lucide-react-native/icons/spline';
import UserMinus from 'lucide-react-native/icons/user-minus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import type { MenuRowProps } from '@/components/MenuRow';
import { ActionSheet } from '@/components/sheets/ActionSheet';
import { useLocalization } from '@/hooks/useLocalization';
import { useRecordNavigation } from '@/hooks/useRecordNavigation';
import type { SceneNode } from '@/lib/diagram/relationship/types';
import type { DiagramContent } from '@/lib/domain/diagram';
import { getRelatedIds } from '@/lib/domain/relation';

import type { NodeActions } from './useNodeActions';

interface NodeMenuProps {
  node: SceneNode;
  content: DiagramContent;
  actions: NodeActions;
  onConnect: () => void;
  onClose: () => void;
}

export function NodeMenu({ node, content, actions, onConnect, onClose }: NodeMenuProps): ReactNode {
  const { t } = useLocalization();
  const { openRecord } = useRecordNavigation();
  const { warlord } = node;
  const missingIds = getRelatedIds(content.relations, warlord.id).filter(
    (relatedId) => !content.warlords.some(({ id }) => id === relatedId),
  );
  const rows: (MenuRowProps | false)[] = [
    {
      glyph: BookUser,
      label: t('diagrams.openDetail'),
      hasChevron: true,
      onPress: () => openRecord(warlord),
    },
    content.warlords.length > 1 && {
      glyph: Spline,
      label: t('diagrams.connectTo'),
      onPress: onConnect,
    },
    missingIds.length > 0 && {
      glyph: Users,
      label: t('diagrams.addRelated', { count: missingIds.length }),
      onPress: () => actions.addNodes(missingIds, { anchor: { x: node.x, y: node.y } }),
    },
    {
      glyph: UserMinus,
      color: 'error',
      label: t('diagrams.removeNode'),
      caption: t('diagrams.removeNodeCaption'),
      onPress: () => actions.removeNode(warlord.id),
    },
  ];
  return (
    <ActionSheet title={warlord.name} actions={rows.filter((row) => !!row)} onClose={onClose} />
  );
}
