import BookDown from 'lucide-react-native/icons/book-down';
import { useState, type ReactNode } from 'react';
import { useFormContext, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useEditorContext } from '@/hooks/editor/useEditorContext';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useLocalization } from '@/hooks/useLocalization';
import type { EditorContent } from '@/lib/domain/draft';
import type { LinkableKind } from '@/lib/domain/records/recordKind';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { FetchSheet } from './FetchSheet';
import { PendingRelations } from './PendingRelations';

type Content = EditorContent<LinkableKind>;

/** Opens the Fetch sheet for the surrounding editor, and copies the reviewed result into it. */
export function FetchButton({ kind }: { kind: LinkableKind }): ReactNode {
  const { t } = useLocalization();
  const { getValues, setValue, trigger } = useFormContext();
  const { additions, fetchedFields, updateAdditions, updateFetchedFields } = useEditorContext();
  const isConnected = useIsConnected();
  const [isOfflineNoticeVisible, setIsOfflineNoticeVisible] = useState(false);
  // The sheet is modal, so the content that it opens with is still current at Apply.
  const [openedContent, setOpenedContent] = useState<Content | null>(null);
  if (isConnected && isOfflineNoticeVisible) setIsOfflineNoticeVisible(false);

  const openSheet = (): void =>
    setOpenedContent({ values: getValues() as Content['values'], additions, fetchedFields });

  const applyContent = (previousValues: FieldValues, content: Content): void => {
    setOpenedContent(null);
    updateAdditions(() => content.additions);
    updateFetchedFields(() => content.fetchedFields);
    for (const [name, value] of Object.entries(content.values)) {
      if (value !== previousValues[name]) setValue(name, value, { shouldDirty: true });
    }
    // A fetched value can contradict one that the user kept, such as a birth after the death.
    void trigger();
  };

  return (
    <>
      <Button
        variant={isConnected ? 'tonal' : 'neutral'}
        glyph={BookDown}
        label={t('fetch.action')}
        accessibilityHint={isConnected ? undefined : t('fetch.offline')}
        onPress={isConnected ? openSheet : () => setIsOfflineNoticeVisible(true)}
        style={!isConnected && styles.offline}
      />
      {isOfflineNoticeVisible && <Notice message={t('fetch.offline')} />}
      {additions.relations.length > 0 && <PendingRelations warlordId={getValues('id')} />}
      {openedContent && (
        <FetchSheet
          kind={kind}
          content={openedContent}
          onApply={(content) => applyContent(openedContent.values, content)}
          onClose={() => setOpenedContent(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ offline: { opacity: 0.6 } });
