import fc from 'fast-check';

import { MemoryStorage } from '@towboard/dev/standIns/MemoryStorage';
import { buildBarge } from '@towboard/dev/testing/builders';

import { TableStore } from '../../src/data/storage/TableStore';

async function loadRows(storage, migrations = []) {
  const state = await new TableStore(storage, 'test', migrations).loadState();
  return state.tables.rows;
}

it('keeps every entry readable at ten times the largest fleet, with the longest notes', async () => {
  const storage = new MemoryStorage();
  const asset = buildBarge({ name: '船'.repeat(80), notes: '船'.repeat(1000) });
  const rows = new Map(
    Array.from({ length: 52_200 }, (_, index) => [`${asset.id}${index}`, asset]),
  );

  await new TableStore(storage, 'test', []).saveState({ tables: { rows } });

  expect((await loadRows(storage)).size).toBe(rows.size);
});

function appendSuffix(suffix) {
  return ({ tables }) => ({ tables: { rows: new Map([['id', tables.rows.get('id') + suffix]]) } });
}

async function saveRow(migrations) {
  const storage = new MemoryStorage();
  await new TableStore(storage, 'test', migrations).saveState({
    tables: { rows: new Map([['id', 'value']]) },
  });
  return storage;
}

it('refuses to load a newer format version', async () => {
  const storage = await saveRow([appendSuffix('-2')]);

  await expect(loadRows(storage)).rejects.toThrow('format 2');
});

it('applies only the migrations after the stored format version, in order', async () => {
  const migrations = ['-2', '-3', '-4'].map(appendSuffix);
  const storage = await saveRow(migrations.slice(0, 1));

  expect((await loadRows(storage, migrations)).get('id')).toBe('value-3-4');
});

it('stores migrated rows with the next save', async () => {
  const migrations = [appendSuffix('-2')];
  const storage = await saveRow([]);
  const store = new TableStore(storage, 'test', migrations);

  await store.saveState(await store.loadState());

  expect((await loadRows(storage, migrations)).get('id')).toBe('value-2');
});

it('loads the rows in order after any sequence of additions and removals', async () => {
  const editArbitrary = fc.record({
    start: fc.nat(600),
    removedCount: fc.nat(500),
    addedCount: fc.nat(500),
  });
  const property = fc.asyncProperty(fc.array(editArbitrary, { minLength: 1 }), async edits => {
    const storage = new MemoryStorage();
    const store = new TableStore(storage, 'test', []);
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
