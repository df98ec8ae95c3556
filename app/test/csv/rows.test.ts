import { startPhone } from '@towboard/dev/testing/HeadlessPhone';
import { MAX_ASSET_COUNT, MAX_FACILITY_COUNT } from '@towboard/domain';

import { selectImportError } from '../../src/features/csv/plan/importActions';
import { setUpImporter } from './importer';

const importer = setUpImporter();
const { previewFile, importFile } = importer;

it.each([
  ['MMSI placeholders', 'Number,MMSI\nB1,N/A\nB2,-\nB3,0\nB4,#N/A', ['B1', 'B2', 'B3', 'B4']],
  [
    'formatted numbers',
    'Number,Type\n"1,205",Barge\n1206.0,Barge\n1207.00,Barge',
    ['1205', '1206', '1207'],
  ],
  ['number placeholders', 'Number,Notes\nQX 101,Rake\n-,sold\nN/A,on order\n#DIV/0!,', ['QX-101']],
  ['a prefix without a number', 'Prefix,Number,Type\nQX,101,Barge\nQX,TBD,Barge', ['QX-101']],
  [
    'headings, totals and footers',
    'Barge #,Type,Tons\nCovered hoppers,,\nQX 101,Rake,1500\nQX 102,Box,1650\nSubtotal,,3150\nTank barges,,\nQT 31,Tank,1600\nTotal: 3 barges,,4750\nPrinted 12/1/2026,,\nPage 1 of 1,,',
    ['QX-101', 'QX-102', 'QT-31'],
  ],
])('imports only the barges of a file with %s', async (_description, content, numbers) => {
  expect((await previewFile(content)).newAssets).toMatchObject(
    numbers.map(number => ({ type: 'barge', number })),
  );
});

it.each([
  ['QX', '101', 'QX-101'],
  ['QX', 'QX-101', 'QX-101'],
  ['QX', 'QX101', 'QX101'],
  ['M/G', 'm-g 11', 'M-G-11'],
  ['Q', 'QX101', 'Q-QX101'],
  ['1', '1-A', '1-1-A'],
])('reads the prefix "%s" and the number "%s" as %s', async (prefix, number, expectedNumber) => {
  const { newAssets } = await previewFile(`Prefix,Number\n${prefix},${number}`);

  expect(newAssets).toMatchObject([{ number: expectedNumber }]);
});

it.each([
  ['mv 1,,', 'Duplicate of row 3'],
  ['MV-2,368000001,', 'Same MMSI as row 3'],
  ['MV-2,368000009,', 'MMSI already used by MV-9'],
  ['MV-2,3.68E+08,', 'exactly 9 digits'],
  [',,barge', 'No number'],
  ['B-1,,barge,extra', 'More values'],
  ...['M/V', 'Towing Vessel', 'Line Boat', 'Fleet Boat', 'Towboat'].map(type => [
    `MV-2,,${type}`,
    '9-digit MMSI',
  ]),
])('reports the row "%s" with "%s"', async (row, expectedMessage) => {
  await importFile('number,mmsi\nMV-9,368000009');

  const { problems } = await previewFile(`Title\nnumber,mmsi,type\nMV-1,368000001,\n\n${row}`);

  expect(problems).toMatchObject([
    { record: { rowNumber: 5 }, message: expect.stringContaining(expectedMessage) },
  ]);
});

it('imports only the held rows that are ticked', async () => {
  const { newAssets } = await previewFile('number\nSPUD\nSubtotal', {
    choices: { tickedRowNumbers: new Set([2]) },
  });

  expect(newAssets).toMatchObject([{ number: 'SPUD' }]);
});

it.each([
  ['newAssets', MAX_ASSET_COUNT],
  ['newFacilities', MAX_FACILITY_COUNT],
])('counts existing records toward the limit on %s', async (field, maxCount) => {
  await importFile('number,location,lat,lon\nB-1,Dock,35,-90');

  const errors = [maxCount - 1, maxCount].map(length =>
    selectImportError(importer.phone.state, {
      newAssets: [],
      newFacilities: [],
      [field]: Array.from({ length }),
    }),
  );

  expect(errors).toEqual([null, expect.stringContaining('go over by 1')]);
});

it('refuses an import before the first sync has ended', async () => {
  const phone = await startPhone(importer.api.admin);

  const error = selectImportError(phone.state, await previewFile('number\nB-1'));

  expect(error).toContain('hasn’t finished downloading');
});
