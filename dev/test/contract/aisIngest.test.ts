import { gzipSync } from 'node:zlib';

import { HOUR_MS, MINUTE_MS, toTimestamp } from '@towboard/domain';

import { encodeSentence } from '../../src/ais/encodeNmea';
import { buildReport, buildVessel, getTimeAgo } from '../../src/testing/builders';
import { createAdmin, TEST_INGEST_TOKEN } from '../../src/testing/TestClient';
import { describeContract } from './backends';

describeContract(backend => {
  let admin, vessel;

  beforeEach(async () => {
    admin = await createAdmin(backend.url);
    [vessel] = await admin.createAssets([buildVessel()]);
  });

  function encodeReport(fields) {
    return encodeSentence(buildReport(vessel, fields));
  }

  it('counts stored, ignored and rejected reports', async () => {
    const report = buildReport(vessel);

    const counts = await admin.postReports([
      report,
      report,
      { ...report, mmsi: '111111111' },
      { ...report, lat: 91 },
      { ...report, reported_at: getTimeAgo(-6) },
      'unreadable',
    ]);

    expect(counts).toEqual({
      stored_count: 1,
      ignored_count: 2,
      rejected_count: 3,
      rejected_reasons: { invalid_position: 1, future_time: 1, unreadable: 1 },
      rejected_sample: { reason: 'invalid_position', input: expect.stringContaining('lat: 91') },
    });
  });

  it('stores a valid NMEA line between malformed ones, with any line break', async () => {
    const counts = await admin.postAisBody(
      `noise\r${encodeReport()}\n\r\n${encodeReport().slice(0, -4)}\r\n`,
    );

    expect(counts).toMatchObject({ stored_count: 1, ignored_count: 0, rejected_count: 2 });
  });

  it('returns 200 characters of the first rejected line as the sample', async () => {
    const counts = await admin.postAisBody(`${'x'.repeat(300)}\nnoise`);

    expect(counts.rejected_sample).toEqual({ reason: 'unreadable', input: 'x'.repeat(200) });
  });

  it('returns no reasons and no sample when nothing is rejected', async () => {
    const counts = await admin.postAisBody(encodeReport());

    expect([counts.rejected_reasons, counts.rejected_sample]).toEqual([{}, null]);
  });

  it('rejects an NMEA report whose position is not available', async () => {
    expect(await admin.postAisBody(encodeReport({ lat: 91, lon: 181 }))).toMatchObject({
      rejected_count: 1,
    });
  });

  it('stores a repeated report once', async () => {
    const report = buildReport(vessel);
    await admin.postReports([report]);

    expect(await admin.postReports([report])).toMatchObject({ stored_count: 0, ignored_count: 1 });
  });

  it('distinguishes a late report from a duplicate when two vessels share a reported_at', async () => {
    const [otherVessel] = await admin.createAssets([buildVessel()]);
    const [repeat, lateReport] = [vessel, otherVessel].map(each =>
      buildReport(each, { reported_at: '2026-01-01T00:00:00.250Z' }),
    );
    await admin.postReports([repeat, buildReport(otherVessel)]);

    expect(await admin.postReports([lateReport, repeat])).toMatchObject({
      stored_count: 1,
      ignored_count: 1,
    });
  });

  it('stores the last of several NMEA lines without a timestamp', async () => {
    await admin.postAisBody([31, 33, 32].map(lat => encodeReport({ lat })).join('\n'));

    expect(await admin.findPosition(vessel)).toMatchObject({ lat: 32 });
  });

  it('prefers a valid report to a suspect one with the same timestamp', async () => {
    await admin.postAisBody(
      `${encodeReport({ lat: 31 })}\n${encodeReport({ lat: 32, sog_knots: 45 })}`,
    );

    expect(await admin.findPosition(vessel)).toMatchObject({ lat: 31 });
  });

  it('builds the track from the first report in each quarter of an hour', async () => {
    const hourStartMs = (Math.floor(Date.now() / HOUR_MS) - 2) * HOUR_MS;
    const reports = [1, 7, 14, 15, 29].map(minute =>
      buildReport(vessel, {
        lat: minute,
        reported_at: toTimestamp(hourStartMs + minute * MINUTE_MS),
      }),
    );

    await admin.postReports(reports.slice(0, 2));
    await admin.postReports(reports.slice(2));

    expect((await admin.getPage()).tracks[0].points.map(point => point[1])).toEqual([1, 15]);
  });

  it('stores a report in every workspace that has its MMSI', async () => {
    const otherAdmin = await createAdmin(backend.url);
    const [sameVessel] = await otherAdmin.createAssets([buildVessel({ mmsi: vessel.mmsi })]);

    await admin.postReports([buildReport(vessel, { lat: 31 })]);

    expect([
      await admin.findPosition(vessel),
      await otherAdmin.findPosition(sameVessel),
    ]).toMatchObject([{ lat: 31 }, { lat: 31 }]);
  });

  it('reads a gzipped post from AIS-catcher', async () => {
    const body = {
      protocol: 'jsonaiscatcher',
      msgs: [{ class: 'AIS', rxuxtime: 1_700_000_000.25, nmea: [encodeReport({ lat: 31 })] }],
    };
    const headers = {
      Authorization: `Bearer ${TEST_INGEST_TOKEN}`,
      'Content-Type': 'application/json',
      'Content-Encoding': 'gzip',
    };

    await admin.fetchReply('POST /ais/positions', gzipSync(JSON.stringify(body)), { headers });

    expect(await admin.findPosition(vessel)).toMatchObject({
      lat: 31,
      reported_at: '2023-11-14T22:13:20.250Z',
    });
  });
});
