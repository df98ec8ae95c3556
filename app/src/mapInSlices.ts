const SLICE_DURATION_MS = 16;

export type ProgressListener = (doneCount: number, totalCount: number) => void;

/** `items.map`, which yields about once a frame so that the screen stays responsive. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  transform: (item: Item) => Result,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStartMs = Date.now();
  for (const item of items) {
    if (Date.now() - sliceStartMs > SLICE_DURATION_MS) {
      onProgress?.(results.length, items.length);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
    results.push(transform(item));
  }
  return results;
}
