import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { LogEntryButtons } from '@/components/journal/LogEntryButtons';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useLocalization } from '@/hooks/useLocalization';
import { useServices } from '@/hooks/useServices';
import {
  updateCastleProgress,
  type CastleProgressFields,
} from '@/lib/database/commands/updateCastleProgress';
import type { CastleSummary } from '@/lib/domain/records/recordSummary';

import { ListedNumberButton } from './ListedNumberButton';

export function VisitControls({ castle }: { castle: CastleSummary }): ReactNode {
  const { t } = useLocalization();
  const { playHaptic } = useServices();
  const { id, isMarkedVisited, isOnWishList } = castle;
  const { mutate: updateProgress } = useDatabaseMutation(
    (database, fields: CastleProgressFields) => updateCastleProgress(database, id, fields),
    { onSuccess: () => playHaptic('impact') },
  );
  return (
    <>
      <ButtonRow>
        <LogEntryButtons record={castle} variant="primary" />
        <Button
          role="checkbox"
          aria-checked={isOnWishList}
          label={t('records.wishList')}
          glyph={isOnWishList ? BookmarkCheck : Bookmark}
          variant={isOnWishList ? 'primary' : 'tonal'}
          onPress={() => updateProgress({ isOnWishList: !isOnWishList })}
        />
        {(isMarkedVisited || castle.visitCount === 0) && (
          <Button
            role="checkbox"
            aria-checked={isMarkedVisited}
            label={t(isMarkedVisited ? 'castles.markedVisited' : 'castles.markVisited')}
            glyph={isMarkedVisited ? CircleCheck : Stamp}
            variant={isMarkedVisited ? 'primary' : 'tonal'}
            onPress={() => updateProgress({ isMarkedVisited: !isMarkedVisited })}
          />
        )}
      </ButtonRow>
      {castle.topCastleNumber === null && (
        <ListedNumberButton
          name={castle.name}
          onAccept={(topCastleNumber) => updateProgress({ topCastleNumber })}
        />
      )}
    </>
  );
}
