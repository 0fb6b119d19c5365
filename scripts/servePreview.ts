/** Serves the output of `npm run build:preview` on PREVIEW_PORT. */
import { createServer } from 'node:http';
import path from 'node:path';

import serveHandler from 'serve-handler';

import { PREVIEW_HOST, PREVIEW_PORT, PREVIEW_URL } from './support/previewEnvironment';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../dist/preview');

const server = createServer((request, response) =>
  serveHandler(request, response, { public: PREVIEW_DIRECTORY, etag: true }),
);
server.listen(PREVIEW_PORT, PREVIEW_HOST, () => console.log(`Preview: ${PREVIEW_URL}`));
