import { createPickedFile } from '@towboard/dev/standIns/FakeDevice';

afterEach(() => vi.unstubAllGlobals());

it('reads a workbook with the TextDecoder polyfill and no DecompressionStream', async () => {
  vi.stubGlobal('DecompressionStream', undefined);
  // hucre reads the globals when it loads, so these imports are dynamic.
  await import('../../src/services/native/textDecoderPolyfill');
  const { writeXlsx } = await import('hucre/xlsx');
  const { readSheet } = await import('../../src/features/csv/sheet/readSheet');
  const bytes = await writeXlsx({
    sheets: [
      {
        name: 'Fleet',
        rows: [
          ['Number', 'Name'],
          ['B-1', 'Renée'],
        ],
      },
    ],
  });

  const sheet = await readSheet(createPickedFile(Buffer.from(bytes)));

  expect(sheet.rows).toEqual([{ rowNumber: 2, cells: ['B-1', 'Renée'] }]);
});
