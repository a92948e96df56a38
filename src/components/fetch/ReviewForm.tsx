import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { groupBy } from '@/lib/domain/collections';
import type { EditorContent } from '@/lib/domain/draft';
import type { LinkableKind } from '@/lib/domain/records/recordKind';
import { describeSources } from '@/lib/reference/describeSources';
import { applyReview } from '@/lib/reference/review/applyReview';
import type { Review, ReviewInput } from '@/lib/reference/review/buildReview';
import { NAME_SCRIPTS } from '@/lib/reference/review/proposeFields';
import { spacing } from '@/theme';

import { Button } from '../Button';
import { Card } from '../Card';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';
import { FieldReviewRow } from './FieldReviewRow';
import { LinkGroup } from './LinkGroup';
import { ReviewHeader } from './ReviewHeader';
import { useReview } from './useReview';

export interface ReviewFormProps {
  input: ReviewInput;
  /** The text that found the record. */
  query: string;
  onApply: (content: EditorContent<LinkableKind>) => void;
  onClose: () => void;
}

function ApplyButton({ review, onPress }: { review: Review; onPress: () => void }): ReactNode {
  const { t } = useLocalization();
  const fieldCount = review.fields.filter(({ isChecked }) => isChecked).length;
  const linkCount = review.links.filter(({ isChecked }) => isChecked).length;
  const counts = [
    fieldCount > 0 && t('fetch.fieldCount', { count: fieldCount }),
    linkCount > 0 && t('fetch.linkCount', { count: linkCount }),
  ]
    .filter(Boolean)
    .join(t('fetch.countSeparator'));
  return (
    <Button
      label={counts ? t('fetch.apply', { counts }) : t('fetch.applyNothing')}
      disabled={!counts}
      onPress={onPress}
    />
  );
}

/** A checkbox for each field and each link that the record would bring into the form. */
export function ReviewForm({ input, query, onApply, onClose }: ReviewFormProps): ReactNode {
  const { t, language } = useLocalization();
  const controls = useReview(input, query);
  const { review, setChecked, setScript } = controls;
  const linkGroups = [...groupBy(review.links, (link) => [link.groupTitle, link])];
  const isUpToDate = review.fields.length === 0 && review.links.length === 0;

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <ReviewHeader record={input.record} />
        {language === 'en' && (
          <SegmentedControl
            options={NAME_SCRIPTS}
            value={review.naming.script}
            getLabel={(script) => t(`fetch.scripts.${script}`)}
            onChange={setScript}
          />
        )}
        {isUpToDate && (
          <Card style={styles.upToDate}>
            <Text isCentered>{t('fetch.upToDate')}</Text>
          </Card>
        )}
        {review.fields.length > 0 && (
          <Card isDivided>
            {review.fields.map((field) => (
              <FieldReviewRow
                key={field.id}
                field={field}
                onToggle={() => setChecked([field.id], !field.isChecked)}
              />
            ))}
          </Card>
        )}
        {linkGroups.map(([title, links]) => (
          <LinkGroup key={title} title={title} links={links} controls={controls} />
        ))}
        <Text variant="footnote" color="textSecondary">
          {t('fetch.sources', { names: describeSources(input.record.entry.sources, t) })}
        </Text>
      </ScrollView>
      <View style={styles.footer}>
        {isUpToDate ? (
          <Button label={t('common.done')} onPress={onClose} />
        ) : (
          <ApplyButton review={review} onPress={() => onApply(applyReview(input, review))} />
        )}
        <Text variant="footnote" color="textSecondary" isCentered maxFontSizeMultiplier={1.5}>
          {t('fetch.notSavedYet')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  upToDate: { padding: spacing.xl },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
