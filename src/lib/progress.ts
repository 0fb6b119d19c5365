/** Receives the completed fraction, from 0 to 1. Throwing from it cancels the operation. */
export type ProgressCallback = (fraction: number) => void;

/** Lets React render and handle touches. Awaiting a resolved promise does neither. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
