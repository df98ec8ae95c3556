import { screen, waitFor } from '@testing-library/react-native';

import {
  buildAssignment,
  buildBarges,
  buildFacility,
  buildFacilityCreate,
  buildMileMarkers,
  buildPlacement,
  buildReport,
  buildVessel,
  getTimeAgo,
} from '@towboard/dev/testing/builders';
import { listLiveFacilities } from '@towboard/domain';

import { setUpFakeApi } from '../support/fakeApi';
import {
  openAsset,
  openTab,
  pressControl,
  restartApp,
  signInAndSync,
  typeText,
  waitUntilAbsent,
} from '../support/screenActions';

const MINUTES_PER_DAY = 24 * 60;

const api = setUpFakeApi();
let barges;

// B-1 is in a tow at LMR 120, B-2 is at LMR 110 and at no facility, and B-3 is at Arlington Fleet.
beforeEach(async () => {
  api.database.replaceMileMarkers(buildMileMarkers());
  const vessel = buildVessel();
  barges = buildBarges(3);
  await api.admin.createAssets([vessel, ...barges]);
  await api.admin.postReports([buildReport(vessel)]);
  await api.admin.applyChanges([
    buildFacilityCreate(buildFacility({ name: 'Arlington Fleet', lat: 34.85 })),
    buildFacilityCreate(buildFacility({ name: 'Burnside Fleet', lat: 35.1 })),
    buildFacilityCreate(buildFacility({ name: 'Convent Fleet', lat: 35.02 })),
    buildAssignment(barges[0], vessel, getTimeAgo(60)),
    buildPlacement(barges[1], { lat: 34.9, lon: -90 }, getTimeAgo(11.5 * MINUTES_PER_DAY)),
    buildPlacement(barges[2], { lat: 34.85, lon: -90 }, getTimeAgo(60)),
  ]);
});

async function signInWithRole(role) {
  const device = await signInAndSync(await api.admin.addMember(role));
  // The mile markers are downloaded after the fleet.
  await waitFor(() => expect(screen.getByTestId('fleet-map').props.lines).toHaveLength(1));
  return device;
}

function findServerFacility(name) {
  return listLiveFacilities(api.workspace.fleet).find(facility => facility.name === name);
}

async function listOfferedNames() {
  await screen.findByText('Nearest first');
  return screen.getAllByText(/^\w+ Fleet$/).map(({ props }) => props.children);
}

it('lets a dispatcher add a location by mile', async () => {
  await signInWithRole('dispatcher');
  await openTab('Board');

  await pressControl('Add location');
  await typeText('Name', 'Port Allen Fleet');
  await pressControl(/^Where/);
  await typeText('River mile', '117.7');
  await pressControl('Use this place');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'Port Allen Fleet' })).toBeOnTheScreen();
  await waitFor(() =>
    expect(findServerFacility('Port Allen Fleet')).toMatchObject({ lat: 34.977, lon: -90 }),
  );
});

describe('a location that is named offline', () => {
  let device;

  beforeEach(async () => {
    device = await signInWithRole('dispatcher');
    device.setOnline(false);
    await openAsset('B-2');
    await pressControl('Name this location');
    await typeText('Name', 'Port Allen Fleet');
    await pressControl('Save');
    await screen.findByText('All barges at this location');
    await restartApp(device, api.url);
  });

  it('is shown in the row of its barge after a restart', async () => {
    await openTab('Fleet');

    expect(await screen.findByText('Port Allen Fleet · last known · 11 days')).toBeOnTheScreen();
  });

  it('is sent on reconnect', async () => {
    expect(findServerFacility('Port Allen Fleet')).toBeUndefined();

    device.setOnline(true);

    await waitFor(() =>
      expect(findServerFacility('Port Allen Fleet')).toMatchObject({ lat: 34.9, lon: -90 }),
    );
  });
});

it('rejects a duplicate name that differs only in case and spacing', async () => {
  await signInWithRole('dispatcher');
  await openAsset('B-2');

  await pressControl('Name this location');
  await typeText('Name', ' convent  FLEET');
  await pressControl('Save');

  expect(screen.getByText('There is already a location named Convent Fleet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(/convent\s+FLEET/);
});

describe('the position editor', () => {
  it('offers the locations nearest to the vessel first in Where', async () => {
    await signInWithRole('crew');
    await openAsset('B-1');

    await pressControl('Drop from tow');
    await pressControl(/^Where/);
    const offeredNames = await listOfferedNames();
    await pressControl('Convent Fleet');
    await pressControl('Drop 1 barge');

    expect(offeredNames).toEqual(['Convent Fleet', 'Burnside Fleet', 'Arlington Fleet']);
    await waitFor(() => expect(api.getFold(barges[0]).lastKnown).toMatchObject({ lat: 35.02 }));
  });

  it('offers the locations nearest to the barge first in Set location', async () => {
    await signInWithRole('crew');
    await openAsset('B-2');

    await pressControl('Set location');
    const offeredNames = await listOfferedNames();
    await pressControl('Burnside Fleet');
    await pressControl('Place 1 barge');

    expect(offeredNames).toEqual(['Arlington Fleet', 'Convent Fleet', 'Burnside Fleet']);
    await waitFor(() => expect(api.getFold(barges[1]).lastKnown).toMatchObject({ lat: 35.1 }));
  });
});

describe('roles', () => {
  it('offers crew no control that adds or edits a location', async () => {
    await signInWithRole('crew');

    await openTab('Board');
    await screen.findByText('Locations');
    expect(screen.queryByRole('button', { name: 'Add location' })).toBeNull();

    await pressControl('Arlington Fleet');
    await screen.findByRole('heading', { name: 'Arlington Fleet' });
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();

    await openAsset('B-2');
    expect(screen.queryByText('Name this location')).toBeNull();
  });

  describe('a dispatcher in the form of a location', () => {
    beforeEach(async () => {
      await signInWithRole('dispatcher');
      await openTab('Board');
      await pressControl('Arlington Fleet');
      await pressControl('Edit');
      await screen.findByLabelText('Name');
    });

    it('renames it', async () => {
      await typeText('Name', 'Arlington Dock');
      await pressControl('Save');

      await waitFor(() =>
        expect(findServerFacility('Arlington Dock')).toMatchObject({ lat: 34.85 }),
      );
    });

    it('has no control that deletes it', () => {
      expect(screen.queryByText('Delete location')).toBeNull();
    });
  });

  it('lets an admin delete a location, whose barges are then at no location', async () => {
    await signInAndSync(api.admin);
    await openTab('Board');
    await pressControl('Arlington Fleet');

    await pressControl('Edit');
    await pressControl('Delete location');
    await pressControl('Delete');
    await waitUntilAbsent('Delete location');

    expect(await screen.findByRole('button', { name: 'At no location' })).toHaveTextContent(
      /2 barges/,
    );
    await waitFor(() => expect(findServerFacility('Arlington Fleet')).toBeUndefined());
  });
});
