import { writeXlsx } from 'hucre/xlsx';

import { setUpImporter } from './importer';

const CLEAN_FILE = 'number,name,mmsi,notes\nQX 101,,,195’ × 35’\nMV-1,Miss Renée,999000301,\n';
const MEGABYTE = 1024 * 1024;

const { previewFile } = setUpImporter();

async function buildWorkbook(...sheets) {
  return Buffer.from(await writeXlsx({ sheets }));
}

it.each([
  ['commas', CLEAN_FILE],
  ['semicolons below a title', `Fleet list, January\n\n${CLEAN_FILE.replaceAll(',', ';')}`],
  ['UTF-16 and tabs', Buffer.from(`\uFEFF${CLEAN_FILE.replaceAll(',', '\t')}`, 'utf16le')],
  ['a byte-order mark', `\uFEFF${CLEAN_FILE}`],
  ['CRLF', CLEAN_FILE.replaceAll('\n', '\r\n')],
  ['mixed line breaks', CLEAN_FILE.replace('\n', '\r\n')],
  ['empty rows', CLEAN_FILE.replaceAll('\n', '\n\n,,\n')],
  ['a formatted MMSI', CLEAN_FILE.replace('999000301', '"999,000,301.00"')],
  ['a repeated header', CLEAN_FILE.replace('MV-', 'number,name,mmsi,notes\nMV-')],
])('reads a file with %s', async (_description, content) => {
  expect(await previewFile(content)).toMatchObject({
    problems: [],
    newAssets: [
      { type: 'barge', number: 'QX-101', notes: '195’ × 35’' },
      { type: 'vessel', number: 'MV-1', name: 'Miss Renée', mmsi: '999000301' },
    ],
  });
});

it('reports the Windows-1252 rows and imports the others', async () => {
  const content = Buffer.from(
    'Number,Name,MMSI,Notes\nMV-1,Miss Renée,999000301,\nQX 101,,,195\x92 × 35\x92\nQX 102,,,',
    'latin1',
  );
  const problem = { message: expect.stringContaining('encoding') };

  expect(await previewFile(content)).toMatchObject({
    problems: [problem, problem],
    newAssets: [{ number: 'QX-102' }],
  });
});

it.each([
  ['a corrupt workbook', 'PK\x03\x04x', 'can’t read this workbook'],
  ['a workbook over 1 MB', 'PK\x03\x04'.padEnd(MEGABYTE + 1), 'larger than 1 MB'],
  ['text over 5 MB', Buffer.alloc(5 * MEGABYTE + 1, 'a'), 'larger than 5 MB'],
  ['an empty file', '', 'is empty'],
  ['UTF-16 without a byte-order mark', Buffer.from('number\nB-1', 'utf16le'), 'encoding'],
  ['an unclosed quotation mark', 'number,notes\nB-1,\nB-2,"200 ft\nB-3,\n', 'Row 3'],
  ['more rows than a workspace holds', `number\n${'B-1\n'.repeat(50_001)}`, 'at most 50,000'],
])('rejects %s and names the cause', async (_description, content, expectedMessage) => {
  await expect(previewFile(content)).rejects.toThrow(expectedMessage);
});

it('reads the first visible sheet of a workbook', async () => {
  const workbook = await buildWorkbook(
    { name: 'Old', hidden: true, rows: [['Number'], ['B-1']] },
    {
      name: 'Fleet',
      rows: [
        ['Type', 'Number', 'Name', 'MMSI'],
        ['Towboat', 'MV-1', 'Miss Dot Example', 999000301],
        ['Barge', 'QX 101'],
      ],
    },
  );

  expect((await previewFile(workbook)).newAssets).toMatchObject([
    { type: 'vessel', number: 'MV-1', name: 'Miss Dot Example', mmsi: '999000301' },
    { type: 'barge', number: 'QX-101' },
  ]);
});

it('reads a date cell as local time', async () => {
  const workbook = await buildWorkbook({
    name: 'Fleet',
    rows: [
      ['number', 'lat', 'lon', 'since'],
      ['B-1', 35, -90, new Date('2024-03-04T14:30Z')],
    ],
  });

  expect((await previewFile(workbook)).moves[0].move.occurredAt).toBe(
    new Date(2024, 2, 4, 14, 30).toISOString(),
  );
});

it.each([
  [
    'the cached result of a formula',
    { formula: '1200+5', formulaResult: 1205 },
    { newAssets: [{ number: '1205' }] },
  ],
  [
    'an error cell as a problem',
    { type: 'error', value: '#REF!' },
    { newAssets: [], problems: [{ message: expect.stringContaining('#REF!') }] },
  ],
])('reads %s', async (_description, cell, expected) => {
  const workbook = await buildWorkbook({
    name: 'Fleet',
    rows: [['Number'], [null]],
    cells: new Map([['1,0', cell]]),
  });

  expect(await previewFile(workbook)).toMatchObject(expected);
});
