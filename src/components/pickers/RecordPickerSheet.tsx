import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { usePagedList } from '@/hooks/usePagedList';
import { useSearchText } from '@/hooks/useSearchText';
import { useServices } from '@/hooks/useServices';
import { createRecordListSource } from '@/lib/database/queries/recordList';
import { createIdentity, nameSchema } from '@/lib/domain/fieldSchemas';
import { concatNotebooks, createNotebook, type Notebook } from '@/lib/domain/notebook';
import { recordDefinitions } from '@/lib/domain/records/recordDefinitions';
import type { LinkableKind, RecordLink } from '@/lib/domain/records/recordKind';
import type { RecordSummary } from '@/lib/domain/records/recordSummary';
import { matchesSearchTerms, parseSearchQuery } from '@/lib/domain/search';
import { spacing } from '@/theme';

import { Badge } from '../Badge';
import { Button } from '../Button';
import { CheckMark } from '../Checkbox';
import { Chip, ChipBar } from '../Chip';
import { PagedListView } from '../lists/PagedListView';
import { RecordRow } from '../records/RecordRow';
import { SearchField } from '../SearchField';
import { DiscardSheet } from '../sheets/DiscardSheet';
import { Sheet } from '../sheets/Sheet';
import { QueryView } from '../states/QueryView';
import { Text } from '../Text';
import { CreateRow } from './CreateRow';

export type PickedRecord = RecordLink<LinkableKind> & { name: string };

type PickableRecord = RecordSummary & { kind: LinkableKind };

interface Selection extends PickedRecord {
  /** Holds the record itself if it is not stored yet. */
  addition?: Notebook;
}

export interface RecordPickerProps {
  kinds: readonly [LinkableKind, ...LinkableKind[]];
  title: string;
  isMultiple?: boolean;
  /** Records that are shown as already added. */
  excludedIds?: readonly string[];
  /** Records that the open form will create. They are listed before the stored ones. */
  pendingRecords?: readonly RecordSummary[];
  /** Whether only stored records can be picked, as for a filter. */
  isCreationDisabled?: boolean;
  /** `additions` holds the picked records that were named here. The caller stores them. */
  onPick: (records: PickedRecord[], additions: Notebook) => void;
  /** Also called just before `onPick`. */
  onClose: () => void;
}

function getNames(record: RecordSummary): string[] {
  const names = record.kind === 'warlord' ? [record, ...record.aliases] : [record];
  return names.flatMap(({ name, kana }) => [name, kana]);
}

/** Searches the notebook, and creates a missing record from the typed name. */
export function RecordPickerSheet(props: RecordPickerProps): ReactNode {
  const { kinds, isMultiple, excludedIds = [], pendingRecords = [], onPick, onClose } = props;
  const { t } = useLocalization();
  const { createId } = useServices();
  const [kind, setKind] = useState(kinds[0]);
  const [selections, setSelections] = useState<Selection[]>([]);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { text, debouncedText, setText } = useSearchText();
  const query = usePagedList(
    createRecordListSource({ kind, order: 'reading', searchText: debouncedText }),
  );
  const searchTerms = parseSearchQuery(debouncedText);
  const pendingMatches = pendingRecords.filter(
    (record): record is PickableRecord =>
      record.kind === kind && matchesSearchTerms(getNames(record), searchTerms),
  );
  const isEmpty = query.data?.sections.length === 0 && pendingMatches.length === 0;

  const finishPicking = (picked: Selection[]): void => {
    onClose();
    onPick(
      picked.map(({ kind, id, name }) => ({ kind, id, name })),
      picked.flatMap(({ addition }) => addition ?? []).reduce(concatNotebooks, createNotebook()),
    );
  };

  const toggleSelection = (selection: Selection): void => {
    if (!isMultiple) return finishPicking([selection]);
    const others = selections.filter(({ id }) => id !== selection.id);
    setSelections(others.length < selections.length ? others : [...others, selection]);
  };

  const createRecord = (name: string): void => {
    const record = recordDefinitions[kind].create(createIdentity(createId()), name);
    toggleSelection({ kind, id: record.id, name, addition: createNotebook({ [kind]: [record] }) });
    setText('');
  };

  const renderRow = (record: PickableRecord): ReactNode => {
    const isAdded = excludedIds.includes(record.id);
    const isSelected = selections.some(({ id }) => id === record.id);
    const checkMark = isMultiple && <CheckMark isChecked={isSelected} />;
    return (
      <RecordRow
        record={record}
        searchTerms={searchTerms}
        role={isMultiple ? 'checkbox' : 'button'}
        aria-checked={isMultiple && (isSelected || isAdded)}
        disabled={isAdded}
        trailing={isAdded ? <Badge label={t('records.alreadyAdded')} /> : checkMark}
        onPress={() => toggleSelection(record)}
      />
    );
  };

  const pendingRows = pendingMatches.map((record) => (
    <View key={record.id}>{renderRow(record)}</View>
  ));
  const footer = selections.length > 0 && (
    <Button
      label={t('records.pickerConfirm', { count: selections.length })}
      onPress={() => finishPicking(selections)}
    />
  );

  return (
    <>
      <Sheet
        isTall
        title={props.title}
        onClose={() => (selections.length > 0 ? setIsDiscarding(true) : onClose())}
        footer={footer}
      >
        <SearchField
          placeholder={t(`records.searchPlaceholders.${kind}`)}
          value={text}
          onChangeText={setText}
          style={styles.inset}
        />
        {kinds.length > 1 && (
          <ChipBar>
            {kinds.map((option) => (
              <Chip
                key={option}
                label={t(`records.kinds.${option}`)}
                isSelected={option === kind}
                onPress={() => setKind(option)}
              />
            ))}
          </ChipBar>
        )}
        <View style={isEmpty ? undefined : styles.list}>
          {isEmpty ? (
            <Text color="textSecondary" isCentered style={styles.hint}>
              {t(
                debouncedText || props.isCreationDisabled
                  ? 'records.pickerNoResults'
                  : 'records.pickerEmpty',
              )}
            </Text>
          ) : (
            <QueryView query={query}>
              {(list) => (
                <PagedListView list={list} renderRow={renderRow} header={<>{pendingRows}</>} />
              )}
            </QueryView>
          )}
        </View>
        {/* Below the matches, so that the first row is never the one that makes a duplicate. */}
        {!props.isCreationDisabled && (
          <CreateRow
            text={text}
            schema={nameSchema}
            getLabel={(name) => t('common.addNamed', { name })}
            onCreate={createRecord}
          />
        )}
        {selections.length > 0 && (
          <View style={styles.selections}>
            <ChipBar>
              {selections.map((selection) => (
                <Chip
                  key={selection.id}
                  label={selection.name}
                  aria-label={t('common.remove', { name: selection.name })}
                  trailingGlyph={X}
                  onPress={() => toggleSelection(selection)}
                />
              ))}
            </ChipBar>
          </View>
        )}
      </Sheet>
      {isDiscarding && <DiscardSheet onDiscard={onClose} onKeep={() => setIsDiscarding(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.lg },
  list: { flex: 1 },
  selections: { marginTop: 'auto' },
  hint: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
});
