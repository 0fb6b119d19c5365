import { createServer, type Server } from 'node:http';
import path from 'node:path';

import serveHandler from 'serve-handler';

import { PREVIEW_HOST, PREVIEW_PORT } from './previewEnvironment';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../dist/preview');

/** Serves the output of `npm run build:preview` on PREVIEW_PORT. */
export function startPreviewServer(): Server {
  const server = createServer((request, response) =>
    serveHandler(request, response, { public: PREVIEW_DIRECTORY, etag: true }),
  );
  return server.listen(PREVIEW_PORT, PREVIEW_HOST);
}
