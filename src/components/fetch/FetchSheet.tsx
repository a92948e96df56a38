import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useSearchText } from '@/hooks/useSearchText';
import type { EditorContent } from '@/lib/domain/draft';
import { recordDefinitions } from '@/lib/domain/records/recordDefinitions';
import type { LinkableKind } from '@/lib/domain/records/recordKind';
import type { ReferenceRecord } from '@/lib/reference/entries';

import { IconButton } from '../IconButton';
import { Sheet } from '../sheets/Sheet';
import { MatchStep } from './MatchStep';
import { ReviewStep } from './ReviewStep';

interface FetchSheetProps {
  kind: LinkableKind;
  content: EditorContent<LinkableKind>;
  onApply: (content: EditorContent<LinkableKind>) => void;
  onClose: () => void;
}

function getInitialQuery<Kind extends LinkableKind>(
  kind: Kind,
  { values }: EditorContent<Kind>,
): string {
  const name = recordDefinitions[kind].getName(values).trim();
  return name || ('isbn' in values ? values.isbn : '');
}

/** Finds reference data for an editor, and lets the user review it. Only Apply has an effect. */
export function FetchSheet({ kind, content, onApply, onClose }: FetchSheetProps): ReactNode {
  const { t } = useLocalization();
  const searchText = useSearchText(getInitialQuery(kind, content));
  const [record, setRecord] = useState<ReferenceRecord | null>(null);

  const backButton = (
    <IconButton
      glyph={ChevronLeft}
      label={t('common.back')}
      color="accent"
      onPress={() => setRecord(null)}
    />
  );

  return (
    <Sheet
      isTall
      title={t(record ? 'fetch.reviewTitle' : `fetch.searchTitles.${kind}`)}
      leading={record && backButton}
      onClose={onClose}
    >
      {record ? (
        <ReviewStep
          record={record}
          content={content}
          query={searchText.debouncedText}
          onApply={onApply}
          onClose={onClose}
        />
      ) : (
        <MatchStep kind={kind} searchText={searchText} onPick={setRecord} onClose={onClose} />
      )}
    </Sheet>
  );
}
