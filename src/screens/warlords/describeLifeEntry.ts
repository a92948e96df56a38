import Baby from 'lucide-react-native/icons/baby';
import Crown from 'lucide-react-native/icons/crown';
import Flag from 'lucide-react-native/icons/flag';
import Handshake from 'lucide-react-native/icons/handshake';
import Heart from 'lucide-react-native/icons/heart';
import Link from 'lucide-react-native/icons/link';
import Signature from 'lucide-react-native/icons/signature';
import Zap from 'lucide-react-native/icons/zap';

import { LIFE_GLYPHS, RECORD_GLYPHS, type ColoredGlyph } from '@/components/records/recordGlyphs';
import type { LifeEntry, TieRole } from '@/lib/domain/chronology';
import { formatEraDate, formatYearRange } from '@/lib/domain/formatHistDate';
import type { RecordLink } from '@/lib/domain/records/recordKind';
import {
  describeParticipation,
  describeVisits,
  joinCaption,
  type Localization,
} from '@/lib/i18n/describeRecord';

interface LifeEntryDescription extends ColoredGlyph {
  title: string;
  caption: string;
  link?: RecordLink;
}

const CHILD_GLYPH: ColoredGlyph = { glyph: Baby, color: 'alliance' };

const TIE_GLYPHS: Record<TieRole, ColoredGlyph> = {
  lord: { glyph: Crown, color: 'lordVassal' },
  vassal: { glyph: Flag, color: 'lordVassal' },
  alliance: { glyph: Handshake, color: 'alliance' },
  hostility: { glyph: Zap, color: 'hostility' },
  spouse: { glyph: Heart, color: 'accent' },
  adoptedChild: CHILD_GLYPH,
  adoptiveParent: CHILD_GLYPH,
  other: { glyph: Link, color: 'textSecondary' },
};

export function describeLifeEntry(
  entry: LifeEntry,
  { t, language }: Localization,
): LifeEntryDescription {
  const eraDate = formatEraDate(entry.date) ?? '';
  switch (entry.type) {
    case 'birth':
    case 'death':
      return {
        ...LIFE_GLYPHS[entry.type],
        title: t(`warlords.life.${entry.type}`),
        caption: eraDate,
      };
    case 'alias':
      return {
        glyph: Signature,
        color: 'textSecondary',
        title: t('warlords.life.alias', { name: entry.alias.name }),
        caption: t(`warlords.aliasTypes.${entry.alias.type}`),
      };
    case 'lordship':
    case 'lordshipEnd': {
      const { castle, fromYear, toYear } = entry.lordship;
      return {
        ...RECORD_GLYPHS.castle,
        title: t(`warlords.life.${entry.type}`, { name: castle.name }),
        caption: joinCaption([
          formatYearRange(fromYear, toYear, language),
          describeVisits(castle, t),
        ]),
        link: castle,
      };
    }
    case 'battle': {
      const { battle } = entry.participation;
      const caption = describeParticipation(entry.participation, t);
      return { ...RECORD_GLYPHS.battle, title: battle.name, caption, link: battle };
    }
    case 'event':
      return {
        ...RECORD_GLYPHS.event,
        title: entry.event.name,
        caption: eraDate,
        link: entry.event,
      };
    case 'childBirth': {
      const title = t('warlords.life.childBirth', { name: entry.warlord.name });
      return { ...CHILD_GLYPH, title, caption: t('warlords.life.child'), link: entry.warlord };
    }
    case 'tie':
      return {
        ...TIE_GLYPHS[entry.role],
        title: t(`warlords.life.${entry.role}`, { name: entry.warlord.name }),
        caption: joinCaption([
          formatYearRange(entry.period.fromYear, entry.period.toYear, language),
          entry.label,
        ]),
        link: entry.warlord,
      };
  }
}
