import { startFakeApi } from '@towboard/dev/fakeApi/fakeApi';
import { createAdmin } from '@towboard/dev/testing/TestClient';
import { getOpenAssignment } from '@towboard/domain';

/** A fake API with an empty workspace. Its fields are replaced before each test. */
export function setUpFakeApi() {
  const api = {};
  beforeEach(async () => {
    Object.assign(api, await startFakeApi());
    api.admin = await createAdmin(api.url);
    api.workspace = api.database.getWorkspace(api.admin.member.workspace_id);
    api.listRequests = route => api.faults.requests.filter(request => request.route === route);
    api.getFold = barge => api.workspace.folds.get(barge.id);
    api.getTowSize = vessel =>
      [...api.workspace.folds.values()].filter(
        ({ assignments }) => getOpenAssignment(assignments)?.vessel_id === vessel.id,
      ).length;
  });
  afterEach(() => api.stop());
  return api;
}
