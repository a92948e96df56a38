import type { View } from 'react-native';

export type PhotoLibraryResult = 'saved' | 'permissionDenied';

export interface ImageExportServices {
  /** Renders a mounted view at the screen's pixel ratio, and returns the URI of a temporary PNG. */
  captureViewAsPng(view: View): Promise<string>;
  /** Asks for the add-only permission if necessary. Rejects if the image cannot be written. */
  saveToPhotoLibrary(uri: string): Promise<PhotoLibraryResult>;
}
