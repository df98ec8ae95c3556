import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Hermes has no TextDecoder, and hucre needs the global before it loads.
Object.assign(globalThis, { TextDecoder });
