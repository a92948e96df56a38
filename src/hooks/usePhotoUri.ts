import { useMemo } from 'react';

import { getPhotoPath } from '@/lib/photos/photoFiles';

import { useServices } from './useServices';

/** Resolves the name of a photo or a thumbnail against this launch's document directory. */
export function usePhotoUri(fileName: string): string {
  const { documentFiles } = useServices();
  return useMemo(() => documentFiles.getUri(getPhotoPath(fileName)), [documentFiles, fileName]);
}
