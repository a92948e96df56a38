import { createElement, type ChangeEvent, type ReactNode } from 'react';

import { toCalendarDate } from '@/lib/domain/calendarDate';
import { limitSize } from '@/lib/photos/photoSize';
import type {
  DatePickerProps,
  EncodedImage,
  PhotoServices,
  PickedPhoto,
} from '@/lib/services/PhotoServices';

import { drawScene, getNumberedScene } from '../fakes/photos/drawScene';

/** A file's modification day stands in for its EXIF date. */
function chooseFiles(): Promise<PickedPhoto[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: true });
  return new Promise((resolve) => {
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        Array.from(input.files ?? [], (file) => ({
          uri: URL.createObjectURL(file),
          captureDate: toCalendarDate(new Date(file.lastModified)),
        })),
      );
    input.click();
  });
}

async function encodeJpeg(sourceUri: string, maxEdge: number): Promise<EncodedImage> {
  const bitmap = await createImageBitmap(await (await fetch(sourceUri)).blob());
  const { width, height } = limitSize(bitmap, maxEdge);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d', { willReadFrequently: true })?.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
  return { bytes: new Uint8Array(await blob.arrayBuffer()), width, height };
}

function BrowserDatePicker({ value, accentColor, onChange }: DatePickerProps): ReactNode {
  return createElement('input', {
    type: 'date',
    defaultValue: value,
    onChange: ({ target }: ChangeEvent<HTMLInputElement>) => {
      if (target.validity.valid) onChange(target.value);
    },
    required: true,
    max: '9999-12-31',
    style: { margin: 12, padding: 8, fontSize: 16, accentColor },
  });
}

/** The library is the browser's file chooser, and the camera returns a drawn scene. */
export function createPreviewPhotoServices(): PhotoServices {
  let shotCount = 0;
  return {
    pickPhotos: async (source) =>
      source === 'library'
        ? chooseFiles()
        : [{ uri: await drawScene(getNumberedScene(shotCount++)), captureDate: null }],
    takePendingPhotos: async () => [],
    deletePickedPhoto: async (uri) => URL.revokeObjectURL(uri),
    encodeJpeg,
    DatePicker: BrowserDatePicker,
  };
}
