import type { ReactNode } from 'react';

import { Section } from '../Section';
import { Text } from '../Text';

/** A summary or a memo, under `title` if given. Renders nothing for blank text. */
export function Prose({ title, text }: { title?: string; text: string }): ReactNode {
  if (text.trim() === '') return null;
  const paragraph = <Text selectable>{text.trim()}</Text>;
  return title === undefined ? paragraph : <Section title={title}>{paragraph}</Section>;
}
