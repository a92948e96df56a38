import {
  CommonActions,
  StackActions,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef } from 'react';

import type { RecordLink } from '@/lib/domain/records/recordKind';
import { RECORD_ROUTES } from '@/lib/navigation/routes';

import { useRootNavigation } from '../useRootNavigation';

/** Both leave without asking about unsaved changes. */
interface EditorExit {
  exitToDetail: (link: RecordLink) => void;
  /** Leaves the editor, and the detail screen of the deleted record `id` below it. */
  exitDeleted: (id: string) => void;
}

function hasRecordId(route: { params?: object } | undefined, id: string): boolean {
  return route?.params !== undefined && 'id' in route.params && route.params.id === id;
}

/** Intercepts Cancel, swipe back and Android's back button while the form `isDirty`. */
export function useEditorExit(
  isDirty: boolean,
  onBlocked: (continueExit: () => void) => void,
): EditorExit {
  const navigation = useRootNavigation();
  const isExitAllowed = useRef(false);

  const exitWith = (action: NavigationAction): void => {
    isExitAllowed.current = true;
    navigation.dispatch(action);
  };

  usePreventRemove(isDirty, ({ data }) =>
    isExitAllowed.current ? exitWith(data.action) : onBlocked(() => exitWith(data.action)),
  );

  return {
    exitToDetail: ({ kind, id }) => {
      const isDetailBelow = hasRecordId(navigation.getState().routes.at(-2), id);
      exitWith(
        isDetailBelow
          ? CommonActions.goBack()
          : StackActions.replace(RECORD_ROUTES[kind].detail, { id }),
      );
    },
    exitDeleted: (id) => {
      const { routes } = navigation.getState();
      const remainingIndex = routes.findLastIndex((route) => !hasRecordId(route, id));
      exitWith(StackActions.pop(routes.length - 1 - remainingIndex));
    },
  };
}
