declare module 'serve-handler' {
  import type { IncomingMessage, ServerResponse } from 'node:http';

  export default function serveHandler(
    request: IncomingMessage,
    response: ServerResponse,
    options: { public: string; etag: boolean },
  ): Promise<void>;
}
