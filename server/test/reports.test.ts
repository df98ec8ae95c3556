import { randomUUID } from 'node:crypto';

import { TestClient } from '@towboard/dev/testing/TestClient';

import { runAdminCommand, setUpServer } from './support';

const server = setUpServer();

beforeEach(() => server.pool.query('TRUNCATE module_interests, feedback'));

async function createCompany(name) {
  const user = await new TestClient(server.url).signIn();
  return user.createWorkspace(name);
}

function requestModule(user, module, contactInfo, id = randomUUID()) {
  return user.fetchReply('POST /module-interest', {
    id,
    module,
    contact_info: contactInfo,
  });
}

async function listStoredContacts() {
  const { rows } = await server.pool.query('SELECT contact_info FROM module_interests');
  return rows.map(row => row.contact_info);
}

async function readReportLines(commandName) {
  const output = await runAdminCommand(server, commandName);
  return output
    .replace(/\d{4}-\S+Z/g, 'TIME')
    .trimEnd()
    .split('\r\n');
}

it('prints open requests by company and module', async () => {
  const [upper, lower] = [await createCompany('Upper River'), await createCompany('Lower River')];
  await requestModule(upper, 'surveys');
  await requestModule(upper, 'billing', 'office@example.com');
  await requestModule(lower, 'data_judge');

  expect(await readReportLines('module-requests')).toEqual([
    'company,module,contact,requested_at',
    'Lower River,Data judge,,TIME',
    'Upper River,Billing,office@example.com,TIME',
    'Upper River,Surveys,,TIME',
  ]);
});

it('keeps the contact detail of a second request when the first has none', async () => {
  const company = await createCompany('Upper River');
  await requestModule(company, 'billing');

  await requestModule(company, 'billing', '+1 555 0100');

  expect((await readReportLines('module-requests')).slice(1)).toEqual([
    `Upper River,Billing,"'+1 555 0100",TIME`,
  ]);
});

it('prints each distinct contact of a request once', async () => {
  const company = await createCompany('Upper River');

  for (const contact of ['office@example.com', 'boat@example.com', 'office@example.com', '']) {
    await requestModule(company, 'billing', contact);
  }

  expect((await readReportLines('module-requests')).slice(1)).toEqual([
    'Upper River,Billing,office@example.com,TIME',
    'Upper River,Billing,boat@example.com,TIME',
  ]);
});

it('deletes every contact of a withdrawn request', async () => {
  const company = await createCompany('Upper River');
  const id = randomUUID();
  await requestModule(company, 'billing', 'office@example.com');
  await requestModule(company, 'billing', 'boat@example.com', id);

  await company.fetchReply(`DELETE /module-interest/billing?id=${id}`);

  expect(await listStoredContacts()).toEqual([null, null]);
});

it('stores no contact of a request that arrives after its withdrawal', async () => {
  const company = await createCompany('Upper River');
  const id = randomUUID();
  await company.fetchReply(`DELETE /module-interest/billing?id=${id}`);

  await requestModule(company, 'billing', 'office@example.com', id);

  expect(await listStoredContacts()).toEqual([null]);
});

it('prints replayed feedback once', async () => {
  const company = await createCompany('Upper River');
  const feedback = { id: randomUUID(), body: 'Good, thanks' };
  await company.fetchReply('POST /feedback', feedback);
  await company.fetchReply('POST /feedback', feedback);

  expect(await readReportLines('feedback')).toEqual([
    'company,received_at,feedback',
    'Upper River,TIME,"Good, thanks"',
  ]);
});

it('keeps formulas as text', async () => {
  const company = await createCompany('=1+1');
  await company.fetchReply('POST /feedback', { id: randomUUID(), body: '@SUM(A1)' });

  expect((await readReportLines('feedback'))[1]).toBe(`"'=1+1",TIME,"'@SUM(A1)"`);
});

it('lists the commands when it is given an unknown one', async () => {
  await expect(runAdminCommand(server, 'unknown')).rejects.toThrow('module-requests | feedback');
});
