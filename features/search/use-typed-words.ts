import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import { searchWordsOf } from '@/utils/words';

const TYPING_PAUSE = 300;

/** What is in a search box. Its `words` wait for a pause, since each search is paid for. */
export function useTypedWords() {
  const [typed, setTyped] = useState('');
  const [settled] = useDebounce(typed, TYPING_PAUSE);
  return { value: typed, onChange: setTyped, words: searchWordsOf(typed && settled) };
}

export type TypedWords = ReturnType<typeof useTypedWords>;
