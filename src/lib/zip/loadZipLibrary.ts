import type * as ZipLibrary from '@zip.js/zip.js';

import { InflateStream } from './InflateStream';

/** Evaluates zip.js on first use. A static import would add its table setup to every launch. */
export function loadZipLibrary(): typeof ZipLibrary {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a Metro inline require
  const zipLibrary: typeof ZipLibrary = require('@zip.js/zip.js');
  zipLibrary.configure({ DecompressionStream: InflateStream });
  return zipLibrary;
}
