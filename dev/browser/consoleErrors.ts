import type { Page } from '@playwright/test';

/** Chromium logs every refused or offline request, which tests cause on purpose. */
const NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

/** Calls listener with each uncaught exception and console error of page. */
export function watchConsoleErrors(
  page: Page,
  listener: (message: string) => void,
): void {
  page.on('pageerror', error => listener(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !NETWORK_LOG.test(message.text())) {
      listener(message.text());
    }
  });
}
