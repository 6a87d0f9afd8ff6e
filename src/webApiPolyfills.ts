// zip.js and hucre use these globals, and Hermes has neither. Import this module before them.
import 'web-streams-polyfill/polyfill';

import { TextDecoder as TextDecoderPolyfill } from '@exodus/bytes/encoding-lite.js';

if (!('TextDecoder' in globalThis)) {
  Object.assign(globalThis, { TextDecoder: TextDecoderPolyfill });
}
