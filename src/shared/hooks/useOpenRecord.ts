import { CommonActions } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { isPartitioned } from '../../services/store/buckets';
import type { SyncClient } from '../../services/sync/SyncClient';
import { getTableFields, type RecordKey, type Row } from '../../types';
import { useAllowedRoutes, useAppNavigation } from '../navigation';
import {
  PARENT_FIELDS,
  RECORD_ROUTES,
  type RecordRoute,
} from '../navigation/recordRoutes';
import { showToast } from '../utils';
import { useSyncClient } from './contexts';

/** A row of a partitioned table is found only while its partition is in memory. */
async function findRow(
  client: SyncClient,
  { table, id }: RecordKey,
): Promise<Row | undefined> {
  if (!isPartitioned(table) && !client.reader.getRow(table, id)) {
    await client.replica.load(table);
  }
  const buckets = [...client.reader.getBuckets(table).values()];
  return buckets.find(bucket => bucket.has(id))?.get(id);
}

function getParentKey({ table }: RecordKey, row: Row): RecordKey | undefined {
  if ('owner_type' in row) {
    return { table: `${row.owner_type}s`, id: row.owner_id };
  }
  const field = PARENT_FIELDS[table];
  const parentTable = field && getTableFields(table)[field].referencedTable;
  return parentTable && { table: parentTable, id: row[field as keyof Row] };
}

async function listRecordRoutes(
  client: SyncClient,
  record: RecordKey,
): Promise<RecordRoute[]> {
  const routes = RECORD_ROUTES[record.table]?.(record.id);
  if (routes) {
    return routes;
  }
  const row = await findRow(client, record);
  const parent = row && getParentKey(record, row);
  return parent ? listRecordRoutes(client, parent) : [];
}

/** Returns a function that opens the screen that shows record. If the role has none, a toast says so. */
export function useOpenRecord(): (record: RecordKey) => Promise<void> {
  const { t } = useTranslation();
  const client = useSyncClient();
  const navigation = useAppNavigation();
  const allowedRoutes = useAllowedRoutes();
  return useCallback(
    async record => {
      try {
        const routes = await listRecordRoutes(client, record);
        const route = routes.find(({ name }) => allowedRoutes.has(name));
        if (route) {
          navigation.dispatch(CommonActions.navigate(route.name, route.params));
        } else {
          showToast(
            'info',
            t(routes.length > 0 ? 'errors.forbidden' : 'common.missing.title'),
          );
        }
      } catch {
        showToast('error', t('errors.internal_error'));
      }
    },
    [allowedRoutes, client, navigation, t],
  );
}
