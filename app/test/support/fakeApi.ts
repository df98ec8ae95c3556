import { startFakeApi } from '@towboard/dev/fakeApi/fakeApi';
import { createAdmin } from '@towboard/dev/testing/TestClient';

/** A fake API with an empty workspace. Its fields are replaced before each test. */
export function setUpFakeApi() {
  const api = {};
  beforeEach(async () => {
    Object.assign(api, await startFakeApi());
    api.admin = await createAdmin(api.url);
    api.workspace = api.database.getWorkspace(api.admin.member.workspace_id);
    api.listRequests = route => api.faults.requests.filter(request => request.route === route);
  });
  afterEach(() => api.stop());
  return api;
}
