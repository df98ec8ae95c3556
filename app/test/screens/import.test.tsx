import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createPickedFile } from '@towboard/dev/standIns/FakeDevice';
import { buildBarges } from '@towboard/dev/testing/builders';

import { setUpFakeApi } from '../support/fakeApi';
import { openTab, pressControl, signInAndSync } from '../support/screenActions';

const api = setUpFakeApi();
let device;

beforeEach(async () => {
  await api.admin.createAssets(buildBarges(1));
  device = await signInAndSync(api.admin);
  await openTab('Fleet');
  await pressControl('Import a spreadsheet');
});

async function chooseFile(content, name) {
  device.fileToPick = createPickedFile(content, name);
  await pressControl('Choose a file');
}

function getServerAsset(number) {
  return api.workspace.fleet.assetsByNumber.get(number);
}

it('previews the counts, and queues the import while the device is offline', async () => {
  await act(async () => device.setOnline(false));

  await chooseFile('number,MMSI #\nB 1,\nCBC 212,\nCBC-212,\nMV ALTON,366999001\n');

  expect(await screen.findByText('Converted from “CBC 212”')).toBeOnTheScreen();
  expect(screen.root).toHaveTextContent(
    /New vessels1New barges1Already in the fleet1Problems1.*Row 4 · CBC-212Duplicate of row 3/,
  );

  await pressControl('Import');
  await screen.findByText(/2 changes waiting/);
  await act(async () => device.setOnline(true));

  await waitFor(() => expect(getServerAsset('CBC-212')).toBeDefined());
});

it('rebuilds the preview when the user selects another column', async () => {
  await chooseFile('number,Hull\n17,CBC 212\n');

  await pressControl(/^Number/);
  await pressControl(/Hull/, 'radio');

  expect(await screen.findByText('Converted from “CBC 212”')).toBeOnTheScreen();
  expect(screen.getByText('Not used: number')).toBeOnTheScreen();
});

it('imports a held row only if it is checked', async () => {
  await chooseFile('number\nB-001\nSubtotal\n');

  await pressControl(/B-001/, 'checkbox');
  await pressControl('Import');

  await waitFor(() => expect(getServerAsset('B-001')).toBeDefined());
  expect(getServerAsset('SUBTOTAL')).toBeUndefined();
});

it('applies changed fields only after the switch is turned on', async () => {
  await chooseFile('number,name\nB-1,Corn\n');

  const editsSwitch = await screen.findByRole('switch', { name: 'Apply these changes' });
  expect(editsSwitch).not.toBeChecked();
  expect(screen.getByText('There is nothing new to import.')).toBeOnTheScreen();

  await pressControl('Apply these changes', 'switch');
  await pressControl('Import');

  await waitFor(() => expect(getServerAsset('B-1')).toMatchObject({ name: 'Corn' }));
});

it('shows an error with the supported formats for a corrupt workbook', async () => {
  await chooseFile('PK\x03\x04truncated', 'fleet.xlsx');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /can’t read this workbook\. Save it as \.xlsx or “CSV UTF-8”/,
  );
});

it('shows progress until the file has been read', async () => {
  const file = createPickedFile('number\nCBC-212\n');
  let resolveBytes;
  const pendingBytes = new Promise(resolve => {
    resolveBytes = resolve;
  });
  device.fileToPick = { ...file, readBytes: () => pendingBytes };

  // `pressControl` would await the handler's promise, which depends on `pendingBytes`.
  await userEvent.press(await screen.findByRole('button', { name: 'Choose a file' }));

  expect(await screen.findByLabelText('Import progress')).toBeOnTheScreen();

  resolveBytes(file.readBytes());

  await screen.findByText('CBC-212');
  await waitFor(() => expect(screen.queryByLabelText('Import progress')).toBeNull());
});
