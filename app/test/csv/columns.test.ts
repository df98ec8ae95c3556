import { setUpImporter } from './importer';

const BARGE = { type: 'barge', number: 'QX-101' };
const VESSEL = { type: 'vessel', number: 'MV-1', name: 'Miss Dot', mmsi: '999000301' };

const { previewFile } = setUpImporter();

it.each([
  ['Barge ID,Hull Type,Length', 'QX 101,Rake,195', [BARGE]],
  ['Number,Name,MMSI Number', 'MV-1,Miss Dot,999000301', [VESSEL]],
  [' MMSI ,Built,Barge No.,NAME', '999000301,2010,MV-1,Miss Dot', [VESSEL]],
  ['Number', 'QX 101', [BARGE]],
  ['Prefix,Number,Type', 'QX,101,Hopper\nQT,101,Tank', [BARGE, { ...BARGE, number: 'QT-101' }]],
  [
    'Number,Vessel Name,Vessel Type,MMSI #,Comments',
    'MV-1,Miss Dot,Towboat,999000301,2000 hp\nQX 101,,Barge,,Rake',
    [
      { ...VESSEL, notes: '2000 hp' },
      { ...BARGE, notes: 'Rake' },
    ],
  ],
  [
    'Type,Number,Name,MMSI',
    'Towboat,,Miss Dot,999000301\nBarge,QX 101,,',
    [{ ...VESSEL, number: 'MISS-DOT' }, BARGE],
  ],
  [
    'Vessel Name,MMSI,HP',
    'Capt. Lee Sample,999000302,4200',
    [{ type: 'vessel', number: 'CAPT-LEE-SAMPLE' }],
  ],
])('preselects the columns of "%s"', async (header, rows, newAssets) => {
  expect(await previewFile(`${header}\n${rows}`)).toMatchObject({ newAssets, problems: [] });
});

it('joins a number from two columns that the user chose', async () => {
  const { newAssets } = await previewFile('Series,Number\nQX,101', {
    options: { columns: { prefix: 0, number: 1 } },
  });

  expect(newAssets).toMatchObject([BARGE]);
});

it('keeps the first row of a file without a header', async () => {
  const { newAssets } = await previewFile('Barge,QX 101\nBarge,QX 102', {
    options: { columns: { number: 1 } },
  });

  expect(newAssets).toMatchObject([BARGE, { number: 'QX-102' }]);
});

it('rejects a second table with other columns', async () => {
  const preview = await previewFile(
    'Barge #,Type,Notes\nQX 101,Hopper,Rake\n,,\nBoats,,\nNumber,MMSI,Name\nMV-1,999000301,Miss Dot',
  );

  expect(preview).toMatchObject({
    newAssets: [{ ...BARGE, notes: 'Rake' }],
    problems: [{ message: expect.stringContaining('Row 5 starts a table') }],
  });
});
