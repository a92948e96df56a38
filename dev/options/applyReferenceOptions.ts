import type { Services } from '@/lib/services/Services';

export function applyReferenceOptions(services: Services, _options: URLSearchParams): Services {
  return services;
}
