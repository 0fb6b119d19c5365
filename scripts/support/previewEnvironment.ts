import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const PREVIEW_HOST = '127.0.0.1';
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);
export const PREVIEW_URL = `http://${PREVIEW_HOST}:${PREVIEW_PORT}`;

export function findChromiumPath(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  ).find(existsSync);
  if (executablePath) return executablePath;
  throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH, and CHROMIUM_PATH is unset`);
}
