import { createBundledSources } from '@/lib/reference/createBundledSources';
import type { ReferenceServices } from '@/lib/services/ReferenceServices';

import { createFakeNetwork } from '../fakes/createFakeNetwork';

export function createTestReferenceServices(): ReferenceServices {
  return { ...createBundledSources(), network: createFakeNetwork(true) };
}
