import { useState, type ReactNode } from 'react';
import type { z } from 'zod';

import { useLocalization } from '@/hooks/useLocalization';
import { nameSchema } from '@/lib/domain/fieldSchemas';
import { translateIssue } from '@/lib/i18n/translateIssue';

import { Button } from '../Button';
import { FieldFrame } from '../fields/FieldFrame';
import { Input } from '../fields/Input';
import { DiscardSheet } from './DiscardSheet';
import { Sheet } from './Sheet';

interface NameSheetProps {
  title: string;
  label: string;
  initialName: string;
  schema?: z.ZodType<string, string>;
  onSubmit: (name: string) => void;
  onClose: () => void;
}

/** Asks for one name, as for renaming a tag or a diagram. */
export function NameSheet({
  title,
  label,
  initialName,
  schema = nameSchema,
  onSubmit,
  onClose,
}: NameSheetProps): ReactNode {
  const { t } = useLocalization();
  const [name, setName] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const result = schema.safeParse(name);
  const issue = isSubmitted ? result.error?.issues[0] : undefined;

  const submitName = (): void => (result.success ? onSubmit(result.data) : setIsSubmitted(true));

  return (
    <>
      <Sheet
        title={title}
        onClose={() => (name === initialName ? onClose() : setIsDiscarding(true))}
        footer={<Button label={t('common.save')} onPress={submitName} />}
      >
        <FieldFrame label={label} errorText={issue && translateIssue(issue.message, t)}>
          <Input
            aria-label={label}
            autoFocus
            enterKeyHint="done"
            isInvalid={issue !== undefined}
            value={name}
            onChangeText={setName}
            onSubmitEditing={submitName}
          />
        </FieldFrame>
      </Sheet>
      {isDiscarding && <DiscardSheet onDiscard={onClose} onKeep={() => setIsDiscarding(false)} />}
    </>
  );
}
