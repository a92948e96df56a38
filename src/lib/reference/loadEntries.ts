import type { LinkableKind } from '@/lib/domain/records/recordKind';

import type { EntryByKind } from './entries';

/** Metro evaluates a file at its first `require`, so none of them is loaded at launch. */
const FILE_LOADERS: { [Kind in LinkableKind]: () => EntryByKind[Kind][][] } = {
  warlord: () => [
    require('./catalog/warlords/chugoku.json'),
    require('./catalog/warlords/kanto.json'),
    require('./catalog/warlords/kinai.json'),
    require('./catalog/warlords/koshinetsu.json'),
    require('./catalog/warlords/kyushu.json'),
    require('./catalog/warlords/oda.json'),
    require('./catalog/warlords/shikoku.json'),
    require('./catalog/warlords/tohoku.json'),
    require('./catalog/warlords/tokugawa.json'),
    require('./catalog/warlords/toyotomi.json'),
  ],
  castle: () => [
    require('./catalog/castles/continued100.json'),
    require('./catalog/castles/other.json'),
    require('./catalog/castles/top100.json'),
  ],
  battle: () => [
    require('./catalog/battles/central.json'),
    require('./catalog/battles/chugoku-shikoku.json'),
    require('./catalog/battles/early.json'),
    require('./catalog/battles/east.json'),
    require('./catalog/battles/kinai.json'),
    require('./catalog/battles/kyushu.json'),
    require('./catalog/battles/north.json'),
    require('./catalog/battles/oda.json'),
    require('./catalog/battles/osaka.json'),
    require('./catalog/battles/sekigahara.json'),
    require('./catalog/battles/unification.json'),
  ],
  event: () => [
    require('./catalog/events/incidents.json'),
    require('./catalog/events/milestones.json'),
    require('./catalog/events/policies.json'),
  ],
  work: () => [
    require('./catalog/works/dramas.json'),
    require('./catalog/works/films.json'),
    require('./catalog/works/novels.json'),
  ],
};

export function loadEntries<Kind extends LinkableKind>(kind: Kind): EntryByKind[Kind][] {
  return FILE_LOADERS[kind]().flat();
}
