const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Doubles with each failure. The jitter keeps a company's phones from retrying together. */
export function calculateBackoffDelay(failureCount: number): number {
  return (
    Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS) *
    (0.5 + Math.random() / 2)
  );
}
