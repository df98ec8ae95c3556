import { useState } from 'react';

import { useThrottledValue } from './useThrottledValue';

const SEARCH_THROTTLE_MS = 150;

export interface SearchText {
  /** What the field shows. */
  text: string;
  /** The trimmed text, throttled. */
  query: string;
  setText: (text: string) => void;
}

export function useSearchText(): SearchText {
  const [text, setText] = useState('');
  const query = useThrottledValue(text.trim(), SEARCH_THROTTLE_MS);
  return { text, query, setText };
}
