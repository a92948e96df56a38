import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const DEBOUNCE_MS = 80;

export interface SearchText {
  /** What the search box shows. */
  text: string;
  /** What is searched for. The first keystroke searches at once, and a burst once at its end. */
  debouncedText: string;
  setText: (text: string) => void;
}

export function useSearchText(initialText = ''): SearchText {
  const [text, setText] = useState(initialText);
  const [debouncedText] = useDebounce(text.trim(), DEBOUNCE_MS, { leading: true });
  return { text, debouncedText, setText };
}
