import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import type { RecordSummary } from '@/lib/domain/records/recordSummary';
import { describeRecord, joinCaption, type Localization } from '@/lib/i18n/describeRecord';
import { summarizeReference } from '@/lib/reference/definitions/referenceDefinitions';
import { describeSources } from '@/lib/reference/describeSources';
import type { LinkRow } from '@/lib/reference/review/buildReview';
import {
  getNameInScript,
  listLinkedFields,
  type NamingContext,
} from '@/lib/reference/review/proposeFields';
import { spacing } from '@/theme';

import { Badge } from '../Badge';
import { Button } from '../Button';
import { CheckMark } from '../Checkbox';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Aligns with the text beside the check mark. */
const TEXT_INSET = 46;

interface LinkDetailsProps {
  link: LinkRow;
  naming: NamingContext;
}

interface LinkReviewRowProps extends LinkDetailsProps {
  onToggle: () => void;
  onToggleSuggestion: () => void;
}

function describeNamedRecord(record: RecordSummary, localization: Localization): string {
  return joinCaption([record.name, describeRecord(record, localization)]);
}

function LinkDetails({ link: { target, reference }, naming }: LinkDetailsProps): ReactNode {
  const { t } = naming;
  return (
    <View style={styles.details}>
      {target ? (
        <Text variant="callout">
          {t('fetch.linksExisting', { description: describeNamedRecord(target, naming) })}
        </Text>
      ) : (
        <>
          {listLinkedFields(reference, naming).map(({ id, label, text }) => (
            <View key={id}>
              <Text variant="footnote" color="textSecondary">
                {label}
              </Text>
              <Text variant="callout">{text}</Text>
            </View>
          ))}
          <Text variant="footnote" color="textSecondary">
            {t('fetch.sources', { names: describeSources(reference.entry.sources, t) })}
          </Text>
        </>
      )}
    </View>
  );
}

/** A linked warlord or castle. It opens to show what the link would add to the notebook. */
export function LinkReviewRow({
  link,
  naming,
  onToggle,
  onToggleSuggestion,
}: LinkReviewRowProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const [isOpen, setIsOpen] = useState(false);
  const { reference, target, suggestion, isChecked, isNew, closesCycle, currentText } = link;
  const name = getNameInScript(reference, naming.script);
  const caption = link.caption || describeRecord(summarizeReference(reference), localization);

  return (
    <View>
      <View style={styles.header}>
        <Touchable
          role="checkbox"
          aria-checked={isChecked}
          disabled={closesCycle}
          onPress={onToggle}
          style={styles.summary}
        >
          <CheckMark isChecked={isChecked} />
          <View style={styles.texts}>
            <View style={styles.title}>
              <Text variant="name" style={styles.name}>
                {name}
              </Text>
              <Badge label={t(isNew ? 'records.newBadge' : 'fetch.inNotebook')} />
            </View>
            {caption !== '' && (
              <Text variant="caption" color="textSecondary">
                {caption}
              </Text>
            )}
            {currentText ? (
              <Text variant="caption" color="warning">
                {t('fetch.wouldReplace', { text: currentText })}
              </Text>
            ) : null}
            {closesCycle && (
              <Text variant="caption" color="error">
                {t('diagrams.relationErrors.ancestryCycle')}
              </Text>
            )}
          </View>
        </Touchable>
        <IconButton
          glyph={isOpen ? ChevronUp : ChevronDown}
          label={t('fetch.details', { name })}
          aria-expanded={isOpen}
          color="textSecondary"
          size={18}
          onPress={() => setIsOpen(!isOpen)}
        />
      </View>
      {suggestion && (
        <View style={styles.suggestion}>
          <Text variant="caption" color="warning" style={styles.suggestionText}>
            {t(target ? 'fetch.suggestion' : 'fetch.rejectedSuggestion', {
              description: describeNamedRecord(suggestion, localization),
            })}
          </Text>
          <Button
            variant="plain"
            isCompact
            label={t(target ? 'fetch.rejectSuggestion' : 'fetch.acceptSuggestion')}
            onPress={onToggleSuggestion}
          />
        </View>
      )}
      {isOpen && <LinkDetails link={link} naming={naming} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexShrink: 1 },
  suggestion: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginTop: -spacing.xs,
    paddingLeft: TEXT_INSET,
    paddingBottom: spacing.xs,
  },
  suggestionText: { flexGrow: 1, flexBasis: 140, paddingRight: spacing.sm },
  details: {
    gap: spacing.sm,
    paddingLeft: TEXT_INSET,
    paddingRight: spacing.md,
    paddingBottom: spacing.md,
  },
});
