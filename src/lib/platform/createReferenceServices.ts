import type { ReferenceServices } from '@/lib/services/ReferenceServices';

export function createReferenceServices(): ReferenceServices {
  return {};
}
