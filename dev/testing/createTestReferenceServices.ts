import type { ReferenceServices } from '@/lib/services/ReferenceServices';

export function createTestReferenceServices(): ReferenceServices {
  return {};
}
