import { Share } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import Clipboard from '@react-native-clipboard/clipboard';

import type { Sharing } from '../types';
import { shareFileUrl } from './shareFileUrl';

/** Characters that would change the meaning of a path or of a file URL. */
const UNSAFE_FILE_NAME_PATTERN = /[^\w.-]+/g;

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile(fileName, content, mimeType) {
    // The file is not deleted here: on Android the receiving app reads it after the sheet closes.
    const path = `${Dirs.CacheDir}/${fileName.replace(UNSAFE_FILE_NAME_PATTERN, '-')}`;
    await FileSystem.writeFile(path, content, 'utf8');
    await shareFileUrl(`file://${path}`, mimeType);
  },

  copyText: text => Clipboard.setString(text),

  async readClipboardText() {
    const text = await Clipboard.getString();
    // On Android, `getString` returns the string "null" for an item without text, such as an image.
    return text === 'null' ? '' : text;
  },
};
