import type { Services } from '@/lib/services/Services';

export function applyImageExportOptions(services: Services, _options: URLSearchParams): Services {
  return services;
}
