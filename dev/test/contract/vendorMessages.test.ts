import { randomUUID } from 'node:crypto';

import { createAdmin } from '../../src/testing/TestClient';
import { describeContract } from './backends';

describeContract(backend => {
  let admin, request;

  beforeEach(async () => {
    admin = await createAdmin(backend.url);
    request = { id: randomUUID(), module: 'billing', contact_info: 'office@example.com' };
    await admin.fetchReply('POST /module-interest', request);
  });

  async function listInterests(user = admin) {
    return (await user.getPage()).module_interests;
  }

  it('shows every member the request, without its contact detail', async () => {
    expect(await listInterests(await admin.addMember('crew'))).toEqual([
      { id: request.id, module: 'billing', created_at: expect.any(String) },
    ]);
  });

  it('keeps one open request for a module', async () => {
    await admin.fetchReply('POST /module-interest', request);
    await admin.fetchReply('POST /module-interest', { ...request, id: randomUUID() });

    expect(await listInterests()).toMatchObject([{ id: request.id }]);
  });

  it('withdraws a request', async () => {
    await admin.fetchReply('DELETE /module-interest/billing');

    expect(await listInterests()).toEqual([]);
  });

  it('does not reopen a withdrawn request on a replay', async () => {
    await admin.fetchReply('DELETE /module-interest/billing');

    await admin.fetchReply('POST /module-interest', request);

    expect(await listInterests()).toEqual([]);
  });

  it('does not withdraw a request with another id', async () => {
    await admin.fetchReply(`DELETE /module-interest/billing?id=${randomUUID()}`);

    expect(await listInterests()).toHaveLength(1);
  });

  it('ignores a request that arrives after its withdrawal', async () => {
    const lateRequest = { ...request, id: randomUUID(), module: 'surveys' };
    await admin.fetchReply(`DELETE /module-interest/surveys?id=${lateRequest.id}`);

    await admin.fetchReply('POST /module-interest', lateRequest);

    expect(await listInterests()).toMatchObject([{ module: 'billing' }]);
  });

  describe('a withdrawal with the id of a second request', () => {
    let colleague, withdrawalRoute;

    beforeEach(async () => {
      const id = randomUUID();
      colleague = await admin.addMember('crew');
      withdrawalRoute = `DELETE /module-interest/billing?id=${id}`;
      await colleague.fetchReply('POST /module-interest', { ...request, id });
      await colleague.fetchReply(withdrawalRoute);
    });

    it('closes the request of the company', async () => {
      expect(await listInterests()).toEqual([]);
    });

    it('does not close a newer request on a replay', async () => {
      const id = randomUUID();
      await admin.fetchReply('POST /module-interest', { ...request, id });

      await colleague.fetchReply(withdrawalRoute);

      expect(await listInterests()).toMatchObject([{ id }]);
    });
  });

  it.each([
    ['module', { module: 'catering' }],
    ['contact_info', { contact_info: 'a'.repeat(255) }],
  ])('names an invalid %s', async (fieldName, fields) => {
    const response = await admin.sendRequest('POST /module-interest', { ...request, ...fields });

    expect(response).toMatchObject({
      status: 422,
      data: { error: { message: expect.stringContaining(`${fieldName}:`) } },
    });
  });

  it('refuses feedback of more than 1,000 characters', async () => {
    expect(
      (await admin.sendRequest('POST /feedback', { id: randomUUID(), body: 'a'.repeat(1001) }))
        .status,
    ).toBe(422);
  });
});
