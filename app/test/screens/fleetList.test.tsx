import { screen, waitFor } from '@testing-library/react-native';

import { createPickedFile } from '@towboard/dev/standIns/FakeDevice';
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

describe('an import', () => {
  const CONTENT = 'number\nB 1\nCBC 212\nCBC-212\n';

  async function chooseFile(content, name) {
    device.fileToPick = createPickedFile(content, name);
    await pressControl('Import CSV');
    await pressControl('Choose a file');
  }

  it('previews new, existing and problem rows', async () => {
    await chooseFile(CONTENT);

    expect(await screen.findByText('Converted from “CBC 212”')).toBeOnTheScreen();
    expect(screen.root).toHaveTextContent(
      /New1Already in the fleet1Problems1.*Row 4 · CBC-212Duplicate of row 3/,
    );
  });

  it('is queued while the device is offline', async () => {
    device.setOnline(false);
    await chooseFile(CONTENT);
    await pressControl('Import');
    await screen.findByText(/1 change waiting/);

    device.setOnline(true);

    await waitFor(() => expect(api.workspace.fleet.assetsByNumber.has('CBC-212')).toBe(true));
  });

  it('creates no assets when the same file is imported again', async () => {
    await chooseFile(CONTENT);
    await pressControl('Import');

    await chooseFile(CONTENT);

    expect(await screen.findByText('This file has nothing new to import.')).toBeOnTheScreen();
  });

  it('shows the "CSV UTF-8" instruction for a workbook file', async () => {
    await chooseFile('', 'fleet.xlsx');

    expect(await screen.findByRole('alert')).toHaveTextContent(/save it as “CSV UTF-8”/);
  });
});
