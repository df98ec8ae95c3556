export type Table = ReadonlyMap<string, unknown>;
export type Chunk = readonly (readonly [id: string, value: unknown])[];

/** Android cannot read an item over about 2 MB. 200 of the largest rows stay under 1 MB. */
const MAX_ROWS_PER_CHUNK = 200;

/**
 * Distributes the rows of `table` over chunks. A row stays in its chunk and new rows go to the
 * end, so order is kept, and a chunk without changes keeps its identity and need not be written.
 */
export function updateChunks(
  chunks: readonly Chunk[],
  previousTable: Table,
  table: Table,
): Chunk[] {
  const updatedChunks = chunks.map(chunk => {
    if (chunk.every(row => table.get(row[0]) === row[1])) return chunk;
    return chunk.filter(([id]) => table.has(id)).map(([id]) => [id, table.get(id)] as const);
  });
  while (updatedChunks.at(-1)?.length === 0) updatedChunks.pop();

  const newIds = [...table.keys()].filter(id => !previousTable.has(id));
  if (newIds.length === 0) return updatedChunks;
  const lastRows = [
    ...(updatedChunks.pop() ?? []),
    ...newIds.map(id => [id, table.get(id)] as const),
  ];
  for (let index = 0; index < lastRows.length; index += MAX_ROWS_PER_CHUNK) {
    updatedChunks.push(lastRows.slice(index, index + MAX_ROWS_PER_CHUNK));
  }
  return updatedChunks;
}
