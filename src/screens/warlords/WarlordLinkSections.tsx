import type { ReactNode } from 'react';

import { LinkSection } from '@/components/detail/LinkSection';
import { useLocalization } from '@/hooks/useLocalization';
import { formatYear, formatYearRange } from '@/lib/domain/formatHistDate';
import type { WarlordLinks } from '@/lib/domain/warlordLinks';
import { describeParticipation, describeRecord, joinCaption } from '@/lib/i18n/describeRecord';

/** The castles, battles, events and works that link to a warlord. */
export function WarlordLinkSections({ links }: { links: WarlordLinks }): ReactNode {
  const localization = useLocalization();
  const { t, language } = localization;
  const castleLinks = links.lordships.map(({ id, castle, fromYear, toYear }) => ({
    key: id,
    record: castle,
    caption: joinCaption([formatYearRange(fromYear, toYear, language), castle.location]),
  }));
  const battleLinks = links.participations.map((participation) => {
    const { id, battle } = participation;
    const year = battle.date && formatYear(battle.date, language);
    return {
      key: id,
      record: battle,
      caption: joinCaption([year, describeParticipation(participation, t)]),
    };
  });
  const workLinks = links.appearances.map(({ work, actorName }) => ({
    record: work,
    caption: joinCaption([
      describeRecord(work, localization),
      actorName && t('warlords.playedBy', { name: actorName }),
    ]),
  }));
  return (
    <>
      <LinkSection title={t('records.kinds.castle')} links={castleLinks} />
      <LinkSection title={t('records.kinds.battle')} links={battleLinks} />
      <LinkSection
        title={t('records.kinds.event')}
        links={links.events.map((record) => ({ record }))}
      />
      <LinkSection title={t('records.kinds.work')} links={workLinks} />
    </>
  );
}
