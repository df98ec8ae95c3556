import Clipboard from '@react-native-clipboard/clipboard';

import { sharing } from '../../src/services/native/sharing';

jest.mock('react-native-file-access', () => ({}));
jest.mock('@react-native-clipboard/clipboard', () => ({ getString: jest.fn() }));

it('reads clipboard text with its line breaks', async () => {
  Clipboard.getString.mockResolvedValue('BX-1\nBX-2');

  expect(await sharing.readClipboardText()).toBe('BX-1\nBX-2');
});

it('reads an Android clipboard item without text as an empty string', async () => {
  Clipboard.getString.mockResolvedValue('null');

  expect(await sharing.readClipboardText()).toBe('');
});
