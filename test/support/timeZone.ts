/** West of UTC and with daylight saving, so that code which treats a local date as UTC fails. */
export const DEFAULT_TIME_ZONE = 'America/Chicago';

/** Applies until the end of the current test. */
export function setTimeZone(timeZone) {
  globalThis.setProcessTimeZone(timeZone);
}
