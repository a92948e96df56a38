import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { useEditorContext } from '@/hooks/editor/useEditorContext';
import { concatNotebooks } from '@/lib/domain/notebook';
import { summarizeNewRecords } from '@/lib/domain/records/summarizeRecords';

import { MenuRow } from '../MenuRow';
import {
  RecordPickerSheet,
  type PickedRecord,
  type RecordPickerProps,
} from '../pickers/RecordPickerSheet';

interface AddLinkRowProps extends Pick<RecordPickerProps, 'kinds' | 'isMultiple' | 'excludedIds'> {
  label: string;
  onPick: (records: PickedRecord[]) => void;
}

/** Opens a picker from a form. Records that are created in it are stored when the form is saved. */
export function AddLinkRow({ label, onPick, ...pickerProps }: AddLinkRowProps): ReactNode {
  const { additions, updateAdditions } = useEditorContext();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <MenuRow glyph={Plus} color="accent" label={label} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <RecordPickerSheet
          {...pickerProps}
          title={label}
          pendingRecords={summarizeNewRecords(additions.records)}
          onPick={(records, newRecords) => {
            updateAdditions((current) => concatNotebooks(current, newRecords));
            onPick(records);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
