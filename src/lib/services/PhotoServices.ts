import type { ComponentType } from 'react';

export type PhotoSource = 'camera' | 'library';

/** A picker's temporary copy of a photo, in its original format and with its metadata. */
export interface PickedPhoto {
  uri: string;
  /** The YYYY-MM-DD day on the camera's clock, or null if it is unknown or was just taken. */
  captureDate: string | null;
}

/** The list is empty if the user cancels. */
export type PickResult = PickedPhoto[] | 'permissionDenied';

export interface EncodedImage {
  bytes: Uint8Array;
  width: number;
  height: number;
}

export interface DatePickerProps {
  /** A YYYY-MM-DD day. */
  value: string;
  language: string;
  accentColor: string;
  onChange: (calendarDate: string) => void;
  /** Called by a picker that is a dialog, when it closes. */
  onClose: () => void;
}

export interface PhotoServices {
  /** A picker that cannot enforce `selectionLimit` returns more photos than that. */
  pickPhotos(source: PhotoSource, selectionLimit: number): Promise<PickResult>;
  /** Returns, once, what the picker delivered after the system had killed the app. */
  takePendingPhotos(): Promise<PickedPhoto[]>;
  /** Deletes the temporary copy. The photo in the library is not affected. */
  deletePickedPhoto(uri: string): Promise<void>;
  /** Returns an upright JPEG without the source's metadata, scaled down to `maxEdge` pixels. */
  encodeJpeg(sourceUri: string, maxEdge: number): Promise<EncodedImage>;
  /** The system's date picker, which is open while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
