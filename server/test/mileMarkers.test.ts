import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { importMileMarkers } from '../src/mileMarkers/importCommand';
import { parseMarkerFile } from '../src/mileMarkers/markerFile';
import { getMileMarkers } from '../src/mileMarkers/queries';
import { runAdminCommand, setUpServer } from './support';

const HEADER = 'RIVER_NAME,MILE,x,y';
const VALID_LINES = [HEADER, 'OHIO,1,-80,40', 'OHIO,2,-80,40.01', 'GREEN,1,-87,37'];

const server = setUpServer();
let directory;

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'mile-markers-'));
});
afterAll(() => rm(directory, { recursive: true }));

async function writeMarkerFile(lines) {
  const filePath = join(directory, 'markers.csv');
  await writeFile(filePath, lines.join('\r\n'));
  return filePath;
}

async function importLines(lines) {
  await importMileMarkers(server.pool, await writeMarkerFile(lines));
  return getMileMarkers(server.pool);
}

describe('parseMarkerFile', () => {
  const earlierHeader =
    '\uFEFFOBJECTID,ID,LON,LAT,MILE,RIVER_CODE,RIVER_NAME,RIVER_NUMB,SOURCE,SE_ANNO_CAD_DATA,x,y';
  const currentHeader =
    'OBJECTID,name,LONGITUDE1,LATITUDE1,MILE,RIVER_CODE,RIVER_NAME,RIVER_NUMB,SOURCE';

  it.each([
    ['x and y of the earlier edition', earlierHeader, '1,1,-8,4,-2,OH,OHIO,1,A,,-80.5,40.5'],
    [
      'LON and LAT when x and y are metres',
      earlierHeader,
      '1,1,-80.5,40.5,-2,OH,OHIO,1,A,,-8961219,4938869',
    ],
    ['the current edition', currentHeader, '1,a,-80.5,40.5,-2,OH,OHIO,1,A'],
    ['a longitude of the wrong sign', currentHeader, '1,a,80.5,40.5,-2,OH,OHIO,1,A'],
  ])('reads %s', (_description, header, row) => {
    expect(parseMarkerFile(`${header}\n${row}\n`)).toEqual({
      markers: [{ river_name: 'OHIO', mile: -2, lat: 40.5, lon: -80.5 }],
      skippedRows: [],
    });
  });
});

it('prints the loaded count, and the skipped rows by reason', async () => {
  const filePath = await writeMarkerFile([
    ...VALID_LINES,
    ',3,-80,40',
    ',4,-80,40',
    '',
    'OHIO,,-80,40',
    'OHIO,5,0,0',
    'OHIO,6',
  ]);

  const output = await runAdminCommand(server, 'import-mile-markers', filePath);

  expect(output.trimEnd().split('\n')).toEqual([
    'Loaded 3 markers on 2 waterways',
    'Skipped 2 (RIVER_NAME is empty): row 5, 6',
    'Skipped 1 (MILE is not a number): row 8',
    'Skipped 1 (no coordinate in decimal degrees): row 9',
    'Skipped 1 (the cell count differs from the header): row 10',
  ]);
});

it.each([
  ['other columns', ['type,number', 'barge,B-1'], /RIVER_NAME or MILE/],
  ['no content', [], /RIVER_NAME or MILE/],
  ['only a header', [HEADER], /ends after the header/],
  ['no coordinates', ['RIVER_NAME,MILE', 'OHIO,1'], /no coordinate/],
  ['an unterminated quote', [...VALID_LINES, '"OHIO,3'], /^Row 5/],
])('changes nothing for a file with %s', async (_description, lines, expectedError) => {
  const expectedReply = await importLines(VALID_LINES);

  await expect(importLines(lines)).rejects.toThrow(expectedError);

  expect(await getMileMarkers(server.pool)).toEqual(expectedReply);
});

it('keeps the version for the same file', async () => {
  const { version } = await importLines(VALID_LINES);

  expect((await importLines(VALID_LINES)).version).toBe(version);
});

it('replaces the markers and the version for another file', async () => {
  const { version } = await importLines(VALID_LINES);

  const reply = await importLines([HEADER, 'KANAWHA,1,-82,38']);

  expect(reply.version).not.toBe(version);
  expect(reply.waterways).toMatchObject([{ name: 'KANAWHA' }]);
});
