import type { Services } from '@/lib/services/Services';

import { createFakeNetwork } from '../fakes/createFakeNetwork';
import { createFakeBookSource, createFakeCatalog, FAKE_MODES } from '../fakes/fakeReferenceSources';

/** `fetch=offline` disconnects the network, and `fetch=<one of FAKE_MODES>` selects both fakes. */
export function applyReferenceOptions(services: Services, options: URLSearchParams): Services {
  const option = options.get('fetch');
  if (option === null) return services;
  if (option === 'offline') return { ...services, network: createFakeNetwork(false) };

  const mode = FAKE_MODES.find((candidate) => candidate === option);
  if (!mode) throw new Error(`Unknown fetch=${option}; expected offline, ${FAKE_MODES.join(', ')}`);
  return {
    ...services,
    referenceCatalog: createFakeCatalog(mode),
    bookSource: createFakeBookSource(mode),
  };
}
