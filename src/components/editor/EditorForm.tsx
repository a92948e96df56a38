import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EditorContext } from '@/hooks/editor/useEditorContext';
import type { EditorSeed } from '@/hooks/editor/useEditorSeed';
import { useRecordEditor } from '@/hooks/editor/useRecordEditor';
import { useLocalization } from '@/hooks/useLocalization';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { isDiskFullError } from '@/lib/database/isDiskFullError';
import type { ResumableDraft } from '@/lib/database/repositories/drafts';
import { recordDefinitions } from '@/lib/domain/records/recordDefinitions';
import type { RecordKind } from '@/lib/domain/records/recordKind';
import { RelationError } from '@/lib/domain/relation';
import { spacing } from '@/theme';

import { Button } from '../Button';
import { RegisterErrorViewContext } from '../fields/FieldError';
import { Notice } from '../Notice';
import { StackHeader } from '../StackHeader';
import { EditorPromptSheet } from './EditorPromptSheet';
import { useErrorScroll } from './useErrorScroll';

/** Keeps a field's error or options in view above the keyboard. */
const KEYBOARD_CLEARANCE = 72;

function SaveErrorNotice({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  const { t } = useLocalization();
  if (error instanceof RelationError) {
    return <Notice isError message={t('fetch.cycleSaveError')} style={styles.saveError} />;
  }
  return (
    <Notice
      isError
      message={t(isDiskFullError(error) ? 'common.diskFull' : 'editor.saveError')}
      action={{ label: t('common.retry'), onPress: onRetry }}
      style={styles.saveError}
    />
  );
}

interface EditorFormProps<Kind extends RecordKind> {
  seed: EditorSeed<Kind>;
  resumedDraft: ResumableDraft<Kind> | null;
  children: ReactNode;
}

export function EditorForm<Kind extends RecordKind>({
  seed,
  resumedDraft,
  children,
}: EditorFormProps<Kind>): ReactNode {
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  const { bottom } = useSafeAreaInsets();
  const editor = useRecordEditor(seed, resumedDraft);
  const { scrollViewRef, contentRef, registerErrorView, scrollToFirstError } = useErrorScroll();
  const kind: RecordKind = seed.kind;
  const isStored = seed.storedRecord !== null;
  const removedLinkCount = resumedDraft?.removedLinkCount ?? 0;
  const submitForm = (): void => editor.submitForm(scrollToFirstError);

  return (
    <>
      <StackHeader
        title={t(isStored ? `editor.editTitles.${kind}` : `editor.newTitles.${kind}`)}
        leading={
          <Button
            label={t('common.cancel')}
            variant="plain"
            isCompact
            onPress={() => navigation.goBack()}
          />
        }
        trailing={
          <Button
            label={t('common.save')}
            isCompact
            disabled={editor.isSaving}
            onPress={submitForm}
            style={styles.save}
          />
        }
      />
      {editor.saveError && <SaveErrorNotice error={editor.saveError} onRetry={submitForm} />}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, { paddingBottom: bottom + spacing.xxl }]}
        >
          {removedLinkCount > 0 && (
            <Notice message={t('editor.removedLinks', { count: removedLinkCount })} />
          )}
          <FormProvider {...editor.form}>
            <EditorContext value={editor.context}>
              <RegisterErrorViewContext value={registerErrorView}>
                {children}
              </RegisterErrorViewContext>
            </EditorContext>
          </FormProvider>
          {isStored && (
            <Button
              label={t(`editor.deleteActions.${kind}`)}
              variant="plainDestructive"
              onPress={editor.requestDelete}
            />
          )}
        </View>
      </KeyboardAwareScrollView>
      {editor.prompt && (
        <EditorPromptSheet
          prompt={editor.prompt}
          recordId={seed.values.id}
          recordName={recordDefinitions[seed.kind].getName(seed.values)}
          onCancel={editor.dismissPrompt}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  save: { marginRight: spacing.lg },
  saveError: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
