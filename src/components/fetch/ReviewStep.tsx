import { useQuery } from '@tanstack/react-query';
import { useId, type ReactNode } from 'react';

import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLocalization } from '@/hooks/useLocalization';
import { useServices } from '@/hooks/useServices';
import type { EditorContent } from '@/lib/domain/draft';
import type { LinkableKind } from '@/lib/domain/records/recordKind';
import type { ReferenceRecord } from '@/lib/reference/entries';
import { requestLinkedRecords } from '@/lib/reference/requests';
import { readNotebookState } from '@/lib/reference/review/readNotebookState';

import { QueryView } from '../states/QueryView';
import { RequestView } from './RequestView';
import { ReviewForm, type ReviewFormProps } from './ReviewForm';

interface ReviewStepProps extends Omit<ReviewFormProps, 'input'> {
  record: ReferenceRecord;
  content: EditorContent<LinkableKind>;
}

function NotebookReview({
  record,
  content,
  linkedRecords,
  ...props
}: ReviewStepProps & { linkedRecords: ReferenceRecord[] }): ReactNode {
  const localization = useLocalization();
  const { createId } = useServices();
  const notebookQuery = useDatabaseQuery(
    ['notebookState', useId()],
    (database) => readNotebookState(database, record.kind, content, linkedRecords),
    { gcTime: 0 },
  );
  return (
    <QueryView query={notebookQuery}>
      {(notebook) => (
        <ReviewForm
          {...props}
          input={{ record, linkedRecords, content, notebook, localization, createId }}
        />
      )}
    </QueryView>
  );
}

/** The sheet's second step. It loads the linked entries, and finds them in the notebook. */
export function ReviewStep(props: ReviewStepProps): ReactNode {
  const services = useServices();
  const request = useQuery({
    queryKey: ['linkedReferences', props.record.entry.id],
    queryFn: () => requestLinkedRecords(services, props.record),
    gcTime: 0,
  });
  return (
    <RequestView request={request} onClose={props.onClose}>
      {(linkedRecords) => <NotebookReview {...props} linkedRecords={linkedRecords} />}
    </RequestView>
  );
}
