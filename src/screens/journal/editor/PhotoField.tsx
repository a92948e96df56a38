import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { FieldFrame } from '@/components/fields/FieldFrame';
import type { Glyph } from '@/components/Icon';
import { MenuRow } from '@/components/MenuRow';
import { PermissionDeniedSheet } from '@/components/sheets/PermissionDeniedSheet';
import { Text } from '@/components/Text';
import { useRows } from '@/hooks/editor/useRows';
import { useLocalization } from '@/hooks/useLocalization';
import { MAX_PHOTO_COUNT, type JournalEntryInput } from '@/lib/domain/records/journalEntry';
import { joinCaption } from '@/lib/i18n/describeRecord';
import { formatCalendarDate } from '@/lib/i18n/formatCalendarDate';
import { moveItem } from '@/lib/photos/moveItem';
import type { PhotoSource } from '@/lib/services/PhotoServices';

import { ImportNotices, ImportProgressRow } from './ImportStatus';
import { PhotoActionSheet } from './PhotoActionSheet';
import { PhotoGrid } from './PhotoGrid';
import { usePhotoImport } from './usePhotoImport';

function CaptureDateOffer({ captureDate }: { captureDate: string }): ReactNode {
  const { t, language } = useLocalization();
  const { control, setValue } = useFormContext<JournalEntryInput>();
  if (useWatch({ control, name: 'visitDate' }) === captureDate) return null;
  return (
    <Card>
      <MenuRow
        glyph={CalendarCheck}
        color="accent"
        label={t('journal.photos.useCaptureDate')}
        caption={t('journal.photos.captureDate', {
          date: formatCalendarDate(captureDate, language),
        })}
        onPress={() => setValue('visitDate', captureDate, { shouldDirty: true })}
      />
    </Card>
  );
}

export function PhotoField(): ReactNode {
  const { t } = useLocalization();
  const { control } = useFormContext<JournalEntryInput>();
  const { rows: photos, setRows, removeRow } = useRows({ control, name: 'photos' });
  const photoImport = usePhotoImport();
  const { progress, problems, captureDate } = photoImport;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const isFull = photos.length >= MAX_PHOTO_COUNT;
  const countText = photos.length > 0 && `${photos.length}/${MAX_PHOTO_COUNT}`;

  const movePhoto = (fromIndex: number, toIndex: number): void =>
    setRows(moveItem(photos, fromIndex, toIndex));

  const renderSourceButton = (source: PhotoSource, glyph: Glyph): ReactNode => (
    <Button
      label={t(`journal.photos.sources.${source}`)}
      glyph={glyph}
      variant="tonal"
      onPress={() => {
        Keyboard.dismiss();
        photoImport.addPhotos(source);
      }}
    />
  );

  return (
    <FieldFrame label={joinCaption([t('journal.photos.title'), countText])}>
      <ImportNotices problems={problems} onRetry={photoImport.resumeImport} />
      {photos.length > 0 && (
        <>
          <PhotoGrid photos={photos} onMove={movePhoto} onSelect={setSelectedIndex} />
          <Text variant="caption" color="textSecondary">
            {t('journal.photos.hint')}
          </Text>
        </>
      )}
      {progress && <ImportProgressRow progress={progress} onStop={photoImport.stopImport} />}
      {!progress && !isFull && (
        <ButtonRow>
          {renderSourceButton('camera', Camera)}
          {renderSourceButton('library', Images)}
        </ButtonRow>
      )}
      {captureDate !== null && photos.length > 0 && <CaptureDateOffer captureDate={captureDate} />}
      {selectedIndex !== null && (
        <PhotoActionSheet
          index={selectedIndex}
          photoCount={photos.length}
          onMove={(toIndex) => movePhoto(selectedIndex, toIndex)}
          onRemove={() => removeRow(selectedIndex)}
          onClose={() => setSelectedIndex(null)}
        />
      )}
      {problems.deniedSource && (
        <PermissionDeniedSheet
          title={t(`journal.photos.deniedTitles.${problems.deniedSource}`)}
          message={t('journal.photos.deniedMessage')}
          onClose={photoImport.clearProblems}
        />
      )}
    </FieldFrame>
  );
}
