import { format } from 'node:util';

import { configureGlobal } from 'fast-check';

import { DEFAULT_TIME_ZONE, setTimeZone } from './timeZone';

configureGlobal({ seed: 20261024, numRuns: 50 });

// Hermes has neither, so zip.js uses its JavaScript codec on Expo's stream polyfill.
delete globalThis.CompressionStream;
delete globalThis.DecompressionStream;

// React captures a stack trace for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

// Jest's own equality visits a Buffer byte by byte.
expect.addEqualityTesters([
  (left, right) =>
    Buffer.isBuffer(left) && Buffer.isBuffer(right) ? left.equals(right) : undefined,
]);

let unexpectedMessages = [];

// Any warning fails the test, except the logged cause of a failure that the test injected.
function recordMessage(...parts) {
  const message = format(...parts);
  if (!message.includes('Injected failure')) unexpectedMessages.push(message);
}

beforeEach(() => {
  setTimeZone(DEFAULT_TIME_ZONE);
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
});

afterEach(() => {
  const messages = unexpectedMessages;
  unexpectedMessages = [];
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
