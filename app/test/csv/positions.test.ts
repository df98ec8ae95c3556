import { readFileSync } from 'node:fs';

import { selectEntries } from '../../src/data/fleet/selectors';
import { selectBargeLists } from '../../src/features/board/selectors';
import { applyImport } from '../../src/features/csv/applyImport';
import { setUpImporter } from './importer';

const HEADER = 'number,towed_by,lat,lon,river,mile,location,reported_at';

const importer = setUpImporter();
const { previewFile, importFile } = importer;

it.each([
  ['towed_by', 'Miss Dot,36,-90,LMR,120,Dock', { vessel: { number: 'MV-1' } }],
  ['lat', ',36,-90,LMR,120,Dock', { coordinate: { lat: 36, lon: -90 } }],
  ['river', ',,,LMR,120,Dock', { coordinate: { lat: expect.closeTo(35) } }],
  ['location', ',,,,,dock', { coordinate: { lat: 37 } }],
])('uses %s when it is the first filled position column', async (_column, cells, move) => {
  await importFile('number,name,mmsi,location,lat,lon\nMV-1,Miss Dot,999000301\nB-9,,,Dock,37,-90');

  expect((await previewFile(`${HEADER}\nB-1,${cells}`)).moves).toMatchObject([{ move }]);
});

it.each([
  ['MV-9', 'No vessel'],
  [',35,90', 'minus sign'],
  [',35', 'Needs both'],
  [',,,LMR,900', 'no mile 900'],
  [',,,,,Dock', 'No location'],
  [',35,-90,,,,2099-01-01', 'in the future'],
])('makes no move for "%s" and reports "%s"', async (cells, message) => {
  expect(await previewFile(`${HEADER}\nB-1,${cells}`)).toMatchObject({
    moves: [],
    rows: [{ moveProblem: expect.stringContaining(message) }],
  });
});

it('does not move a barge that has a position', async () => {
  await importFile('number,lat,lon\nB-1,35,-90');

  expect((await previewFile('number,lat,lon\nB-1,36,-90')).moves).toEqual([]);
});

it('does not move a barge that was moved after the preview', async () => {
  await importFile('number\nB-1');
  const preview = await previewFile('number,lat,lon\nB-1,36,-90');
  await importFile('number,lat,lon\nB-1,35,-90');

  await importer.phone.dispatch(applyImport(preview));

  expect(selectEntries(importer.phone.state)).toMatchObject([
    { lastKnown: { position: { lat: 35 } } },
  ]);
});

it('gives distinct coordinates distinct times', async () => {
  await importFile(
    'number,lat,lon,since\nB-1,35,-90\nB-2,36,-90\nB-3,37,-90,2024-03-04\nB-4,38,-90,2024-03-04',
  );

  const times = selectEntries(importer.phone.state).map(
    entry => entry.lastKnown.position.reported_at,
  );
  expect(new Set(times).size).toBe(4);
});

it('creates a location once for all rows that name it', async () => {
  const preview = await previewFile(
    'number,location,river,mile\nB-1,dock\nB-2,Dock,LMR,120\nB-3,DOCK,LMR,120',
  );

  expect(preview.newFacilities).toMatchObject([{ name: 'Dock' }]);
  expect(preview.moves).toHaveLength(3);
});

it('puts every barge of the sample fleet in a tow or at a location', async () => {
  await importFile(readFileSync('dev/sample-fleet.csv'));

  expect(selectEntries(importer.phone.state)).toHaveLength(200);
  const { unpositioned, elsewhere } = selectBargeLists(importer.phone.state);
  // A towed barge has no position until its vessel's first AIS report.
  expect(unpositioned.filter(entry => !entry.towingVessel)).toHaveLength(0);
  expect(elsewhere).toHaveLength(0);
});
