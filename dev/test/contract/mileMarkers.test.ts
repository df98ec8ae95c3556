import { encodeWaterways } from '@towboard/domain';
import { replaceMileMarkers } from '@towboard/server/mileMarkers/queries';

import { buildMileMarkers } from '../../src/testing/builders';
import { createAdmin } from '../../src/testing/TestClient';
import { describeContract } from './backends';

describeContract(backend => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(backend.url);
  });

  function storeMarkers(markers) {
    return backend.pool
      ? replaceMileMarkers(backend.pool, markers)
      : backend.database.replaceMileMarkers(markers);
  }

  it('has a null version before the first import', async () => {
    expect(await admin.fetchReply('GET /mile-markers')).toEqual({ version: null, waterways: [] });
    expect((await admin.getPage()).mile_markers_version).toBeNull();
  });

  describe('after an import', () => {
    beforeEach(() => storeMarkers(buildMileMarkers()));

    it('returns the waterways with the version of the sync page', async () => {
      const page = await admin.getPage();

      expect(await admin.fetchReply('GET /mile-markers')).toEqual({
        version: page.mile_markers_version,
        waterways: encodeWaterways(buildMileMarkers()),
      });
    });

    it('has a new version in an incremental page when the markers change', async () => {
      const firstPage = await admin.getPage();

      await storeMarkers(buildMileMarkers({ river_name: 'OHIO' }));

      const nextPage = await admin.getPage({ since: firstPage.next_since });
      expect(nextPage.mile_markers_version).toEqual(expect.any(String));
      expect(nextPage.mile_markers_version).not.toBe(firstPage.mile_markers_version);
    });
  });
});
