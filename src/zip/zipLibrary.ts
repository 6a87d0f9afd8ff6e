import '@/webApiPolyfills';

// The package's React Native build, named so that tests and the preview run it too.
import * as zip from '@zip.js/zip.js/index-native.cjs';

zip.configure({
  useWebWorkers: false,
  useCompressionStream: false,
  // zip.js awaits `onprogress` once per chunk, so this bounds the work between frames.
  chunkSize: 16 * 1024,
});

export { zip };
