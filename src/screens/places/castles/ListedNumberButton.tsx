import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useLocalization } from '@/hooks/useLocalization';
import { loadTopCastles } from '@/lib/reference/topCastles';

interface ListedNumberButtonProps {
  name: string;
  onAccept: (topCastleNumber: number) => void;
}

/** Offers the number of the Top 100 castle called `name`. Renders nothing for another name. */
export function ListedNumberButton({ name, onAccept }: ListedNumberButtonProps): ReactNode {
  const { t } = useLocalization();
  const number = loadTopCastles().find((castle) => castle.name === name.trim())?.topCastleNumber;
  if (number === undefined) return null;
  return (
    <Button
      variant="tonal"
      glyph={Plus}
      label={t('castles.useTopCastleNumber', { number })}
      onPress={() => onAccept(number)}
    />
  );
}
