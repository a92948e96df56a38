import type { Services } from '@/lib/services/Services';

/** `photoLibrary=denied` refuses the permission to save images. */
export function applyImageExportOptions(services: Services, options: URLSearchParams): Services {
  if (options.get('photoLibrary') !== 'denied') return services;
  return { ...services, saveToPhotoLibrary: async () => 'permissionDenied' };
}
