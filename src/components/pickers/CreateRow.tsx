import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';

import { useLocalization } from '@/hooks/useLocalization';
import { translateIssue } from '@/lib/i18n/translateIssue';
import { spacing } from '@/theme';

import { MenuRow } from '../MenuRow';
import { Notice } from '../Notice';

interface CreateRowProps {
  text: string;
  schema: z.ZodType<string, string>;
  getLabel: (name: string) => string;
  onCreate: (name: string) => void;
}

/** Offers to create what a picker's search box names, or says why that name is not possible. */
export function CreateRow({ text, schema, getLabel, onCreate }: CreateRowProps): ReactNode {
  const { t } = useLocalization();
  const result = schema.safeParse(text);
  if (result.success) {
    return (
      <MenuRow
        glyph={Plus}
        color="accent"
        label={getLabel(result.data)}
        onPress={() => onCreate(result.data)}
      />
    );
  }
  const message = result.error.issues[0]?.message ?? 'required';
  return (
    message !== 'required' && <Notice message={translateIssue(message, t)} style={styles.notice} />
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: spacing.lg } });
