import type { Services } from '@/lib/services/Services';

export function applyStorageOptions(services: Services, _options: URLSearchParams): Services {
  return services;
}
