import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { AddLinkRow } from '@/components/fields/AddLinkRow';
import { FieldPair } from '@/components/fields/FieldFrame';
import { LinkedRecordRow } from '@/components/fields/LinkedRecordRow';
import { RowsSection } from '@/components/fields/RowsSection';
import { YearField } from '@/components/fields/YearField';
import { useLinkedWarlords } from '@/hooks/editor/useLinkedRecords';
import { useRows } from '@/hooks/editor/useRows';
import { useLocalization } from '@/hooks/useLocalization';
import { useServices } from '@/hooks/useServices';
import type { CastleInput } from '@/lib/domain/records/castle';

export function LordFields(): ReactNode {
  const { t } = useLocalization();
  const { createId } = useServices();
  const { control } = useFormContext<CastleInput>();
  const { rows: lords, appendRows, removeRow } = useRows({ control, name: 'lords' });
  const warlords = useLinkedWarlords(lords.map((lord) => lord.warlordId));
  return (
    <RowsSection name="lords" title={t('castles.lords')}>
      {lords.map(({ id, warlordId, fromYear, toYear }, index) => (
        <LinkedRecordRow
          key={id}
          path={`lords.${index}`}
          record={warlords.get(warlordId)}
          caption={fromYear || toYear ? `${fromYear ?? ''}–${toYear ?? ''}` : t('castles.addYears')}
          isInitiallyOpen={fromYear === ''}
          onRemove={() => removeRow(index)}
        >
          <FieldPair>
            <YearField
              control={control}
              name={`lords.${index}.fromYear`}
              label={t('editor.fromYear')}
            />
            <YearField
              control={control}
              name={`lords.${index}.toYear`}
              label={t('editor.toYear')}
            />
          </FieldPair>
        </LinkedRecordRow>
      ))}
      <AddLinkRow
        kinds={['warlord']}
        label={t('castles.addLord')}
        onPick={(picks) =>
          appendRows(
            picks.map(({ id }) => ({ id: createId(), warlordId: id, fromYear: '', toYear: '' })),
          )
        }
      />
    </RowsSection>
  );
}
