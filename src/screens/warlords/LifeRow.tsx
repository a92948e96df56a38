import type { ReactNode } from 'react';

import { ChronologyRow } from '@/components/records/ChronologyRow';
import { Text } from '@/components/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { useRecordNavigation } from '@/hooks/useRecordNavigation';
import type { LifeEntry } from '@/lib/domain/chronology';
import { formatYear } from '@/lib/domain/formatHistDate';
import type { Warlord } from '@/lib/domain/records/warlord';
import { formatAge } from '@/lib/i18n/describeRecord';

import { describeLifeEntry } from './describeLifeEntry';

const GUTTER_WIDTH = 64;

interface LifeRowProps {
  warlord: Warlord;
  entry: LifeEntry;
  isLast: boolean;
}

export function LifeRow({ warlord, entry, isLast }: LifeRowProps): ReactNode {
  const localization = useLocalization();
  const { openRecord } = useRecordNavigation();
  const { link, ...description } = describeLifeEntry(entry, localization);
  const age = entry.type === 'birth' ? '' : formatAge(warlord, entry.date, localization.t);
  const gutter = (
    <>
      <Text variant="name">{formatYear(entry.date, localization.language)}</Text>
      {age !== '' && (
        <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={1.5}>
          {age}
        </Text>
      )}
    </>
  );
  return (
    <ChronologyRow
      {...description}
      gutter={gutter}
      gutterWidth={GUTTER_WIDTH}
      isContinued={!isLast}
      onPress={link && (() => openRecord(link))}
    />
  );
}
