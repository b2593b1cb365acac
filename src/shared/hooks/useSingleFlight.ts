import { useRef, useState } from 'react';

/** How long a button that appears where another was just pressed stays disabled. */
export const DOUBLE_TAP_INTERVAL_MS = 600;

/** Wraps action so that a call during a running one is ignored. A double tap then acts once. */
export function useSingleFlight(action: (() => unknown) | undefined): {
  run(): Promise<void>;
  isRunning: boolean;
} {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const run = async () => {
    if (isRunningRef.current) {
      return;
    }
    const result = action?.();
    if (result instanceof Promise) {
      isRunningRef.current = true;
      setIsRunning(true);
      await result.finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
    }
  };
  return { run, isRunning };
}
