import { useEffect, useMemo, useState } from 'react';
import throttle from 'lodash.throttle';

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
  const [query, setQuery] = useState('');
  const setQueryThrottled = useMemo(() => throttle(setQuery, SEARCH_THROTTLE_MS), []);

  useEffect(() => {
    setQueryThrottled(text.trim());
  }, [text, setQueryThrottled]);
  useEffect(() => setQueryThrottled.cancel, [setQueryThrottled]);

  return { text, query, setText };
}
