import { useFocusEffect } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { QueryView } from '@/components/states/QueryView';
import { useRaiseToasts } from '@/components/ToastHost';
import { useDiagramContent } from '@/hooks/diagrams/useDiagramContent';
import type { DiagramContent } from '@/lib/domain/diagram';
import type { ScreenProps } from '@/lib/navigation/routes';

import { FamilyTreeView } from './family/FamilyTreeView';
import { RootPrompt } from './family/RootPrompt';
import { RelationshipView } from './relationship/RelationshipView';

export function DiagramScreen({ route, navigation }: ScreenProps<'Diagram'>): ReactNode {
  const { diagramId, focusWarlordId: focusId } = route.params;
  const query = useDiagramContent(diagramId);
  useFocusEffect(useRaiseToasts());

  // From iOS 26 on, a swipe anywhere on the screen goes back by default, which would take the pan.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  const renderContent = (content: DiagramContent): ReactNode => {
    const { type, rootWarlordId } = content.diagram;
    if (type === 'relationship') return <RelationshipView content={content} focusId={focusId} />;
    if (rootWarlordId === null) return <RootPrompt diagram={content.diagram} />;
    return <FamilyTreeView content={content} rootId={rootWarlordId} focusId={focusId} />;
  };

  return (
    <Screen>
      {(query.isError || !query.data) && <StackHeader />}
      <QueryView query={query}>{renderContent}</QueryView>
    </Screen>
  );
}
