import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useLocalization } from '@/hooks/useLocalization';
import { useServices } from '@/hooks/useServices';
import { updateCastleFlags, type CastleFlags } from '@/lib/database/commands/updateCastleFlags';
import type { Castle } from '@/lib/domain/records/castle';

interface VisitControlsProps {
  castle: Castle;
  hasVisitEntries: boolean;
}

export function VisitControls({ castle, hasVisitEntries }: VisitControlsProps): ReactNode {
  const { t } = useLocalization();
  const { playHaptic } = useServices();
  const { id, isMarkedVisited, isOnWishList } = castle;
  const { mutate: updateFlags } = useDatabaseMutation(
    (database, flags: CastleFlags) => updateCastleFlags(database, id, flags),
    { onSuccess: () => playHaptic('impact') },
  );
  return (
    <ButtonRow>
      {(isMarkedVisited || !hasVisitEntries) && (
        <Button
          role="checkbox"
          aria-checked={isMarkedVisited}
          label={t(isMarkedVisited ? 'castles.markedVisited' : 'castles.markVisited')}
          glyph={isMarkedVisited ? CircleCheck : Stamp}
          variant={isMarkedVisited ? 'primary' : 'tonal'}
          onPress={() => updateFlags({ isMarkedVisited: !isMarkedVisited })}
        />
      )}
      <Button
        role="checkbox"
        aria-checked={isOnWishList}
        label={t('records.wishList')}
        glyph={isOnWishList ? BookmarkCheck : Bookmark}
        variant={isOnWishList ? 'primary' : 'tonal'}
        onPress={() => updateFlags({ isOnWishList: !isOnWishList })}
      />
    </ButtonRow>
  );
}
