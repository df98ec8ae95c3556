import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildAssignment,
  buildBarges,
  buildReport,
  buildVessel,
  getTimeAgo,
} from '@towboard/dev/testing/builders';
import { MINUTE_MS } from '@towboard/domain';

import { setUpFakeApi } from '../support/fakeApi';
import {
  enterCoordinates,
  openAsset,
  openTab,
  pressControl,
  signInAndSync,
  typeText,
} from '../support/screenActions';

const api = setUpFakeApi();
let device, vessel, barges;

// MV-ALTON last reported 3 hours ago. It has towed B-1 for 10 days and B-2 for 30 minutes.
beforeEach(async () => {
  [vessel, ...barges] = await api.admin.createAssets([
    buildVessel({ number: 'MV-ALTON' }),
    ...buildBarges(4),
  ]);
  await api.admin.postReports([buildReport(vessel, { reported_at: getTimeAgo(181) })]);
  await api.admin.applyChanges([
    buildAssignment(barges[0], vessel, getTimeAgo(10 * 24 * 60)),
    buildAssignment(barges[1], vessel, getTimeAgo(30)),
  ]);
  device = await signInAndSync(await api.admin.addMember('crew', 'deckhand'));
});

async function openDrop(number) {
  await openAsset(number);
  await pressControl('Drop from tow');
}

function waitForDropAge(barge, expectedMinutes) {
  return waitFor(() => {
    const [{ released_at: releasedAt }] = api.getFold(barge).assignments;
    expect(Math.round((Date.now() - Date.parse(releasedAt)) / MINUTE_MS)).toBe(expectedMinutes);
  });
}

function waitForPosition(barge, expectedPosition) {
  return waitFor(() => expect(api.getFold(barge)?.lastKnown).toMatchObject(expectedPosition));
}

describe('When', () => {
  it('back-dates a drop in steps', async () => {
    await openDrop('B-1');

    await pressControl('When: Now');
    await pressControl('1 day earlier');
    await pressControl('1 hour earlier');
    await pressControl('10 min later');
    await pressControl('Done');
    await pressControl('Drop 1 barge');

    await waitForDropAge(barges[0], 25 * 60 - 10);
  });

  it('clamps the time to 7 days ago', async () => {
    await openDrop('B-1');

    await pressControl('When: Now');
    for (let index = 0; index < 8; index += 1) await pressControl('1 day earlier');
    await pressControl('Done');
    await pressControl('Drop 1 barge');

    await waitForDropAge(barges[0], 7 * 24 * 60);
  });

  it('clamps the time to the last move of the barge', async () => {
    await openDrop('B-2');

    await pressControl('When: Now');
    await pressControl('1 hour earlier');
    await pressControl('Done');
    await pressControl('Drop 1 barge');

    await waitForDropAge(barges[1], 30);
  });
});

describe('Where', () => {
  beforeEach(async () => {
    await openDrop('B-1');
    await pressControl('Where: at the vessel');
  });

  it('accepts typed coordinates', async () => {
    await enterCoordinates('35.1° N 90.2° W');
    await pressControl('Drop 1 barge');

    await waitForPosition(barges[0], { lat: 35.1, lon: -90.2 });
  });

  it('rejects a latitude above 90', async () => {
    await enterCoordinates('95, -90');

    expect(await screen.findByText(/^Enter decimal degrees/)).toBeOnTheScreen();
  });

  it('accepts a point on the map', async () => {
    const map = await screen.findByTestId('fleet-map');

    await act(async () => fireEvent(map, 'mapPress', { lat: 35.1234567, lon: -90.2 }));
    await pressControl('Use this place');
    await pressControl('Drop 1 barge');

    await waitForPosition(barges[0], { lat: 35.12346, lon: -90.2 });
  });
});

describe('a drop long after the last report', () => {
  beforeEach(() => openDrop('B-1'));

  it('shows the age of the report before the save', async () => {
    expect(
      await screen.findByText(/^The last report from MV-ALTON .* 3 h.* ago/),
    ).toBeOnTheScreen();
  });

  it('has an approximate position, with the reason', async () => {
    await pressControl('Drop 1 barge');

    expect(await screen.findByText('Approximate')).toBeOnTheScreen();
    expect(screen.getByText(/^No AIS report from within .* Use Set location/)).toBeOnTheScreen();
  });
});

describe('Set location', () => {
  it('shows an offline placement with its position and author', async () => {
    device.setOnline(false);
    await openAsset('B-3');

    await pressControl('Set location');
    await enterCoordinates('35.1, -90.2');
    await pressControl('Place 1 barge');

    expect(await screen.findByText(/Stated by deckhand/)).toBeOnTheScreen();
    expect(screen.getByText('35.10000, -90.20000')).toBeOnTheScreen();
  });

  it('places several barges', async () => {
    await openTab('Fleet');

    await pressControl(/^Set location/);
    await typeText('Barge number', 'B-3, B-4');
    await pressControl('Choose the place');
    await enterCoordinates('35.1, -90.2');
    await pressControl('Place 2 barges');

    await waitForPosition(barges[2], { lat: 35.1, lon: -90.2 });
    await waitForPosition(barges[3], { lat: 35.1, lon: -90.2 });
  });

  it('requires a confirmation to release a barge from its tow', async () => {
    await openAsset('B-1');

    await pressControl('Set location');
    await enterCoordinates('35.1, -90.2');
    await pressControl('Place 1 barge');
    await screen.findByText('B-1 is with MV-ALTON.');
    await pressControl('Take out');

    await waitForPosition(barges[0], { lat: 35.1, lon: -90.2 });
    expect(api.getTowSize(vessel)).toBe(1);
  });
});
