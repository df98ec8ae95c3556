import { startFakeApi } from '../../src/fakeApi/fakeApi';
import { startTestServer } from '../../src/testing/testServer';

/** Declares the tests once for the real server and once for the fake API. */
export function describeContract(declareTests) {
  describe.each([
    ['the real server', startTestServer],
    ['the fake API', startFakeApi],
  ])('%s', (_name, startBackend) => {
    const backend = {};
    beforeAll(async () => {
      Object.assign(backend, await startBackend());
    });
    afterAll(() => backend.stop());
    declareTests(backend);
  });
}
