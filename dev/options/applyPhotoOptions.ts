import type { Services } from '@/lib/services/Services';

export function applyPhotoOptions(services: Services, _options: URLSearchParams): Services {
  return services;
}
