import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { useEditorContext } from '@/hooks/editor/useEditorContext';
import { useServices } from '@/hooks/useServices';
import { isDiskFullError } from '@/lib/database/isDiskFullError';
import { MAX_PHOTO_COUNT, type JournalEntryInput } from '@/lib/domain/records/journalEntry';
import { storePhoto } from '@/lib/photos/photoFiles';
import { recordPickerRequest, recoverPickedPhotos } from '@/lib/photos/pickerRequest';
import type { PhotoSource, PickedPhoto, PickResult } from '@/lib/services/PhotoServices';

/** The extra values are in the form so that they are in the draft. The schema strips them. */
interface EntryFormValues extends JournalEntryInput {
  /** Set while a picker is open. */
  pickerRequestId?: string;
  /** Picked photos that are not copied yet. */
  photoQueue?: PickedPhoto[];
}

/** What went wrong in the latest import. Counts are of photos that were not added. */
export interface ImportProblems {
  deniedSource?: PhotoSource;
  pickerFailure?: 'diskFull' | 'unknown';
  overLimitCount?: number;
  unreadableCount?: number;
  diskFullCount?: number;
}

/** `totalCount` is 0 until the picker has answered. */
export interface ImportProgress {
  finishedCount: number;
  totalCount: number;
}

interface PhotoImport {
  progress: ImportProgress | null;
  problems: ImportProblems;
  /** The day on which the first dated photo of the latest pick was taken. */
  captureDate: string | null;
  addPhotos: (source: PhotoSource) => void;
  /** Continues with the photos that a kill or a full disk left in the queue. */
  resumeImport: () => void;
  stopImport: () => void;
  clearProblems: () => void;
}

/** Copies picked photos into the entry one at a time, and writes the draft after each step. */
export function usePhotoImport(): PhotoImport {
  const services = useServices();
  const { getValues, setValue, unregister } = useFormContext<EntryFormValues>();
  const { flushDraft, deferSave } = useEditorContext();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [problems, setProblems] = useState<ImportProblems>({});
  const [captureDate, setCaptureDate] = useState<string | null>(null);
  const runningImport = useRef<AbortController | null>(null);

  const getFreeCount = (): number => Math.max(0, MAX_PHOTO_COUNT - getValues('photos').length);
  // Values are removed with `unregister`: a key that holds `undefined` would count as a change.
  const setQueue = (queue: PickedPhoto[]): void =>
    queue.length > 0
      ? setValue('photoQueue', queue, { shouldDirty: true })
      : unregister('photoQueue');
  // The system empties the cache directory in any case, so a failure needs no message.
  const deleteSource = ({ uri }: PickedPhoto): void =>
    void services.deletePickedPhoto(uri).catch(() => undefined);

  async function copyQueue(queue: PickedPhoto[], signal: AbortSignal): Promise<ImportProblems> {
    let unreadableCount = 0;
    for (const [index, source] of queue.entries()) {
      if (signal.aborted) break;
      setProgress({ finishedCount: index, totalCount: queue.length });
      try {
        const photo = await storePhoto(services, source.uri);
        if (signal.aborted) break;
        setValue('photos', [...getValues('photos'), photo], { shouldDirty: true });
      } catch (error) {
        if (signal.aborted) break;
        if (isDiskFullError(error)) return { unreadableCount, diskFullCount: queue.length - index };
        unreadableCount++;
      }
      setQueue(queue.slice(index + 1));
      await flushDraft();
      deleteSource(source);
    }
    return { unreadableCount };
  }

  async function importPhotos(picks: PickedPhoto[], signal: AbortSignal): Promise<ImportProblems> {
    if (signal.aborted) return {};
    const queue = [...(getValues('photoQueue') ?? []), ...picks];
    const surplus = queue.splice(getFreeCount());
    surplus.forEach(deleteSource);
    if (queue.length > 0)
      setCaptureDate(queue.find((pick) => pick.captureDate)?.captureDate ?? null);
    unregister('pickerRequestId');
    setQueue(queue);
    await flushDraft();
    return { overLimitCount: surplus.length, ...(await copyQueue(queue, signal)) };
  }

  function startImport(runImport: (signal: AbortSignal) => Promise<ImportProblems>): void {
    if (runningImport.current) return;
    const controller = new AbortController();
    runningImport.current = controller;
    setProblems({});
    setProgress({ finishedCount: 0, totalCount: 0 });

    const result = new Promise<ImportProblems>((resolve) => {
      controller.signal.addEventListener('abort', () => resolve({}));
      runImport(controller.signal).then(resolve, (error) =>
        resolve({ pickerFailure: isDiskFullError(error) ? 'diskFull' : 'unknown' }),
      );
    });
    deferSave(
      result.then(async (newProblems) => {
        unregister('pickerRequestId');
        // An editor that has closed must not write its draft again.
        if (!controller.signal.aborted) await flushDraft();
        runningImport.current = null;
        setProgress(null);
        setProblems(newProblems);
        // A waiting Save would close the editor before the user has seen the problem.
        return !controller.signal.aborted && !Object.values(newProblems).some(Boolean);
      }),
    );
  }

  async function openPicker(source: PhotoSource): Promise<PickResult> {
    const requestId = services.createId();
    setValue('pickerRequestId', requestId, { shouldDirty: true });
    await flushDraft();
    await recordPickerRequest(services, requestId);
    return services.pickPhotos(source, getFreeCount());
  }

  const resumeImport = (): void =>
    startImport(async (signal) =>
      importPhotos(await recoverPickedPhotos(services, getValues('pickerRequestId')), signal),
    );

  const resumeInterruptedImport = useEffectEvent(() => {
    if (getValues('pickerRequestId') || getValues('photoQueue')) resumeImport();
  });
  useEffect(() => {
    resumeInterruptedImport();
    return () => runningImport.current?.abort();
  }, []);

  return {
    progress,
    problems,
    captureDate,
    addPhotos: (source) =>
      startImport(async (signal) => {
        const result = await openPicker(source);
        if (result === 'permissionDenied') return { deniedSource: source };
        return importPhotos(result, signal);
      }),
    resumeImport,
    stopImport: () => {
      runningImport.current?.abort();
      getValues('photoQueue')?.forEach(deleteSource);
      setQueue([]);
    },
    clearProblems: () => setProblems({}),
  };
}
