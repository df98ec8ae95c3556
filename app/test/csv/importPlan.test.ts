import { readFileSync } from 'node:fs';

import { createPickedFile } from '@towboard/dev/standIns/FakeDevice';
import { MAX_ASSET_COUNT, MAX_BODY_BYTES } from '@towboard/domain';

import { createImportPlan } from '../../src/features/csv/importPlan';
import { readFleetFile } from '../../src/features/csv/readFleetFile';

const CLEAN_FILE = 'number,name,mmsi\nCBC 212,Étoile,\nMV-ALTON,,368000001\n';
const EXPECTED_FIELDS = [
  { type: 'barge', number: 'CBC-212', name: 'Étoile', mmsi: null, notes: '' },
  { type: 'vessel', number: 'MV-ALTON', name: null, mmsi: '368000001', notes: '' },
];

async function planImport(content, fleetAssets = []) {
  const fleet = {
    number: new Map(fleetAssets.map(asset => [asset.number, asset])),
    mmsi: new Map(fleetAssets.map(asset => [asset.mmsi, asset])),
  };
  return createImportPlan(await readFleetFile(createPickedFile(content)), fleet);
}

it.each([
  ['commas', CLEAN_FILE],
  ['semicolons', CLEAN_FILE.replaceAll(',', ';')],
  ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
  ['a byte-order mark', `\uFEFF${CLEAN_FILE}`],
  ['CRLF', CLEAN_FILE.replaceAll('\n', '\r\n')],
  ['mixed line breaks', CLEAN_FILE.replace('\n', '\r\n')],
  ['empty rows', CLEAN_FILE.replaceAll('\n', '\n\n,,\n')],
  [
    'a title with a comma above a header with semicolons',
    `Fleet list, January\n\n${CLEAN_FILE.replaceAll(',', ';')}`,
  ],
  ['an MMSI formatted as a number', CLEAN_FILE.replace('368000001', '"368,000,001.00"')],
  ['a repeated header', CLEAN_FILE.replace('MV-', 'number,name,mmsi\nMV-')],
  [
    'other headers, in another order',
    ' MMSI ,Built,Barge No.,NAME\n,1993,CBC 212,Étoile\n368000001,2010,MV-ALTON,\n',
  ],
])('reads a file with %s', async (_description, content) => {
  const plan = await planImport(content);

  expect(plan.newRows.map(row => row.fields)).toEqual(EXPECTED_FIELDS);
  expect(plan.problemRows).toEqual([]);
});

it('reads a file with only a number column', async () => {
  expect((await planImport('Number\nB 1\n')).newRows).toMatchObject([
    { fields: { type: 'barge', number: 'B-1' } },
  ]);
});

it('reads the 200 assets of the sample fleet', async () => {
  expect((await planImport(readFileSync('dev/sample-fleet.csv'))).newRows).toHaveLength(200);
});

it('skips a row whose number is already in the fleet', async () => {
  expect(
    (await planImport(CLEAN_FILE, [{ id: 'id', number: 'CBC-212' }])).existingRows,
  ).toMatchObject([{ rowNumber: 2, number: 'CBC-212' }]);
});

it.each([
  ['a repeated number', 'mv 1,,', 'Duplicate of row 3'],
  ['a repeated MMSI', 'MV-2,368000001,', 'Same MMSI as row 3'],
  ['an MMSI that is in the fleet', 'MV-2,368000009,', 'MMSI already used by MV-9'],
  ['an MMSI that a spreadsheet rounded', 'MV-2,3.68E+08,', 'exactly 9 digits'],
  ['a towboat without an MMSI', 'MV-2,,Towboat', '9-digit MMSI'],
  ['no number', ',,barge', 'Enter a number'],
  ['too many cells', 'B-1,,barge,extra', 'More values'],
])('reports %s by its spreadsheet row', async (_description, row, expectedMessage) => {
  const plan = await planImport(`Title\nnumber,mmsi,type\nMV-1,368000001,\n\n${row}\n`, [
    { id: 'id', number: 'MV-9', mmsi: '368000009' },
  ]);

  expect(plan.problemRows).toMatchObject([
    { rowNumber: 5, message: expect.stringContaining(expectedMessage) },
  ]);
});

it.each([
  ['a workbook', Buffer.from('PK\x03\x04\xff', 'latin1'), 'workbook'],
  ['an empty file', '', 'is empty'],
  ['Windows-1252', Buffer.from(CLEAN_FILE, 'latin1'), 'encoding isn’t UTF-8'],
  ['UTF-16', Buffer.from('number\nB-1\n', 'utf16le'), 'encoding isn’t UTF-8'],
  ['a file without a number column', 'name,notes\nCorn,\n', 'no “number” column'],
  ['a file with two number columns', 'number,Number\n1,2\n', 'two “number” columns'],
  ['an unclosed quotation mark', 'number,notes\nB-1,\nB-2,"200 ft\nB-3,\n', 'Row 3'],
  ['a file over 5 MB', Buffer.alloc(MAX_BODY_BYTES + 1, 'a'), 'larger than 5 MB'],
  [
    'more rows than a workspace holds',
    `number\n${'B-1\n'.repeat(MAX_ASSET_COUNT + 1)}`,
    'at most 50,000',
  ],
])('refuses %s and names the cause', async (_description, content, expectedMessage) => {
  await expect(planImport(content)).rejects.toThrow(expectedMessage);
});

it('refuses a file that would exceed the asset limit', async () => {
  const fleetAssets = Array.from({ length: MAX_ASSET_COUNT - 1 }, (_, index) => ({
    number: `B-${index}`,
  }));

  await expect(planImport(CLEAN_FILE, fleetAssets)).rejects.toThrow('go over by 1');
});
