import { FileSystem } from 'react-native-file-access';
import { pick, releaseSecureAccess } from '@react-native-documents/picker';

import { createFilePicker } from '../../src/services/native/filePicker';

jest.mock('react-native-file-access', () => ({ FileSystem: { readFile: jest.fn() } }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  types: { allFiles: '*/*' },
  pick: jest.fn(),
  releaseSecureAccess: jest.fn(),
}));

const DOCUMENT = { uri: 'file:///documents/fleet.csv', name: 'fleet.csv', size: 12 };

beforeEach(() => {
  jest.resetAllMocks();
  pick.mockResolvedValue([DOCUMENT]);
});

it('returns the name and size without reading the file', async () => {
  const file = await createFilePicker().pickFile();

  expect(file).toMatchObject({ name: 'fleet.csv', byteCount: 12 });
  expect(FileSystem.readFile).not.toHaveBeenCalled();
});

it('reads the bytes of the picked file without decoding them', async () => {
  const content = Buffer.from('\uFEFFnumber\nBX-1\n', 'utf16le');
  FileSystem.readFile.mockResolvedValue(content.toString('base64'));
  const file = await createFilePicker().pickFile();

  expect([...(await file.readBytes())]).toEqual([...content]);
  expect(FileSystem.readFile).toHaveBeenCalledWith(DOCUMENT.uri, 'base64');
});

it('accepts a file whose provider reports no name or size', async () => {
  pick.mockResolvedValue([{ ...DOCUMENT, name: null, size: null }]);

  expect(await createFilePicker().pickFile()).toMatchObject({
    name: 'Selected file',
    byteCount: 0,
  });
});

it('releases the previous file when another is picked', async () => {
  const filePicker = createFilePicker();
  await filePicker.pickFile();

  pick.mockResolvedValue([{ ...DOCUMENT, uri: 'file:///documents/other.csv' }]);
  await filePicker.pickFile();

  expect(releaseSecureAccess.mock.calls).toEqual([[[DOCUMENT.uri]]]);
});

it('resolves to null when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await createFilePicker().pickFile()).toBeNull();
});

it('rejects on any other picker error', async () => {
  const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
  pick.mockRejectedValue(error);

  await expect(createFilePicker().pickFile()).rejects.toBe(error);
});
