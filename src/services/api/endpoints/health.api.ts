import { zHealth } from '../../../types';
import type { ApiClient } from '../client';

/** True if a healthy Sunwright server answers client. */
export function checkHealth(client: ApiClient): Promise<boolean> {
  return client.request({ url: '/healthz' }).then(
    body => zHealth.safeParse(body).success,
    () => false,
  );
}
