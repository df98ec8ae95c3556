import { screen, waitFor } from '@testing-library/react-native';

import {
  buildAssetUpdate,
  buildAssignment,
  buildBarges,
  buildReport,
  buildVessel,
} from '@towboard/dev/testing/builders';

import { setUpFakeApi } from '../support/fakeApi';
import {
  openTab,
  pressControl,
  pressEnter,
  signInAndSync,
  typeText,
} from '../support/screenActions';

const api = setUpFakeApi();
let device;

beforeEach(async () => {
  const [vessel, barge] = await api.admin.createAssets([
    buildVessel({ number: 'MV-ALTON' }),
    ...buildBarges(99),
  ]);
  await api.admin.applyChanges([
    buildAssetUpdate(barge, { name: 'Corn' }),
    buildAssignment(barge, vessel),
  ]);
  await api.admin.postReports([buildReport(vessel)]);
  device = await signInAndSync(api.admin);
  await openTab('Fleet');
});

function listNumbers() {
  return screen.getAllByText(/^(B-\d+|MV-ALTON)$/).map(text => text.props.children);
}

it('shows number, position, tow, name, freshness and age in a row', () => {
  expect(screen.getByRole('button', { name: 'B-1' })).toHaveTextContent(
    /B-1.*35\.00000, -90\.00000.*With MV-ALTON.*Corn.*Fresh.*1 min ago/,
  );
});

it('mounts only part of a long list', () => {
  expect(listNumbers().length).toBeLessThan(50);
});

it('reverses the order on a second tap', async () => {
  await pressControl('Sort by number');

  expect(listNumbers().slice(0, 2)).toEqual(['MV-ALTON', 'B-99']);
});

it('opens the first match in the chosen order on Enter', async () => {
  await pressControl('Sort by number');
  await typeText('Search the fleet', 'B');

  await pressEnter('Search the fleet');

  expect(await screen.findByRole('heading', { name: 'B-99' })).toBeOnTheScreen();
});

it('exports the fleet to the share sheet', async () => {
  await pressControl('Export CSV');

  await waitFor(() => expect(device.sharedText).toContain('barge,B-99'));
  expect(device.sharedText).toContain('river,mile,location');
});

it('exports only the matches of a search', async () => {
  await typeText('Search the fleet', 'B-99');
  await waitFor(() => expect(listNumbers()).toEqual(['B-99']));

  await pressControl('Export CSV');

  await waitFor(() =>
    expect(device.sharedText.match(/^(barge|vessel),[^,]+/gm)).toEqual(['barge,B-99']),
  );
});

it('remounts the list for a new search, which resets its scroll offset', async () => {
  const initialList = screen.getByLabelText('Assets');

  await typeText('Search the fleet', 'B');

  await waitFor(() => expect(screen.getByLabelText('Assets') === initialList).toBe(false));
});
