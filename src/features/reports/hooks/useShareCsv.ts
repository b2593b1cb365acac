import { useTranslation } from 'react-i18next';
import type { DateRange } from '../../../domain/periods';
import type { TableReader } from '../../../services/sync/TableReader';
import {
  useDeviceServices,
  useFormatter,
  useSyncClient,
} from '../../../shared/hooks';
import { showToast } from '../../../shared/utils';
import { ALL_TIME } from '../utils/ranges';
import type { InputPart } from '../utils/reportInputs';

interface CsvRequest {
  title: string;
  range: DateRange;
  /** The rows that buildFile reads. */
  parts: readonly InputPart[];
  buildFile(reader: TableReader): Uint8Array;
}

/** Returns a function that builds a CSV file from the device's rows and opens the share sheet with it. */
export function useShareCsv(): (request: CsvRequest) => Promise<void> {
  const { t } = useTranslation();
  const client = useSyncClient();
  const { share } = useDeviceServices();
  const { today } = useFormatter();
  return async ({ title, range, parts, buildFile }) => {
    const dates = range === ALL_TIME ? today : `${range.start}_${range.end}`;
    try {
      await Promise.all(
        parts.map(({ table, scope }) => client.replica.load(table, scope)),
      );
      // The button draws its spinner before a large file occupies the JavaScript thread.
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      await share.shareFile({
        fileName: `${title} ${dates}.csv`,
        mimeType: 'text/csv',
        bytes: buildFile(client.reader),
      });
    } catch {
      showToast('error', t('reports.shareFailed'));
    }
  };
}
