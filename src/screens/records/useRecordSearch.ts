import { useState } from 'react';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';

/** Long enough to skip the partial syllables of Hangul composition. */
const SEARCH_DELAY_MS = 250;

interface RecordSearch {
  /** The text in the search field, or null while the field is closed. */
  inputText: string | null;
  setInputText(text: string | null): void;
  /** The trimmed text to search for. Empty when there is no search. */
  searchText: string;
}

export function useRecordSearch(): RecordSearch {
  const [inputText, setInputText] = useState<string | null>(null);
  const trimmedText = inputText?.trim() ?? '';
  const debouncedText = useDebouncedValue(trimmedText, SEARCH_DELAY_MS);
  // Clearing or closing the field takes effect without the delay.
  const searchText = trimmedText === '' ? '' : debouncedText;
  return { inputText, setInputText, searchText };
}
