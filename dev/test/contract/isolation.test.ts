import {
  buildAssetDelete,
  buildAssignment,
  buildBarge,
  buildReport,
  buildVessel,
} from '../../src/testing/builders';
import { createAdmin } from '../../src/testing/TestClient';
import { describeContract } from './backends';

describeContract(backend => {
  let owner, outsider, barge, vessel, assignment;

  beforeEach(async () => {
    owner = await createAdmin(backend.url);
    outsider = await createAdmin(backend.url);
    [barge, vessel] = await owner.createAssets([buildBarge(), buildVessel()]);
    assignment = buildAssignment(barge, vessel);
    await owner.applyChanges([assignment]);
    await owner.postReports([buildReport(vessel)]);
  });

  it('treats an asset of another workspace as not found', async () => {
    expect(await outsider.postChange(buildAssetDelete(barge))).toMatchObject({
      status: 409,
      code: 'asset_not_found',
    });
  });

  it('does not return the stored result of another workspace for the same change id', async () => {
    expect(await outsider.postChange(assignment)).toMatchObject({ code: 'asset_not_found' });
  });

  it('does not send the positions of a vessel in another workspace', async () => {
    const since = (await outsider.getPage()).next_since;

    await owner.postReports([buildReport(vessel)]);

    expect((await outsider.getPage({ since })).positions).toEqual([]);
  });
});
