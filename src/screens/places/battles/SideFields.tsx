import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { Button } from '@/components/Button';
import { FetchedMark } from '@/components/fields/FieldFrame';
import { Section } from '@/components/Section';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useEditorContext } from '@/hooks/editor/useEditorContext';
import { useRows } from '@/hooks/editor/useRows';
import { useLocalization } from '@/hooks/useLocalization';
import { useServices } from '@/hooks/useServices';
import { removeSide, type BattleInput, type BattleSide } from '@/lib/domain/records/battle';

import { SideCard } from './SideCard';

export function SideFields(): ReactNode {
  const { t } = useLocalization();
  const { createId } = useServices();
  const { control } = useFormContext<BattleInput>();
  const { rows: sides, setRows, appendRows } = useRows({ control, name: 'sides' });
  const isFetched = useEditorContext().fetchedFields.includes('sides');
  const [sideToRemove, setSideToRemove] = useState<BattleSide | null>(null);

  const confirmRemoval = (side: BattleSide): void => {
    setSideToRemove(null);
    setRows(removeSide(sides, side.id));
  };

  return (
    <Section title={t('battles.sides')} accessory={isFetched && <FetchedMark />}>
      {sides.map((side, index) => (
        <SideCard
          key={side.id}
          side={side}
          sideIndex={index}
          sides={sides}
          isFetched={isFetched}
          onRemove={() =>
            side.participants.length > 0 ? setSideToRemove(side) : confirmRemoval(side)
          }
        />
      ))}
      <Button
        variant="tonal"
        glyph={Plus}
        label={t('battles.addSide')}
        onPress={() => appendRows([{ id: createId(), label: '', participants: [] }])}
      />
      {sideToRemove && (
        <ConfirmSheet
          isDestructive
          title={t('battles.removeSideTitle')}
          message={t('battles.removeSideMessage', { count: sideToRemove.participants.length })}
          confirmLabel={t('battles.removeSide')}
          onConfirm={() => confirmRemoval(sideToRemove)}
          onCancel={() => setSideToRemove(null)}
        />
      )}
    </Section>
  );
}
