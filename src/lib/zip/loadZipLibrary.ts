import type * as ZipLibrary from '@zip.js/zip.js';

/** Evaluates zip.js on first use. A static import would add its table setup to every launch. */
export function loadZipLibrary(): typeof ZipLibrary {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a Metro inline require
  return require('@zip.js/zip.js');
}
