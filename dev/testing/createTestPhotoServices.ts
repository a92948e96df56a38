import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { createElement, type ReactNode } from 'react';
import { TextInput } from 'react-native';

import { limitSize, type Size } from '@/lib/photos/photoSize';
import type { DatePickerProps, PhotoServices, PickedPhoto } from '@/lib/services/PhotoServices';

import { createTemporaryDirectory } from './createTemporaryDirectory';

/** In tests an image file is this JSON, so a test can tell which photo a view shows. */
interface TestImage extends Size {
  name: string;
}

/** Writes the temporary file that a picker would return for a 12-megapixel photo. */
export function createPickedPhoto(name: string, captureDate: string | null = null): PickedPhoto {
  const filePath = join(createTemporaryDirectory(), `${name}.heic`);
  writeFileSync(filePath, JSON.stringify({ name, width: 4032, height: 3024 }));
  return { uri: pathToFileURL(filePath).href, captureDate };
}

export function readTestImage(uri: string): TestImage {
  return JSON.parse(readFileSync(fileURLToPath(uri), 'utf8')) as TestImage;
}

function TextDatePicker({ value, onChange }: DatePickerProps): ReactNode {
  return createElement(TextInput, { 'aria-label': 'Date picker', value, onChangeText: onChange });
}

/** The user cancels every picker. */
export function createTestPhotoServices(): PhotoServices {
  return {
    pickPhotos: async () => [],
    takePendingPhotos: async () => [],
    deletePickedPhoto: async (uri) => rmSync(fileURLToPath(uri)),
    async encodeJpeg(sourceUri, maxEdge) {
      const source = readTestImage(sourceUri);
      const size = limitSize(source, maxEdge);
      return {
        ...size,
        bytes: Uint8Array.from(Buffer.from(JSON.stringify({ ...source, ...size }))),
      };
    },
    DatePicker: TextDatePicker,
  };
}
