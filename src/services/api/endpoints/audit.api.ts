import type { AuditLogPage, ListAuditLogsData } from '../../../types';
import type { ApiClient } from '../client';

export function listAuditLogs(
  client: ApiClient,
  params: ListAuditLogsData['query'],
): Promise<AuditLogPage> {
  return client.request({ url: '/audit-logs', params });
}
