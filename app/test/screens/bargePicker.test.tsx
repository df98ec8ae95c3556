import { screen, waitFor, within } from '@testing-library/react-native';

import {
  buildAssignment,
  buildBarge,
  buildBarges,
  buildRelease,
  buildReport,
  buildVessel,
  getTimeAgo,
} from '@towboard/dev/testing/builders';

import { setUpFakeApi } from '../support/fakeApi';
import {
  mountAllRows,
  openAsset,
  pressControl,
  pressEnter,
  signInAndSync,
  typeText,
  waitUntilAbsent,
} from '../support/screenActions';

const api = setUpFakeApi();
let device, alton, cairo;

beforeEach(async () => {
  [alton, cairo] = await api.admin.createAssets([
    buildVessel({ number: 'MV-ALTON' }),
    buildVessel({ number: 'MV-CAIRO' }),
  ]);
  await api.admin.postReports([buildReport(alton), buildReport(cairo)]);
});

function createBarges(...numbers) {
  return api.admin.createAssets(numbers.map(number => buildBarge({ number })));
}

/** Costs 1 tap from the screen of MV-CAIRO. */
async function openPicker() {
  device = await signInAndSync(api.admin);
  await openAsset('MV-CAIRO');
  await pressControl('Add barges');
}

async function submitNumber(text) {
  await typeText('Barge number', text);
  await pressEnter('Barge number');
}

function waitForRows(expectedNumbers, filter) {
  return waitFor(() => {
    const rows = screen.queryAllByRole('checkbox', filter);
    expect(rows.map(row => within(row).getByText(/^[A-Z]+-\d+$/).props.children)).toEqual(
      expectedNumbers,
    );
  });
}

it('ranks a match of a whole digit sequence above a substring match', async () => {
  await createBarges('CBC-1400', 'CBY-0000400', 'CBC-7');
  await openPicker();

  await typeText('Barge number', '400');

  await waitForRows(['CBY-0000400', 'CBC-1400']);
});

it('finds a vessel by its MMSI', async () => {
  await createBarges('B-1');
  await signInAndSync(api.admin);
  await openAsset('B-1');
  await pressControl('Assign to a vessel');

  await typeText('Vessel number or name', cairo.mmsi);
  await pressEnter('Vessel number or name');

  expect(await screen.findByRole('radio', { name: 'MV-CAIRO' })).toBeChecked();
});

describe('Enter', () => {
  beforeEach(async () => {
    const [towedBarge] = await createBarges('CBC-20', 'CBC-0000202', 'CBX-31', 'CBX-315');
    await api.admin.applyChanges([buildAssignment(towedBarge, cairo)]);
    await openPicker();
  });

  it.each([
    ['the single exact match', 'cbx 31', 'CBX-31'],
    ['the only match', '315', 'CBX-315'],
  ])('selects %s', async (_description, text, expectedNumber) => {
    await submitNumber(text);

    await waitForRows([expectedNumber], { checked: true });
  });

  it.each([
    ['CBC-20', 'Already in this tow'],
    ['CBX', 'More than one match'],
    ['X-999', 'No match'],
  ])('selects nothing for %s, and shows "%s"', async (text, expectedReason) => {
    await submitNumber(text);

    expect(await screen.findByText(`${expectedReason}: ${text}`)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Select barges' })).toBeDisabled();
  });
});

describe('with B-1 in a passing tow and B-2 left 109 miles away', () => {
  let towedBarge;

  beforeEach(async () => {
    let distantBarge;
    [towedBarge, distantBarge] = await createBarges('B-1', 'B-2');
    await api.admin.postReports([
      buildReport(alton, { lat: 33.422, reported_at: getTimeAgo(901) }),
    ]);
    await api.admin.applyChanges([
      buildAssignment(towedBarge, alton, getTimeAgo(1000)),
      buildAssignment(distantBarge, alton, getTimeAgo(1000)),
      buildRelease(distantBarge, alton, getTimeAgo(900)),
    ]);
    await openPicker();
    await pressControl('B-1', 'checkbox');
  });

  it('lists the barge in no tow first, and names the tow of the other', async () => {
    await waitForRows(['B-2', 'B-1']);
    expect(screen.getByRole('checkbox', { name: 'B-1' })).toHaveTextContent(
      /0\.0 mi away · With MV-ALTON/,
    );
  });

  it('shows the other tow and the distance in one confirmation dialog', async () => {
    await pressControl('B-2', 'checkbox');

    await pressControl('Add 2 barges');

    expect(await screen.findByText('Take from another tow?')).toBeOnTheScreen();
    expect(
      screen.getByText(/^B-1 is with MV-ALTON\.\sB-2 is 109(\.0)? mi from MV-CAIRO\.$/),
    ).toBeOnTheScreen();
  });

  it('closes the dialog when another user makes the move, and does not reopen it', async () => {
    await pressControl('Add 1 barge');
    await screen.findByText('Take from another tow?');

    await api.admin.applyChanges([buildAssignment(towedBarge, cairo)]);
    device.setForeground(true);
    await waitUntilAbsent('Take from another tow?');
    await api.admin.applyChanges([buildAssignment(towedBarge, alton)]);
    device.setForeground(true);

    await waitForRows(['B-2', 'B-1']);
    expect(screen.queryByText('Take from another tow?')).toBeNull();
  });
});

it('selects the exact matches of a list, and shows the unmatched entries', async () => {
  await createBarges('CBC-46', 'CBC-460', 'CBX-2019', 'CBY-0000285');
  await openPicker();

  await typeText('Barge number', 'CBX 2019, CBC 46; CBY 285\nCBC 4');

  await waitForRows(['CBC-46', 'CBX-2019', 'CBY-0000285'], { checked: true });
  expect(screen.getByText('No match: CBC 4')).toBeOnTheScreen();
});

describe('a pasted order of 15 barges', () => {
  let numbers;

  beforeEach(async () => {
    const barges = await api.admin.createAssets(buildBarges(16));
    numbers = barges.slice(0, 15).map(barge => barge.number);
    await openPicker();
    device.clipboardText = numbers.join(', ');
    await pressControl('Paste list');
    await screen.findByText('Selected (15)');
  });

  it('lists every selected barge before the save', async () => {
    await mountAllRows();

    await waitForRows(numbers);
  });

  it('is recorded with the third tap', async () => {
    await pressControl('Add 15 barges');

    await waitFor(() => expect(api.getTowSize(cairo)).toBe(15));
  });
});

it('builds a tow of 25 barges from another tow in 28 taps', async () => {
  const barges = await api.admin.createAssets(buildBarges(25));
  await api.admin.applyChanges(barges.map(barge => buildAssignment(barge, alton)));

  await openPicker();
  await mountAllRows();
  for (const barge of barges) await pressControl(barge.number, 'checkbox');
  await pressControl('Add 25 barges');
  await pressControl('Move to MV-CAIRO');

  await waitFor(() => expect(api.getTowSize(cairo)).toBe(25));
});
