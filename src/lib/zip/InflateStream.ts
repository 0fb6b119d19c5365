import { Inflate } from 'pako';

/**
 * A DecompressionStream for zip.js, because Hermes has none. The fallback inside zip.js 2.8.36 is
 * unusable: it emits wrong bytes for a match that crosses the wrap of its window, which fails valid
 * archives, and it never returns when input follows the final block.
 */
export class InflateStream extends TransformStream<Uint8Array, Uint8Array> {
  constructor() {
    const inflater = new Inflate({ raw: true });
    super({
      start(controller) {
        inflater.onData = (chunk) => controller.enqueue(chunk);
      },
      transform(chunk) {
        if (!inflater.push(chunk)) throw new Error(`Inflate failed: msg=${inflater.msg}`);
      },
    });
  }
}
