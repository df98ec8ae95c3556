import { FileSystem } from 'react-native-file-access';
import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
  types,
} from '@react-native-documents/picker';

import type { FilePicker } from '../types';

const DEFAULT_FILE_NAME = 'Selected file';

export function createFilePicker(): FilePicker {
  let openUri: string | null = null;

  return {
    async pickFile() {
      try {
        // Providers label CSV files with many different types, so a filter would hide valid ones.
        // Mode 'open' makes no copy, which lets the caller refuse a large file by its size.
        const [{ uri, name, size }] = await pick({ mode: 'open', type: types.allFiles });
        // iOS keeps a picked file readable until it is released.
        if (openUri !== null && openUri !== uri) await releaseSecureAccess([openUri]);
        openUri = uri;
        return {
          name: name ?? DEFAULT_FILE_NAME,
          byteCount: size ?? 0,
          readBytes: async () => fromBase64(await FileSystem.readFile(uri, 'base64')),
        };
      } catch (error) {
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
        throw error;
      }
    },
  };
}
