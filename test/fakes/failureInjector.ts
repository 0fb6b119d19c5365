/** Counts writes and throws at the one that `failNextWrite` selects. */
export function createFailureInjector(description) {
  let writesUntilFailure = Infinity;
  return {
    countWrite() {
      writesUntilFailure -= 1;
      if (writesUntilFailure >= 0) return;
      writesUntilFailure = Infinity;
      throw new Error(`Injected failure: ${description}`);
    },
    /** Fails one write, after `successCount` writes have succeeded. */
    failNextWrite(successCount = 0) {
      writesUntilFailure = successCount;
    },
  };
}
