import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Chip, ChipGroup } from '@/components/Chip';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { Notice } from '@/components/Notice';
import { RecordPickerSheet } from '@/components/pickers/RecordPickerSheet';
import { RelationPair, type RelationEnd } from '@/components/relations/RelationPair';
import { DiscardSheet } from '@/components/sheets/DiscardSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { useSaveRelations } from '@/hooks/diagrams/useSaveRelations';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLocalization } from '@/hooks/useLocalization';
import { useServices } from '@/hooks/useServices';
import { readWarlordLinks } from '@/lib/database/queries/warlordLinks';
import { createIdentity } from '@/lib/domain/fieldSchemas';
import { concatNotebooks, createNotebook, type Notebook } from '@/lib/domain/notebook';
import { createRelation, getSubtypes, type RelationSubtype } from '@/lib/domain/relation';
import { planRelations, selectPartners, type RelativeRole } from '@/lib/domain/relative';

/** `additions` holds the warlord if they are not stored yet. */
export type WarlordChoice = RelationEnd & { additions?: Notebook };

interface RelativeSheetProps {
  person: RelationEnd;
  role: RelativeRole;
  relative: WarlordChoice;
  onAdded: () => void;
  onClose: () => void;
}

function renderOption(
  key: string,
  label: string,
  isSelected: boolean,
  onPress: () => void,
): ReactNode {
  return (
    <Chip
      key={key}
      role="radio"
      aria-checked={isSelected}
      label={label}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

/** Asks how a picked parent, spouse or child is related, and stores the relations. */
export function RelativeSheet(props: RelativeSheetProps): ReactNode {
  const { person, role, relative, onAdded, onClose } = props;
  const { t } = useLocalization();
  const { createId } = useServices();
  const [subtype, setSubtype] = useState<RelationSubtype>(null);
  const [partner, setPartner] = useState<WarlordChoice | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { data: links } = useDatabaseQuery(['relatives', person.id], (database) =>
    readWarlordLinks(database, person.id),
  );
  const { saveChange, errorText } = useSaveRelations(() => {
    onAdded();
    onClose();
  });

  const partners = selectPartners(links?.relatedWarlords ?? [], role).filter(
    ({ id }) => id !== relative.id,
  );
  const isPartnerListed = !partner || partners.some(({ id }) => id === partner.id);
  const options: WarlordChoice[] = isPartnerListed ? partners : [...partners, partner];
  const plan = planRelations({
    personId: person.id,
    role,
    relativeId: relative.id,
    subtype,
    partnerId: partner?.id,
  });

  const additions = [relative, partner]
    .flatMap((choice) => choice?.additions ?? [])
    .reduce(concatNotebooks, createNotebook());
  const hasTypedName = additions.records.warlord.length > 0;

  const saveRelative = (): void =>
    saveChange({
      relations: plan.map((fields) => createRelation(createIdentity(createId()), fields)),
      additions,
    });

  const footer = (
    <>
      {errorText !== null && <Notice isError message={errorText} />}
      <Button label={t('common.save')} onPress={saveRelative} />
    </>
  );
  const title = t(`diagrams.addRelative.${role}`, { name: person.name });

  return (
    <>
      <Sheet
        title={title}
        footer={footer}
        onClose={() => (hasTypedName ? setIsDiscarding(true) : onClose())}
      >
        <RelationPair relation={plan[0]} warlords={[person, relative]} />
        {(role === 'child' || options.length > 0) && (
          <FieldFrame label={t(role === 'child' ? 'diagrams.otherParent' : 'diagrams.marriedTo')}>
            <ChipGroup>
              {options.map((option) =>
                renderOption(option.id, option.name, option.id === partner?.id, () =>
                  setPartner(option),
                ),
              )}
              {renderOption('none', t('diagrams.noPartner'), !partner, () => setPartner(null))}
              <Chip label={t('diagrams.someoneElse')} onPress={() => setIsPicking(true)} />
            </ChipGroup>
          </FieldFrame>
        )}
        <FieldFrame label={t('diagrams.subtypeLabel')}>
          <ChipGroup>
            {getSubtypes(plan[0].kind).map((option) =>
              renderOption(
                String(option),
                t(option ? `diagrams.subtypes.${option}` : 'diagrams.unspecified'),
                option === subtype,
                () => setSubtype(option),
              ),
            )}
          </ChipGroup>
        </FieldFrame>
      </Sheet>
      {isDiscarding && <DiscardSheet onDiscard={onClose} onKeep={() => setIsDiscarding(false)} />}
      {isPicking && (
        <RecordPickerSheet
          kinds={['warlord']}
          title={t('diagrams.chooseWarlord')}
          excludedIds={[person.id, relative.id]}
          onPick={([picked], created) => picked && setPartner({ ...picked, additions: created })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
