import { colToLetter } from 'hucre/xlsx';

import type { Sheet } from './readSheet';

const SAMPLED_ROW_COUNT = 200;
const EXAMPLE_COUNT = 3;
const MAX_TEXT_LENGTH = 40;

export interface ColumnSummary {
  index: number;
  title: string;
  examples: string[];
}

/** Lists the columns that have a header, or a value in the first rows. */
export function summarizeColumns({ headerCells, rows }: Sheet): ColumnSummary[] {
  const sampledCells = rows.slice(0, SAMPLED_ROW_COUNT).map(row => row.cells);
  const length = headerCells?.length ?? Math.max(...sampledCells.map(cells => cells.length));
  return Array.from({ length }, (_, index) => {
    const values = new Set(
      sampledCells.flatMap(cells => cells[index]?.slice(0, MAX_TEXT_LENGTH) || []),
    );
    return {
      index,
      title: headerCells?.[index]?.slice(0, MAX_TEXT_LENGTH) || `Column ${colToLetter(index)}`,
      examples: [...values].slice(0, EXAMPLE_COUNT),
    };
  }).filter(({ index, examples }) => headerCells?.[index] || examples.length > 0);
}
