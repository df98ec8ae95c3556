import fc from 'fast-check';

import { MemoryStorage } from '@towboard/dev/standIns/MemoryStorage';
import { buildBarge } from '@towboard/dev/testing/builders';

import { TableStore } from '../../src/data/storage/TableStore';

async function loadRows(storage, formatVersion = 1) {
  const state = await new TableStore(storage, 'test', formatVersion).loadState();
  return state.tables.rows;
}

it('keeps every entry readable at ten times the largest fleet, with the longest notes', async () => {
  const storage = new MemoryStorage();
  const asset = buildBarge({ name: '船'.repeat(80), notes: '船'.repeat(1000) });
  const rows = new Map(
    Array.from({ length: 52_200 }, (_, index) => [`${asset.id}${index}`, asset]),
  );

  await new TableStore(storage, 'test', 1).saveState({ tables: { rows } });

  expect((await loadRows(storage)).size).toBe(rows.size);
});

it('refuses to load another format version', async () => {
  const storage = new MemoryStorage();
  await new TableStore(storage, 'test', 2).saveState({ tables: { rows: new Map() } });

  await expect(loadRows(storage, 1)).rejects.toThrow('format 2');
});

it('loads the rows in order after any sequence of additions and removals', async () => {
  const editArbitrary = fc.record({
    start: fc.nat(600),
    removedCount: fc.nat(500),
    addedCount: fc.nat(500),
  });
  const property = fc.asyncProperty(fc.array(editArbitrary, { minLength: 1 }), async edits => {
    const storage = new MemoryStorage();
    const store = new TableStore(storage, 'test', 1);
    const rows = [];
    for (const [editIndex, { start, removedCount, addedCount }] of edits.entries()) {
      rows.splice(start, removedCount);
      rows.push(
        ...Array.from({ length: addedCount }, (_, index) => [`${editIndex}-${index}`, index]),
      );
      await store.saveState({ tables: { rows: new Map(rows) } });
    }

    expect([...(await loadRows(storage))]).toEqual(rows);
  });

  await fc.assert(property, { seed: 1, numRuns: 50 });
});
