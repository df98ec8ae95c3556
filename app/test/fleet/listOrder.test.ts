import { buildBarge, buildReport, buildVessel, getTimeAgo } from '@towboard/dev/testing/builders';
import { startSyncedPhone } from '@towboard/dev/testing/HeadlessPhone';

import { selectListEntries } from '../../src/features/fleetList/selectors';
import { setUpFakeApi } from '../support/fakeApi';

const AGES_MINUTES = { 'V-1': 400, 'V-2': 5, 'V-3': 1, 'V-4': 20 };

const api = setUpFakeApi();
let phone;

beforeEach(async () => {
  await api.admin.createAssets([
    buildBarge({ number: 'B-10' }),
    buildBarge({ number: 'B-9', name: 'Corn' }),
  ]);
  const vessels = await api.admin.createAssets(
    Object.keys(AGES_MINUTES).map(number => buildVessel({ number })),
  );
  await api.admin.postReports(
    vessels.map(vessel =>
      buildReport(vessel, { reported_at: getTimeAgo(AGES_MINUTES[vessel.number]) }),
    ),
  );
  phone = await startSyncedPhone(api.admin);
});

function listNumbers(field, isReversed, query = '') {
  return selectListEntries(phone.state, { field, isReversed }, query).map(
    entry => entry.asset.number,
  );
}

describe.each([
  ['number', ['B-9', 'B-10', 'V-1', 'V-2', 'V-3', 'V-4']],
  ['type', ['V-1', 'V-2', 'V-3', 'V-4', 'B-9', 'B-10']],
])('by %s', (field, expectedNumbers) => {
  it('sorts in the default direction', () => {
    expect(listNumbers(field, false)).toEqual(expectedNumbers);
  });

  it('sorts in reverse', () => {
    expect(listNumbers(field, true)).toEqual(expectedNumbers.toReversed());
  });
});

describe.each([
  ['freshness', ['V-2', 'V-3', 'V-4', 'V-1']],
  ['lastUpdate', ['V-3', 'V-2', 'V-4', 'V-1']],
])('by %s', (field, positionedNumbers) => {
  it('sorts in the default direction, with "No position" last', () => {
    expect(listNumbers(field, false)).toEqual([...positionedNumbers, 'B-9', 'B-10']);
  });

  it('sorts in reverse, with "No position" last', () => {
    expect(listNumbers(field, true)).toEqual([...positionedNumbers.toReversed(), 'B-9', 'B-10']);
  });
});

it('searches by name', () => {
  expect(listNumbers('number', false, 'corn')).toEqual(['B-9']);
});
