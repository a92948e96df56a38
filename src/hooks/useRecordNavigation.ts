import { CommonActions, StackActions } from '@react-navigation/native';
import { useMemo } from 'react';

import type { RecordKind, RecordLink } from '@/lib/domain/records/recordKind';
import { RECORD_ROUTES, type EditorParams } from '@/lib/navigation/routes';

import { useRootNavigation } from './useRootNavigation';

interface RecordNavigation {
  openRecord: (link: RecordLink) => void;
  openEditor: <Kind extends RecordKind>(kind: Kind, params?: EditorParams<Kind>) => void;
}

export function useRecordNavigation(): RecordNavigation {
  const navigation = useRootNavigation();
  return useMemo(
    () => ({
      openRecord: ({ kind, id }) => {
        // The screen loses focus on the first tap, so a double tap pushes once.
        if (navigation.isFocused()) {
          navigation.dispatch(StackActions.push(RECORD_ROUTES[kind].detail, { id }));
        }
      },
      openEditor: (kind, params = {}) =>
        navigation.dispatch(CommonActions.navigate(RECORD_ROUTES[kind].editor, params)),
    }),
    [navigation],
  );
}
