import { inspect } from 'node:util';

const MAX_PRINTED_COUNT = 5;

export type Invariant =
  | 'convergence'
  | 'exactlyOnce'
  | 'totals'
  | 'confidentiality'
  | 'photos'
  | 'noServerError';

export interface Violation {
  invariant: Invariant;
  message: string;
  details?: object;
}

export class ViolationError extends Error {
  constructor(readonly violations: Violation[]) {
    const descriptions = violations
      .slice(0, MAX_PRINTED_COUNT)
      .map(violation => inspect(violation, { depth: null }));
    super([`${violations.length} violations:`, ...descriptions].join('\n'));
  }
}

export function requireNoViolations(violations: Violation[]): void {
  if (violations.length > 0) {
    throw new ViolationError(violations);
  }
}
