import { useTranslation } from 'react-i18next';
import { downloadBytes } from '../../services/api/client';
import { getErrorCode } from '../../services/api/RequestError';
import { showToast } from '../utils/toasts';
import { useDeviceServices, useFormatter, useSyncClient } from './contexts';

/** Returns a function that opens the share sheet with the PDF at the API path, as title.pdf. */
export function useSharePdf(): (path: string, title: string) => Promise<void> {
  const client = useSyncClient();
  const { share } = useDeviceServices();
  const { locale } = useFormatter();
  const { t } = useTranslation();
  return async (path, title) => {
    // The server renders what it has stored, so queued edits go first.
    if (!(await client.requestSync())) {
      return showToast('error', t('common.pdfNeedsConnection'));
    }
    try {
      const bytes = await downloadBytes(client.api, path, { locale });
      await share.shareFile({
        fileName: `${title.replace(/[\\/:*?"<>|#%]/g, '-').slice(0, 60)}.pdf`,
        mimeType: 'application/pdf',
        bytes,
      });
    } catch (error) {
      showToast('error', t(`errors.${getErrorCode(error)}`));
    }
  };
}
