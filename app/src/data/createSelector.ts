import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

import type { RootState } from './types';

// The default memoizer would keep a result for every clock tick and every search query.
const LAST_RESULT_ONLY = { memoize: lruMemoize, argsMemoize: lruMemoize };

function hasSameItems(left: unknown[], right: unknown[]): boolean {
  return left.length === right.length && left.every((item, index) => item === right[index]);
}

export const createAppSelector = createSelectorCreator(LAST_RESULT_ONLY).withTypes<RootState>();

/** Creates a selector that returns its previous list while the items are identical. */
export const createListSelector = createSelectorCreator({
  ...LAST_RESULT_ONLY,
  memoizeOptions: { resultEqualityCheck: hasSameItems },
}).withTypes<RootState>();
