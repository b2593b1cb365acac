import { useCallback, useMemo, useState } from 'react';
import type { ApiClient } from '../../../services/api/client';
import { listAuditLogs } from '../../../services/api/endpoints/audit.api';
import { useServerQuery } from '../../../shared/hooks';
import type { AuditLog } from '../../../types';

export type AuditFilter = Partial<
  Pick<AuditLog, 'entity' | 'user_id' | 'action'>
>;

interface PagePosition {
  /** The entries of the pages before cursor. */
  newerEntries: AuditLog[];
  cursor?: string;
}

/** Reads the audit log page by page. To start again, as a new filter must, remount the caller. */
export function useAuditEntries({ entity, user_id, action }: AuditFilter) {
  const [{ newerEntries, cursor }, setPosition] = useState<PagePosition>({
    newerEntries: [],
  });
  const fetchPage = useCallback(
    (api: ApiClient) => listAuditLogs(api, { entity, user_id, action, cursor }),
    [entity, user_id, action, cursor],
  );
  const { data: page, errorCode, retryRequest } = useServerQuery(fetchPage);
  const entries = useMemo(
    () => newerEntries.concat(page?.rows ?? []),
    [newerEntries, page],
  );
  const loadNextPage = () => {
    if (page?.next_cursor) {
      setPosition({ newerEntries: entries, cursor: page.next_cursor });
    }
  };
  return {
    entries,
    isLoading: !page && !errorCode,
    errorCode,
    retryRequest,
    loadNextPage,
  };
}
