import type { ReactNode } from 'react';

import { Card } from '../Card';
import { MenuRow, type MenuRowProps } from '../MenuRow';
import { Sheet } from './Sheet';

interface ActionSheetProps {
  title: string;
  actions: MenuRowProps[];
  /** Also called just before an action's `onPress`. */
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <Card isDivided>
        {actions.map((action, index) => (
          <MenuRow
            key={index}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
