import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAssetDelete, buildBarge } from '@towboard/dev/testing/builders';

import { setUpFakeApi } from '../support/fakeApi';
import {
  openAsset,
  openTab,
  pressControl,
  pressEnter,
  signInAndSync,
  typeText,
  waitUntilAbsent,
} from '../support/screenActions';

const api = setUpFakeApi();
let device, barge;

beforeEach(async () => {
  [barge] = await api.admin.createAssets([buildBarge({ number: 'BX-1234', name: 'Corn Queen' })]);
  device = await signInAndSync(api.admin);
});

function listQueueKeys() {
  return [...device.storage.items.keys()].filter(key => key.startsWith('queue/'));
}

describe('adding an asset', () => {
  beforeEach(async () => {
    await openTab('Fleet');
    await pressControl('Add asset');
  });

  it('refuses a duplicate number and saves nothing', async () => {
    await typeText('Number', 'bx-1234 ');

    await pressControl('Save');

    expect(screen.getByText('Number already used by Corn Queen')).toBeOnTheScreen();
    expect(listQueueKeys()).toEqual([]);
  });

  it('blocks saving a vessel with an invalid MMSI', async () => {
    await pressControl('Vessel', 'radio');
    await typeText('Number', 'MV-ALTON');
    await typeText('MMSI', '12345');

    await pressControl('Save');

    expect(screen.getByText('An MMSI has exactly 9 digits')).toBeOnTheScreen();
    expect(listQueueKeys()).toEqual([]);
  });

  it('navigates to Asset Detail after saving on Enter', async () => {
    await typeText('Number', 'cbc-1');

    await pressEnter('Number');

    expect(await screen.findByRole('heading', { name: 'CBC-1' })).toBeOnTheScreen();
    await waitFor(() => expect(api.workspace.fleet.assetsByNumber.has('CBC-1')).toBe(true));
  });

  it('shows the reason when the server refuses the open asset', async () => {
    device.setOnline(false);
    await typeText('Number', 'CBC-1');
    await pressControl('Save');
    await screen.findByRole('heading', { name: 'CBC-1' });
    await api.admin.createAssets([buildBarge({ number: 'CBC-1', name: 'Wheat Queen' })]);

    device.setOnline(true);
    await pressControl('Dismiss');

    expect(await screen.findByText('This asset isn’t in the fleet')).toBeOnTheScreen();
    expect(screen.getByText(/discarded. Number already used by Wheat Queen/)).toBeOnTheScreen();
  });

  it('saves once when Enter fires twice', async () => {
    api.faults.requests.length = 0;
    await typeText('Number', 'CBC-1');
    const input = screen.getByLabelText('Number');

    fireEvent(input, 'submitEditing');
    fireEvent(input, 'submitEditing');
    await screen.findByRole('heading', { name: 'CBC-1' });
    await waitUntilAbsent('Not sent yet');

    expect(api.listRequests('POST /changes').flatMap(({ body }) => body.changes)).toHaveLength(1);
  });

  it('treats Enter in the notes as a line break', () => {
    expect(screen.getByLabelText('Notes')).toHaveProp('submitBehavior', 'newline');
  });

  it('offers CBC-212 for "CBC 212"', async () => {
    await typeText('Number', 'CBC 212');

    await pressControl('Use CBC-212');

    expect(screen.getByLabelText('Number')).toHaveDisplayValue('CBC-212');
  });

  it('keeps unsaved text when the discard confirmation is cancelled', async () => {
    await typeText('Number', 'CBC-1');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(await screen.findByLabelText('Number')).toHaveDisplayValue('CBC-1');
  });

  it('closes the form when the discard is confirmed', async () => {
    await typeText('Number', 'CBC-1');

    await pressControl('Close');
    await pressControl('Discard');

    expect(await screen.findByRole('heading', { name: 'Fleet' })).toBeOnTheScreen();
  });

  it('keeps the form and its values when the storage write fails', async () => {
    await typeText('Number', 'CBC-1');
    device.storage.isFull = true;

    await pressControl('Save');

    expect(await screen.findByText(/couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Number')).toHaveDisplayValue('CBC-1');
  });
});

describe('editing an asset', () => {
  beforeEach(async () => {
    await openAsset('BX-1234');
    await pressControl('Edit');
  });

  describe('offline', () => {
    beforeEach(async () => {
      device.setOnline(false);
      await typeText('Name', 'Soy King');
      await pressControl('Save');
    });

    it('shows the new name as unsent', async () => {
      expect(await screen.findByText('Barge · Soy King')).toBeOnTheScreen();
      expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
    });

    it('sends the new name in one sync after reconnecting', async () => {
      await screen.findByText('Not sent yet');

      device.setOnline(true);
      await openTab('Settings');

      expect(await screen.findByText('Up to date')).toBeOnTheScreen();
      expect(api.workspace.fleet.assets.get(barge.id).name).toBe('Soy King');
    });
  });

  it('shows "BX-1234 is no longer in the fleet" when a sync deletes the asset', async () => {
    await api.admin.applyChanges([buildAssetDelete(barge)]);

    device.setForeground(true);

    expect(await screen.findByText(/BX-1234 is no longer in the fleet/)).toBeOnTheScreen();
  });
});
