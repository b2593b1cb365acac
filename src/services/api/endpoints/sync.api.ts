import type { PullResponse, PushRequest, PushResponse } from '../../../types';
import { TRANSFER_TIMEOUT_MS, type ApiClient } from '../client';

export function pullChanges(
  client: ApiClient,
  since: string | null,
): Promise<PullResponse> {
  return client.request({
    url: '/sync',
    params: { since },
    timeout: TRANSFER_TIMEOUT_MS,
  });
}

export function pushChanges(
  client: ApiClient,
  data: PushRequest,
): Promise<PushResponse> {
  return client.request({
    method: 'POST',
    url: '/sync',
    data,
    timeout: TRANSFER_TIMEOUT_MS,
  });
}
