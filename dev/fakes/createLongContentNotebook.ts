import { createNotebook, type Notebook } from '@/lib/domain/notebook';

import { buildAlias, buildDate, buildRecord, buildTag } from './buildRecords';

const LINK_COUNT = 60;
const LONG_NAME =
  '従三位権中納言兼左近衛権中将長宗我部宮内少輔土佐守秦朝臣弥三郎元親入道雪蹊恕三公';
const LONG_LATIN_NAME = 'Chōsokabe Kunai-no-shō Yasaburō Motochika';

/** Names of 40 characters, and records with 60 links, to check that layouts hold. */
export function createLongContentNotebook(): Notebook {
  const tag = buildTag(LONG_NAME);
  const lifespan = { birthDate: buildDate('c. 1539'), deathDate: buildDate('c. 1599') };
  const retainers = Array.from({ length: LINK_COUNT }, (_, index) =>
    buildRecord('warlord', `一領具足 ${index + 1}`, lifespan),
  );
  const warlord = [
    buildRecord('warlord', LONG_NAME, {
      ...lifespan,
      kana: 'あ'.repeat(40),
      clan: LONG_NAME,
      aliases: [buildAlias(LONG_NAME), buildAlias(LONG_LATIN_NAME), buildAlias('弥三郎')],
      tagIds: [tag.id],
    }),
    buildRecord('warlord', LONG_LATIN_NAME, { ...lifespan, kana: 'あい' }),
    ...retainers,
  ];
  const sides = [0, 1, 2].map((sideIndex) => ({
    id: `side-${sideIndex}`,
    label: sideIndex === 0 ? LONG_NAME : LONG_LATIN_NAME,
    participants: warlord
      .filter((_, index) => index % 3 === sideIndex)
      .map(({ id }) => ({
        id: `participant-${id}`,
        warlordId: id,
        role: '',
        defectedToSideId: null,
      })),
  }));
  return createNotebook({
    tags: [tag],
    warlord,
    battle: [buildRecord('battle', `${LONG_NAME}の戦い`, { date: buildDate(1575), sides })],
    event: retainers.map((_, index) =>
      buildRecord('event', `${LONG_LATIN_NAME} ${index + 1}`, {
        date: buildDate(1540 + index),
        warlordIds: [LONG_NAME],
      }),
    ),
  });
}
