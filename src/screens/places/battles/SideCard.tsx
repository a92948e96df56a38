import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { Card } from '@/components/Card';
import { AddLinkRow } from '@/components/fields/AddLinkRow';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { RemovableField } from '@/components/fields/RemovableField';
import { LinkedRecordRow } from '@/components/fields/LinkedRecordRow';
import { TextField } from '@/components/fields/TextField';
import { useLinkedWarlords } from '@/hooks/editor/useLinkedRecords';
import { useRows } from '@/hooks/editor/useRows';
import { useLocalization } from '@/hooks/useLocalization';
import { useServices } from '@/hooks/useServices';
import { getParticipantIds, type BattleInput, type BattleSide } from '@/lib/domain/records/battle';
import { joinCaption } from '@/lib/i18n/describeRecord';

interface SideCardProps {
  side: BattleSide;
  sideIndex: number;
  sides: BattleSide[];
  isFetched: boolean;
  onRemove: () => void;
}

export function SideCard({
  side,
  sideIndex,
  sides,
  isFetched,
  onRemove,
}: SideCardProps): ReactNode {
  const { t } = useLocalization();
  const { createId } = useServices();
  const { control } = useFormContext<BattleInput>();
  const path = `sides.${sideIndex}` as const;
  const { appendRows, removeRow } = useRows({ control, name: `${path}.participants` });
  const warlords = useLinkedWarlords(getParticipantIds({ sides }));
  const otherSideIds = sides.flatMap(({ id }) => (id === side.id ? [] : id));

  const getSideName = (sideId: string): string => {
    const index = sides.findIndex(({ id }) => id === sideId);
    return sides[index]?.label || t('battles.sideLabel', { number: index + 1 });
  };

  return (
    <Card isDivided isFetched={isFetched}>
      <RemovableField name={getSideName(side.id)} onRemove={onRemove}>
        <TextField
          control={control}
          name={`${path}.label`}
          label={t('battles.sideLabel', { number: sideIndex + 1 })}
          placeholder={t('battles.sideLabelPlaceholder')}
          autoFocus={side.label === ''}
        />
      </RemovableField>
      {side.participants.map(({ id, warlordId, role, defectedToSideId }, index) => {
        const rowPath = `${path}.participants.${index}` as const;
        const defection =
          defectedToSideId && t('warlords.defection', { side: getSideName(defectedToSideId) });
        return (
          <LinkedRecordRow
            key={id}
            path={rowPath}
            record={warlords.get(warlordId)}
            caption={joinCaption([role, defection]) || t('battles.addRole')}
            onRemove={() => removeRow(index)}
          >
            <TextField
              control={control}
              name={`${rowPath}.role`}
              label={t('battles.role')}
              placeholder={t('battles.rolePlaceholder')}
            />
            {otherSideIds.length > 0 && (
              <ChoiceField
                control={control}
                name={`${rowPath}.defectedToSideId`}
                label={t('battles.defectedTo')}
                options={[null, ...otherSideIds]}
                getLabel={(sideId) => (sideId ? getSideName(sideId) : t('battles.noDefection'))}
              />
            )}
          </LinkedRecordRow>
        );
      })}
      <AddLinkRow
        isMultiple
        kinds={['warlord']}
        label={t('editor.addWarlords')}
        excludedIds={getParticipantIds({ sides })}
        onPick={(picks) =>
          appendRows(
            picks.map(({ id }) => ({
              id: createId(),
              warlordId: id,
              role: '',
              defectedToSideId: null,
            })),
          )
        }
      />
    </Card>
  );
}
